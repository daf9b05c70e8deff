import { addMilliseconds, MINUTE_MS } from '@superapp/domain/timeouts.ts';
import { MAX_RECEIPTS_PER_REQUEST, type PushResult } from '../../adapters/messaging.ts';
import type { ServerContext } from '../../context.ts';

const RECEIPT_DELAY_MS = 15 * MINUTE_MS;

/** Deletes the tokens of uninstalled apps. Any other failure needs an operator, so it is logged as an error. */
async function handlePushFailures({ db, logger }: ServerContext, results: PushResult[]): Promise<void> {
  const unregisteredTokens = results.flatMap(({ status, pushToken }) => (status === 'unregistered' ? [pushToken] : []));
  if (unregisteredTokens.length > 0)
    await db.deleteFrom('pushTokens').where('pushToken', 'in', unregisteredTokens).execute();
  const reasons = new Set(results.flatMap((result) => (result.status === 'failed' ? [result.reason] : [])));
  for (const reason of reasons) logger.error(`A push notification failed with reason=${reason}`);
}

export async function recordPushResults(context: ServerContext, results: PushResult[]): Promise<void> {
  const createdAt = context.clock.getNow();
  const checkAt = addMilliseconds(createdAt, RECEIPT_DELAY_MS);
  const tickets = results.flatMap(({ ticketId, pushToken }) =>
    ticketId ? [{ ticketId, pushToken, createdAt, checkAt }] : [],
  );
  if (tickets.length > 0) await context.db.insertInto('pushTickets').values(tickets).execute();
  await handlePushFailures(context, results);
}

/** Postponing a ticket claims it for this process, and schedules the next check if its receipt is not ready. */
export async function checkPushReceipts(context: ServerContext): Promise<void> {
  const { db, clock, notifier } = context;
  if (!notifier) return;
  const dueTicketIds = db
    .selectFrom('pushTickets')
    .select('ticketId')
    .where('checkAt', '<=', clock.getNow())
    .limit(MAX_RECEIPTS_PER_REQUEST)
    .forUpdate()
    .skipLocked();
  const tickets = await db
    .updateTable('pushTickets')
    .set({ checkAt: addMilliseconds(clock.getNow(), RECEIPT_DELAY_MS) })
    .where('ticketId', 'in', dueTicketIds)
    .returning(['ticketId', 'pushToken'])
    .execute();
  if (tickets.length === 0) return;

  const receipts = await notifier.fetchReceipts(tickets);
  await handlePushFailures(context, receipts);
  const checkedIds = receipts.flatMap(({ ticketId }) => ticketId ?? []);
  if (checkedIds.length > 0) await db.deleteFrom('pushTickets').where('ticketId', 'in', checkedIds).execute();
  if (tickets.length === MAX_RECEIPTS_PER_REQUEST) await checkPushReceipts(context);
}
