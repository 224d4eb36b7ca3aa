import { pino } from 'pino';
import { parseConfig } from '../config.js';
import { startServer } from '../server.js';
import { runCommand } from './runCommand.js';

await runCommand(async () => {
  const config = parseConfig(process.env);
  const logger = pino({ level: config.LOG_LEVEL });
  const shutdownSignal = new Promise(resolve => {
    process.on('SIGTERM', resolve).on('SIGINT', resolve);
  });

  const server = await startServer(config, logger);
  logger.info({ port: server.port, environment: config.NODE_ENV }, 'listening');

  const signal = await shutdownSignal;
  logger.info({ signal }, 'shutting down');
  await server.close();
});
