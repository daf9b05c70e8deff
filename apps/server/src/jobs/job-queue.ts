import { CompiledQuery, sql } from 'kysely';
import PgBoss from 'pg-boss';
import type { Database } from '../db/database.ts';
import { registerPreparedStatement, type StatementMode } from '../db/pipelined-pool.ts';
import type { NotificationKind } from '../modules/notifications/notification-texts.ts';

/** Payloads hold identifiers only. Every handler is idempotent, because a job can run more than once. */
interface JobPayloads {
  reconcile_payment: { paymentId: string };
  settle_payment: { paymentId: string };
  void_orphaned_hold: { paymentId: string };
  send_refund: { refundId: string };
  send_notification: { kind: NotificationKind; orderId: string; courierId?: string };
}

export type JobName = keyof JobPayloads;
export type Job = { [Name in JobName]: { name: Name; data: JobPayloads[Name]; delaySeconds?: number } }[JobName];
export type JobHandlers = { [Name in JobName]: (data: JobPayloads[Name]) => Promise<void> };

/** A job whose worker exits is retried after `expireInSeconds`. Twenty exponential retries span several days. */
const MONEY_QUEUE_OPTIONS = {
  retryLimit: 20,
  retryDelay: 2,
  retryBackoff: true,
  expireInSeconds: 45,
  retentionMinutes: 43_200,
};
const QUEUE_OPTIONS: Record<JobName, Omit<PgBoss.Queue, 'name'>> = {
  reconcile_payment: MONEY_QUEUE_OPTIONS,
  settle_payment: MONEY_QUEUE_OPTIONS,
  void_orphaned_hold: MONEY_QUEUE_OPTIONS,
  send_refund: MONEY_QUEUE_OPTIONS,
  send_notification: { retryLimit: 3, retryDelay: 2, retryBackoff: true, expireInSeconds: 45, retentionMinutes: 60 },
};
export const JOB_NAMES = Object.keys(QUEUE_OPTIONS) as JobName[];
const JOB_BATCH_SIZE = 25;

export interface JobQueue {
  /** `db` is the transaction that the jobs commit with. */
  insertJobs(db: Database, jobs: Job[]): Promise<void>;
  /** Runs one batch. Resolves to the number of jobs that succeeded. `ignoresDelay` also runs jobs that are not due. */
  runBatch(name: JobName, handlers: JobHandlers, options?: { ignoresDelay: boolean }): Promise<number>;
  close(): Promise<void>;
}

function adaptDatabase(db: Database, mode?: StatementMode): PgBoss.Db {
  return {
    executeSql(text, values) {
      if (mode) registerPreparedStatement(text, mode);
      return db.withoutPlugins().executeQuery(CompiledQuery.raw(text, values));
    },
  };
}

export async function createJobQueue(
  db: Database,
  onError: (error: unknown, jobName?: JobName) => void,
): Promise<JobQueue> {
  const boss = new PgBoss({
    db: adaptDatabase(db),
    schedule: false,
    maintenanceIntervalSeconds: 15,
    archiveCompletedAfterSeconds: 600,
    deleteAfterDays: 1,
  });
  boss.on('error', onError);
  // Creating a queue attaches a partition, which can deadlock with another process that starts at the same time.
  await db.transaction().execute(async (lockHolder) => {
    await sql`SELECT pg_advisory_xact_lock(hashtextextended('job-queue-setup', 0))`.execute(lockHolder);
    await boss.start();
    for (const name of JOB_NAMES) await boss.createQueue(name, { name, ...QUEUE_OPTIONS[name] });
  });

  return {
    async insertJobs(transactionDb, jobs) {
      await boss.insert(
        // pg-boss reads a string as an interval from the database's current time.
        jobs.map(({ name, data, delaySeconds = 0 }) => ({ name, data, startAfter: `${delaySeconds} seconds` })),
        { db: adaptDatabase(transactionDb, 'deferred') },
      );
    },
    async runBatch(name, handlers, options) {
      const jobs = await boss.fetch<never>(name, {
        batchSize: JOB_BATCH_SIZE,
        priority: false,
        ignoreStartAfter: options?.ignoresDelay ?? false,
      });
      const succeededIds: string[] = [];
      await Promise.all(
        jobs.map(async ({ id, data }) => {
          try {
            await handlers[name](data);
            succeededIds.push(id);
          } catch (error) {
            onError(error, name);
            await boss.fail(name, id);
          }
        }),
      );
      if (succeededIds.length > 0) await boss.deleteJob(name, succeededIds);
      return succeededIds.length;
    },
    close: () => boss.stop({ graceful: false }),
  };
}
