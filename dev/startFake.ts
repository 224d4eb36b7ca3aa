import { runScript, spawnExpo, superviseProcesses } from './processes';

runScript(() => superviseProcesses(spawnExpo(['dev', ...process.argv.slice(2)])));
