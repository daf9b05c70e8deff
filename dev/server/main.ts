/** The development entry point of the server. */
import { DatabaseUnavailableError, getLocalDatabaseUrl } from './local-database.ts';
import { PortUnavailableError, readAvailablePort } from './ports.ts';
import { startDevServer } from './start-dev-server.ts';

const host = process.env.HOST || '127.0.0.1';

try {
  const server = await startDevServer({
    databaseUrl: getLocalDatabaseUrl(),
    simulator: { isEnabled: process.env.SIMULATOR_ENABLED !== 'false' },
    host,
    port: await readAvailablePort('PORT', host),
    logLevel: process.env.LOG_LEVEL,
    rateLimitPerMinute: Number(process.env.RATE_LIMIT_PER_MINUTE) || undefined,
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
