import { DomainError } from '@superapp/domain/errors.ts';
import { sql } from 'kysely';
import pg from 'pg';
import type { ServerEvent } from './adapters/event-bus.ts';
import type { ServerContext, Transaction } from './context.ts';
import type { Job } from './jobs/job-queue.ts';

const DEADLOCK_ERROR_CODE = '40P01';
const MAX_ATTEMPTS = 3;

/**
 * Runs `execute` in a database transaction and retries it after a deadlock, so it must not call a provider.
 * A thrown error rolls back. A returned `DomainError` commits and is then thrown, which lets a refused request
 * record its failed attempt.
 */
export async function runTransaction<Result>(
  context: ServerContext,
  execute: (transaction: Transaction) => Promise<Result | DomainError>,
  attemptNumber = 1,
): Promise<Result> {
  const eventsByJson = new Map<string, ServerEvent>();
  const jobs: Job[] = [];
  let result: Result | DomainError;
  try {
    result = await context.db.transaction().execute(async (db) => {
      const value = await execute({
        context,
        db,
        now: context.clock.getNow(),
        enqueueJob: (job) => jobs.push(job),
        publishEvent: (event) => eventsByJson.set(JSON.stringify(event), event),
      });
      if (jobs.length > 0) await context.jobQueue.insertJobs(db, jobs);
      return value;
    });
  } catch (error) {
    const isDeadlock = error instanceof pg.DatabaseError && error.code === DEADLOCK_ERROR_CODE;
    if (isDeadlock && attemptNumber < MAX_ATTEMPTS) return runTransaction(context, execute, attemptNumber + 1);
    throw error;
  }
  for (const event of eventsByJson.values()) context.eventBus.publish(event);
  if (result instanceof DomainError) throw result;
  return result;
}

/** Serialises the transactions that use the same `lockName`, across processes. */
export async function acquireNamedLock({ db }: Pick<Transaction, 'db'>, lockName: string): Promise<void> {
  await sql`SELECT pg_advisory_xact_lock(hashtextextended(${lockName}, 0))`.execute(db);
}

/** Like `acquireNamedLock`, but returns false instead of waiting. */
export async function tryAcquireNamedLock({ db }: Transaction, lockName: string): Promise<boolean> {
  const { rows } = await sql<{
    isAcquired: boolean;
  }>`SELECT pg_try_advisory_xact_lock(hashtextextended(${lockName}, 0)) AS is_acquired`.execute(db);
  return rows[0]?.isAcquired === true;
}
