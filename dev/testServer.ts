import { checkConnection, getMaintenanceDatabaseUrl } from './database';
import { runScript, spawnInServerDirectory, superviseProcesses } from './processes';

runScript(async () => {
  const databaseUrl = getMaintenanceDatabaseUrl();
  await checkConnection(databaseUrl);

  return superviseProcesses(
    spawnInServerDirectory({
      args: ['node_modules/vitest/vitest.mjs', 'run', ...process.argv.slice(2)],
      env: { DATABASE_URL: databaseUrl },
    })
  );
});
