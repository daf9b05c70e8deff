/** The development entry point of the server. */
import { DatabaseUnavailableError, getLocalDatabaseUrl } from './local-database.ts';
import { PortUnavailableError, readAvailablePort } from './ports.ts';
import { startDevServer } from './start-dev-server.ts';

const { HOST = '127.0.0.1', LOG_LEVEL, RATE_LIMIT_PER_MINUTE, SIMULATOR_ENABLED } = process.env;

try {
  const server = await startDevServer({
    databaseUrl: getLocalDatabaseUrl(),
    simulator: { isEnabled: SIMULATOR_ENABLED !== 'false' },
    host: HOST,
    port: await readAvailablePort('PORT', HOST),
    logLevel: LOG_LEVEL,
    rateLimitPerMinute: Number(RATE_LIMIT_PER_MINUTE) || undefined,
    logLine: console.log,
  });
  console.log(`API listening at ${server.apiUrl} (documentation at /docs)`);
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.once(signal, () => void server.close().then(() => process.exit(0)));
} catch (error) {
  const isSetupError = error instanceof DatabaseUnavailableError || error instanceof PortUnavailableError;
  console.error(isSetupError ? error.message : error);
  process.exit(1);
}
