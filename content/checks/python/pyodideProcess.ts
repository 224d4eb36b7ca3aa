import { loadPyodide } from 'pyodide';

async function serveRequests(): Promise<void> {
  const pyodide = await loadPyodide({ env: { PYTHONHASHSEED: '0' } });
  pyodide.mountNodeFS('/checks', __dirname);
  const handleRequest: (request: string) => string = pyodide.runPython(`
    import sys
    sys.dont_write_bytecode = True
    sys.path.append("/checks")
    from dispatch import handle_request
    handle_request
  `);
  process.on('message', (request: string) => process.send?.(handleRequest(request)));
  process.send?.('ready');
}

void serveRequests();
