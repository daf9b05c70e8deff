import type { DeclineReason } from '@superapp/domain/enums.ts';
import type { PaymentRow, ServerContext, Transaction } from '../../context.ts';
import { runTransaction } from '../../transaction.ts';
import { selectAccountBalance } from '../ledger/balances.ts';
import type { AccountReference, LedgerEntry } from '../ledger/ledger-entry.ts';
import { callGateway } from './call-gateway.ts';
import { PAYMENT_METHOD_POLICIES, requiresGateway } from './payment-methods.ts';
import { getPaymentState, lockPayment, postPaymentEntries, updatePayment } from './payment-records.ts';

export interface Settlement {
  /** The amount to capture. The rest of the hold is released. */
  settlementAmount: number;
  /** Credited to the payer and debited to the payment's merchant, if the capture succeeds. */
  cashback: number;
}

async function recordCapture(
  transaction: Transaction,
  authorisedPayment: PaymentRow,
  settlement: Settlement,
  fundingAccount?: AccountReference,
): Promise<PaymentRow> {
  const { settlementAmount: capturedAmount, cashback } = settlement;
  const payment = await updatePayment(transaction, authorisedPayment, {
    ...settlement,
    capturedAmount,
    status: capturedAmount > 0 ? 'captured' : 'voided',
  });
  const { userId, merchantId, method, purpose, amount } = payment;
  await postPaymentEntries(
    transaction,
    payment,
    'release',
    PAYMENT_METHOD_POLICIES[method].createHoldEntries(userId, capturedAmount - amount),
  );
  if (!fundingAccount || capturedAmount === 0) return payment;

  const entries: LedgerEntry[] = [
    { ...fundingAccount, amount: -capturedAmount },
    ...(await transaction.context.paymentPurposePolicies[purpose].createCreditEntries(transaction, payment)),
  ];
  if (merchantId) {
    entries.push(
      { account: 'merchant', ownerId: merchantId, amount: -cashback },
      { account: 'wallet', ownerId: userId, type: 'cashback', amount: cashback },
    );
  }
  await postPaymentEntries(transaction, payment, 'capture', entries);
  return payment;
}

/** Whatever has already been paid out against the payment's clearing account becomes the payer's outstanding balance. */
async function recordCaptureFailure(
  transaction: Transaction,
  authorisedPayment: PaymentRow,
  settlement: Settlement,
  declineReason: DeclineReason | null,
): Promise<PaymentRow> {
  const payment = await updatePayment(transaction, authorisedPayment, {
    ...settlement,
    status: 'capture_failed',
    declineReason,
  });
  const { clearingBalance } = await transaction.db
    .selectNoFrom(selectAccountBalance('clearing', payment.id, payment.currency).as('clearingBalance'))
    .executeTakeFirstOrThrow();
  await postPaymentEntries(transaction, payment, 'capture_failure', [
    { account: 'clearing', ownerId: payment.id, amount: -clearingBalance },
    { account: 'outstanding', ownerId: payment.userId, amount: clearingBalance },
  ]);
  return payment;
}

/**
 * Captures or releases a locked payment: at once for wallet and cash, through a retried job for a card.
 * `cashCollectorId` is the courier who received cash. Without one, a cash charge becomes an outstanding balance.
 */
export async function settlePayment(
  transaction: Transaction,
  payment: PaymentRow,
  settlement: Settlement,
  cashCollectorId: string | null = null,
): Promise<void> {
  if (requiresGateway(payment)) {
    await updatePayment(transaction, payment, settlement);
    // A pending payment gets its job when the approval arrives.
    if (payment.status === 'authorised')
      transaction.enqueueJob({ name: 'settle_payment', data: { paymentId: payment.id } });
    return;
  }
  const fundingAccount = PAYMENT_METHOD_POLICIES[payment.method].getFundingAccount(payment.userId, cashCollectorId);
  if (fundingAccount || settlement.settlementAmount === 0)
    await recordCapture(transaction, payment, settlement, fundingAccount);
  else await recordCaptureFailure(transaction, payment, settlement, null);
}

/** Sends a decided capture or void to the gateway and records the result. Resolves to false if the result is unknown. */
export async function sendSettlement(context: ServerContext, paymentId: string): Promise<boolean> {
  const { status, settlementAmount, cashback } = await getPaymentState(context.db, paymentId);
  if (status !== 'authorised' || settlementAmount === null) return true;

  const result = await callGateway(context, (gateway) =>
    settlementAmount > 0
      ? gateway.capture({ paymentId, amount: settlementAmount })
      : gateway.voidAuthorisation({ paymentId }),
  );
  if (result.status === 'unknown') return false;

  await runTransaction(context, async (transaction) => {
    const authorisedPayment = await lockPayment(transaction, paymentId);
    if (authorisedPayment.status !== 'authorised') return;
    const settlement = { settlementAmount, cashback };
    const payment =
      result.status === 'declined' && settlementAmount > 0
        ? await recordCaptureFailure(transaction, authorisedPayment, settlement, result.reason)
        : await recordCapture(transaction, authorisedPayment, settlement, { account: 'gateway' });
    await context.paymentPurposePolicies[payment.purpose].handleGatewayResult?.(transaction, payment);
  });
  return true;
}
