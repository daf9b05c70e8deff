import type { DeletionPreview } from '@superapp/domain/contract/accounts.ts';
import { DomainError } from '@superapp/domain/errors.ts';
import type { ServerContext } from '../../context.ts';
import { sumColumn, type Database, type Row } from '../../db/database.ts';
import { runTransaction } from '../../transaction.ts';
import { listWallets } from '../ledger/balances.ts';
import { endOrder } from '../orders/end-order.ts';
import { listActiveOrders } from '../orders/order-queries.ts';
import { sendSettlement } from '../payments/settle-payment.ts';
import { lockUser } from '../users/user-queries.ts';
import { erasePersonalData } from './erase-personal-data.ts';
import { closeWallet, planWalletClosure } from './wallet-closure.ts';

/** Payments whose result, such as a top-up, cashback or a debt, would reach the wallet after it has closed. */
function listUnresolvedPayments(db: Database, userId: string): Promise<{ id: string }[]> {
  return db
    .selectFrom('payments')
    .select('id')
    .where('userId', '=', userId)
    .where('status', 'in', ['pending', 'authorised'])
    .where((builder) => builder('purpose', '!=', 'order').or('settlementAmount', '>', 0))
    .execute();
}

async function findDeletionBlocker(
  db: Database,
  userId: string,
  activeOrders: Row<'orders'>[],
): Promise<DeletionPreview['blockedBy']> {
  if (activeOrders.some((order) => order.courierId !== null)) return 'active_order_exists';
  const heldCash = await db
    .selectFrom('ledgerEntries')
    .select('currency')
    .where(({ and }) => and({ ownerId: userId, account: 'courier_cash' }))
    .groupBy('currency')
    .having(sumColumn('amount'), '<', 0)
    .executeTakeFirst();
  if (heldCash) return 'courier_holds_cash';
  return (await listUnresolvedPayments(db, userId)).length > 0 ? 'payment_in_progress' : null;
}

export async function previewDeletion(db: Database, userId: string): Promise<DeletionPreview> {
  const activeOrders = await listActiveOrders(db, { customerId: userId, courierId: userId });
  const wallets = (await listWallets(db, userId)).filter((wallet) => wallet.balance + wallet.held > 0);
  return {
    blockedBy: await findDeletionBlocker(db, userId, activeOrders),
    cancelledOrderCount: activeOrders.filter((order) => order.courierId === null).length,
    wallets: await Promise.all(wallets.map((wallet) => planWalletClosure(db, wallet))),
  };
}

export async function deleteAccount(context: ServerContext, userId: string): Promise<void> {
  // A capture that only waits for its job must not block the deletion.
  const unresolvedPayments = await listUnresolvedPayments(context.db, userId);
  await Promise.all(unresolvedPayments.map(({ id }) => sendSettlement(context, id)));
  await runTransaction(context, async (transaction) => {
    const { db } = transaction;
    const user = await lockUser(transaction, userId);
    const activeOrders = await listActiveOrders(db, { customerId: userId, courierId: userId });
    const blocker = await findDeletionBlocker(db, userId, activeOrders);
    if (blocker) throw new DomainError(blocker, `userId=${userId} cannot be deleted: ${blocker}`);

    for (const order of activeOrders)
      await endOrder(transaction, order, 'cancel', { role: 'customer', userId }, { cancelReason: 'account_deleted' });
    for (const wallet of await listWallets(db, userId)) await closeWallet(transaction, wallet);
    await erasePersonalData(transaction, user);
    transaction.publishEvent({ type: 'account', userId });
  });
}
