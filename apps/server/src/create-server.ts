import type { FastifyInstance } from 'fastify';
import { createEventBus } from './adapters/event-bus.ts';
import { createPostgresEventTransport } from './adapters/postgres-event-transport.ts';
import { connectRedis, createRedisEventTransport } from './adapters/redis.ts';
import type { ServerConfig } from './config.ts';
import type { Adapters, ServerContext } from './context.ts';
import { createDatabase, createPool } from './db/database.ts';
import { migrateDatabase } from './db/migrate.ts';
import { createHttpApp, registerHttpPlugins } from './http/http-app.ts';
import { registerOverloadProtection } from './http/overload-protection.ts';
import { registerRoutes } from './http/register-routes.ts';
import { createJobQueue, JOB_NAMES } from './jobs/job-queue.ts';
import { startPeriodicTasks, type PeriodicTask } from './jobs/periodic-task.ts';
import { createSessionTokenCodec } from './modules/auth/session-token.ts';
import { createJobHandlers, createPeriodicTasks, PAYMENT_PURPOSE_POLICIES, ROUTE_HANDLERS } from './modules/index.ts';
import { registerRealtime } from './realtime/register-realtime.ts';

const JOB_POLL_INTERVAL_MS = 500;

export interface Server {
  /** Not yet listening. `app.close()` also stops the workers and closes the database. */
  app: FastifyInstance;
  context: ServerContext;
  /** Starts the job workers, dispatch and the deadline checks. */
  startWorkers(): void;
}

function createJobWorkers(context: ServerContext): PeriodicTask[] {
  const handlers = createJobHandlers(context);
  return JOB_NAMES.map((name) => ({
    name,
    intervalMs: JOB_POLL_INTERVAL_MS,
    async run(signal) {
      let succeededCount;
      do succeededCount = await context.jobQueue.runBatch(name, handlers);
      while (succeededCount > 0 && !signal.aborted);
    },
  }));
}

/** Migrates the database and assembles the server around the adapters that the entry point supplies. */
export async function createServer(config: ServerConfig, adapters: Adapters): Promise<Server> {
  const app = createHttpApp(config, adapters.errorReporter);
  const logger = app.log;
  const pool = createPool(config.databaseUrl, {
    poolSize: config.databasePoolSize,
    onConnectionError: (error) => logger.warn(`Database connection failed: ${error.message}`),
  });
  const db = createDatabase(pool);
  await migrateDatabase(db);
  const logTransportError = (error: unknown): void => logger.warn({ err: error }, 'Event transport failed');
  const redis = config.redisUrl ? await connectRedis(config.redisUrl, logTransportError) : undefined;

  const context: ServerContext = {
    ...adapters,
    config,
    db,
    logger,
    jobQueue: await createJobQueue(db, (error, jobName) => logger.warn({ err: error, jobName }, 'Job failed')),
    eventBus: await createEventBus(
      redis ? createRedisEventTransport(redis) : createPostgresEventTransport(config.databaseUrl),
      logTransportError,
    ),
    sessionTokenCodec: createSessionTokenCodec(config.tokenSecret),
    paymentPurposePolicies: PAYMENT_PURPOSE_POLICIES,
  };

  let stopWorkers: (() => Promise<void>) | undefined;
  app.addHook('onClose', async () => {
    await stopWorkers?.();
    await Promise.all([context.jobQueue.close(), context.eventBus.close(), adapters.errorReporter?.close()]);
    await db.destroy();
  });
  await registerHttpPlugins(app, context);
  await registerOverloadProtection(app, context, pool, redis);
  await registerRealtime(app, context);
  await registerRoutes(app, context, ROUTE_HANDLERS);

  return {
    app,
    context,
    startWorkers() {
      stopWorkers ??= startPeriodicTasks(
        [...createJobWorkers(context), ...createPeriodicTasks(context)],
        (error, taskName) => logger.error({ err: error, taskName }, 'Periodic task failed'),
      );
    },
  };
}
