import type { Payment } from '@superapp/domain/contract/payments.ts';
import { randomUUID } from 'node:crypto';
import { runCommand, type Command } from '../../command.ts';
import type { Transaction } from '../../context.ts';
import { createPayment, requestAuthorisation, type NewPayment } from './authorise-payment.ts';
import { createDeclineError, getOwnPayment } from './payment-view.ts';
import { sendSettlement, settlePayment } from './settle-payment.ts';

export interface Funding {
  amount: number;
  paymentMethod: 'card' | 'wallet';
  cardId?: string;
}

type ChargeSubject = Pick<
  NewPayment,
  'purpose' | 'currency' | 'orderId' | 'merchantId' | 'paymentRequestId' | 'cashback'
>;

/**
 * Authorises and captures in one request. `prepareSubject` validates what is being paid, in the transaction that
 * records the payment. A refusal throws; an unknown gateway result returns the unfinished payment, which jobs resolve.
 */
export async function chargeImmediately(
  command: Command,
  { amount, paymentMethod: method, cardId }: Funding,
  prepareSubject: (transaction: Transaction) => ChargeSubject | Promise<ChargeSubject>,
): Promise<Payment> {
  const {
    context,
    actor: { userId },
  } = command;
  const id = randomUUID();
  const { resourceId: paymentId, result: attempt } = await runCommand(command, id, async (transaction) => {
    const subject = await prepareSubject(transaction);
    const settlement = { settlementAmount: amount, cashback: subject.cashback ?? 0 };
    const newAttempt = await createPayment(transaction, {
      id,
      userId,
      method,
      amount,
      cardId,
      ...subject,
      ...settlement,
    });
    if (newAttempt.payment.status === 'authorised') await settlePayment(transaction, newAttempt.payment, settlement);
    return newAttempt;
  });
  if (attempt?.cardToken) {
    await requestAuthorisation(context, attempt);
    await sendSettlement(context, paymentId);
  }

  const payment = await getOwnPayment(context.db, userId, paymentId);
  if (payment.status === 'declined' || payment.status === 'capture_failed')
    throw createDeclineError(paymentId, payment.declineReason);
  return payment;
}
