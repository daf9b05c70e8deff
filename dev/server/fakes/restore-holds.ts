import type { Database } from '@superapp/server/db/database.ts';
import type { FakePaymentGateway } from './fake-payment-gateway.ts';

/** Rebuilds the fake acquirer's memory after a restart, so that earlier payments can still be captured and refunded. */
export async function restoreHolds(gateway: FakePaymentGateway, db: Database): Promise<void> {
  const payments = await db
    .selectFrom('payments')
    .selectAll()
    .where('status', 'in', ['authorised', 'captured'])
    .execute();
  for (const { id, amount, status, holdExpiresAt: expiresAt, capturedAmount } of payments) {
    if (!expiresAt) continue;
    gateway.holdsByPaymentId.set(id, {
      amount,
      state: status === 'captured' ? status : 'held',
      expiresAt,
      capturedAmount,
      refundAmountsById: new Map(),
    });
  }
}
