/** Runs an operator command from source, on the development database unless `DATABASE_URL` names another. */
import { getLocalDatabaseUrl } from './local-database.ts';

process.env.DATABASE_URL = getLocalDatabaseUrl();
await import('@superapp/server/main.ts');
