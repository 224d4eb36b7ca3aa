import path from 'node:path';

import { loadPyodide } from 'pyodide';

async function serveRequests(): Promise<void> {
  const pyodide = await loadPyodide({ env: { PYTHONHASHSEED: '0' } });
  pyodide.mountNodeFS('/checks', path.dirname(__dirname));
  const handleRequest: (request: string) => string = pyodide.runPython(`
    import os, sys
    sys.dont_write_bytecode = True
    sys.path.append("/checks/python")
    os.chdir("/checks")
    from dispatch import handle_request
    handle_request
  `);
  process.on('message', (request: string) => process.send?.(handleRequest(request)));
  process.send?.('ready');
}

void serveRequests();
