import { sumAmounts } from '@superapp/domain/money.ts';
import { sumColumn } from '@superapp/server/db/database.ts';
import { expect } from 'vitest';

/** Checks that the gateway has no open hold, and that it agrees with the ledger on the net charge of every payment. */
export async function expectGatewayToMatchLedger({ db, gateway }) {
  const holds = [...gateway.holdsByPaymentId];
  expect(holds.filter(([, { state }]) => state === 'held')).toEqual([]);
  const gatewayCharges = holds
    .filter(([, { state }]) => state === 'captured')
    .map(([paymentId, hold]) => [paymentId, sumAmounts([...hold.refundAmountsById.values()]) - hold.capturedAmount]);
  const ledgerRows = await db
    .selectFrom('ledgerEntries')
    .select(['paymentId', sumColumn('amount').as('amount')])
    .where('account', '=', 'gateway')
    .groupBy('paymentId')
    .execute();
  expect(Object.fromEntries(ledgerRows.map(({ paymentId, amount }) => [paymentId, amount]))).toEqual(
    Object.fromEntries(gatewayCharges),
  );
}
