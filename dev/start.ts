import path from 'node:path';
import { ensureDevelopmentDatabase } from './database';
import {
  REPOSITORY_ROOT,
  runScript,
  spawnExpo,
  spawnServerCommand,
  superviseProcesses,
} from './processes';

runScript(async () => {
  // Request logs would scroll Expo's QR code off the terminal.
  const env = {
    DATABASE_URL: await ensureDevelopmentDatabase(),
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn',
  };

  const migrationExitCode = await superviseProcesses(spawnServerCommand('migrate', { env }));
  if (migrationExitCode !== 0) return migrationExitCode;

  const importExitCode = await superviseProcesses(
    spawnServerCommand('import', { env, args: [path.join(REPOSITORY_ROOT, 'content')] })
  );
  if (importExitCode !== 0) return importExitCode;

  return superviseProcesses(spawnExpo(process.argv.slice(2)), spawnServerCommand('serve', { env }));
});
