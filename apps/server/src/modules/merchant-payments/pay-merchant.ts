import { assertAmountInRange, getMerchantPaymentRange } from '@superapp/domain/amount-rules.ts';
import type { RouteBody } from '@superapp/domain/contract/index.ts';
import type { Payment } from '@superapp/domain/contract/payments.ts';
import { DomainError, type ErrorCode } from '@superapp/domain/errors.ts';
import { applyRate } from '@superapp/domain/money.ts';
import { decodePayCode } from '@superapp/domain/pay-code.ts';
import { getActorCountry } from '../../actor.ts';
import type { Command } from '../../command.ts';
import type { Actor, PaymentPurposePolicy } from '../../context.ts';
import type { Database, Row } from '../../db/database.ts';
import { requireColumn } from '../../require-field.ts';
import { getCashbackBps } from '../merchants/merchant-queries.ts';
import { chargeImmediately } from '../payments/charge-immediately.ts';
import { IS_PAYMENT_EFFECTIVE } from '../payments/payment-records.ts';

export const MERCHANT_PAYMENT_POLICY: PaymentPurposePolicy = {
  createCreditEntries: (_transaction, payment) => [
    { account: 'merchant', ownerId: requireColumn(payment, 'merchantId'), amount: payment.capturedAmount },
  ],
};

function createPayCodeError(errorCode: ErrorCode, shortCode: string, problem: string): DomainError {
  return new DomainError(errorCode, `payCode=${shortCode} ${problem}`, { field: 'payCode' });
}

/** In a transaction, the request stays locked until the commit, so that it is paid at most once. */
async function getOpenPaymentRequest(db: Database, code: string, now: Date): Promise<Row<'paymentRequests'>> {
  const request = await db
    .selectFrom('paymentRequests')
    .selectAll()
    .where('code', '=', code)
    .$if(db.isTransaction, (query) => query.forNoKeyUpdate())
    .executeTakeFirstOrThrow(() => createPayCodeError('pay_code_not_found', code, 'matches no payment request'));
  const payment = await db
    .selectFrom('payments')
    .select('id')
    .where('paymentRequestId', '=', request.id)
    .where(IS_PAYMENT_EFFECTIVE)
    .executeTakeFirst();
  if (payment) throw createPayCodeError('pay_code_used', code, 'has already been paid');
  if (request.expiresAt <= now)
    throw createPayCodeError('pay_code_expired', code, `expired at ${request.expiresAt.toISOString()}`);
  return request;
}

export async function resolvePayCode(
  db: Database,
  actor: Actor,
  payCode: string,
  now: Date,
): Promise<{ merchant: Row<'merchants'>; request?: Row<'paymentRequests'> }> {
  const { kind, code } = decodePayCode(payCode);
  const request = kind === 'request' ? await getOpenPaymentRequest(db, code, now) : undefined;
  const merchant = await db
    .selectFrom('merchants')
    .selectAll()
    .where(({ and }) => and(request ? { id: request.merchantId } : { payCode: code }))
    .where('status', '=', 'active')
    .executeTakeFirstOrThrow(() => createPayCodeError('pay_code_not_found', code, 'matches no active merchant'));
  if (merchant.country !== getActorCountry(actor).code) {
    throw createPayCodeError('pay_code_other_country', code, `belongs to country=${merchant.country}`);
  }
  return { merchant, request };
}

export function payMerchant(
  command: Command,
  { payCode, ...funding }: RouteBody<'POST /merchant-payments'>,
): Promise<Payment> {
  const { actor } = command;
  const { amount } = funding;
  return chargeImmediately(command, funding, async ({ db, now }) => {
    const { currency } = getActorCountry(actor);
    const { merchant, request } = await resolvePayCode(db, actor, payCode, now);
    if (request && request.amount !== amount) {
      throw new DomainError('total_changed', `amount=${amount} does not match the requested amount=${request.amount}`, {
        field: 'amount',
        currency,
        amount: request.amount,
      });
    }
    assertAmountInRange('amount', amount, getMerchantPaymentRange(currency), currency);
    return {
      purpose: 'merchant_payment',
      currency,
      merchantId: merchant.id,
      paymentRequestId: request?.id,
      cashback: applyRate(amount, getCashbackBps(merchant, actor)),
    };
  });
}
