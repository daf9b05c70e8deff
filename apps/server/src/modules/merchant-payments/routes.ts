import { assertAmountInRange, getMerchantPaymentRange } from '@superapp/domain/amount-rules.ts';
import { getCountry } from '@superapp/domain/countries.ts';
import { findNearestPlace } from '@superapp/domain/gazetteer.ts';
import { getImageUrl } from '@superapp/domain/media-urls.ts';
import { encodePayCode, REQUEST_CODE_LENGTH, type PayCodeContent } from '@superapp/domain/pay-code.ts';
import { addMilliseconds, PAYMENT_REQUEST_TTL_MS } from '@superapp/domain/timeouts.ts';
import { getActorMerchantId } from '../../actor.ts';
import { runCommand } from '../../command.ts';
import type { Row } from '../../db/database.ts';
import { fetchPageBySequence } from '../../db/pagination.ts';
import type { RouteHandlers } from '../../http/route-handlers.ts';
import { generateAlphanumericCode } from '../../random-codes.ts';
import { getCashbackBps, getOwnMerchant } from '../merchants/merchant-queries.ts';
import { buildPaymentView } from '../payments/payment-view.ts';
import { refundPayer } from '../payments/refund-payment.ts';
import { getCounterPayment, selectCounterPayments } from './counter-payments.ts';
import { payMerchant, resolvePayCode } from './pay-merchant.ts';

function buildPayCode(
  merchant: Row<'merchants'>,
  request?: PayCodeContent['request'],
): { payCode: string; shortCode: string } {
  const { currency, capital } = getCountry(merchant.country);
  const [city = ''] = (findNearestPlace(merchant, merchant.country) ?? capital).text.split(',');
  return {
    payCode: encodePayCode({ ...merchant, merchantCode: merchant.payCode, city, currency, request }),
    shortCode: request?.code ?? merchant.payCode,
  };
}

export const MERCHANT_PAYMENT_HANDLERS = {
  async 'POST /pay-codes/resolve'({ context: { db, clock }, actor, body }) {
    const { merchant, request } = await resolvePayCode(db, actor, body.payCode, clock.getNow());
    return {
      merchantId: merchant.id,
      merchantName: merchant.name,
      imageUrl: getImageUrl(merchant.imageId),
      currency: getCountry(merchant.country).currency,
      amount: request?.amount ?? null,
      expiresAt: request?.expiresAt.toISOString() ?? null,
      cashbackRateBps: getCashbackBps(merchant, actor),
    };
  },
  'POST /merchant-payments': (request) => payMerchant(request, request.body),
  'GET /merchant/pay-code': async ({ context, actor }) => buildPayCode(await getOwnMerchant(context.db, actor)),
  async 'POST /merchant/payment-requests'({ context: { db, clock }, actor, body: { amount } }) {
    const merchant = await getOwnMerchant(db, actor);
    const { currency } = getCountry(merchant.country);
    assertAmountInRange('amount', amount, getMerchantPaymentRange(currency), currency);
    const expiresAt = addMilliseconds(clock.getNow(), PAYMENT_REQUEST_TTL_MS);
    const request = await db
      .insertInto('paymentRequests')
      .values({ code: generateAlphanumericCode(REQUEST_CODE_LENGTH), merchantId: merchant.id, amount, expiresAt })
      .returningAll()
      .executeTakeFirstOrThrow();
    return { id: request.id, ...buildPayCode(merchant, request), amount, expiresAt: expiresAt.toISOString() };
  },
  'GET /merchant/payments': ({ context, actor, query }) =>
    fetchPageBySequence(selectCounterPayments(context.db, getActorMerchantId(actor)), 'sequence', query, (record) =>
      buildPaymentView(record, 'merchant'),
    ),
  async 'POST /merchant/payments/{paymentId}/refunds'(request) {
    const {
      context,
      actor,
      params: { paymentId },
      body,
    } = request;
    const merchantId = getActorMerchantId(actor);
    await runCommand(request, paymentId, async (transaction) => {
      await getCounterPayment(transaction.db, paymentId, merchantId);
      await refundPayer(transaction, paymentId, {
        ...body,
        createdBy: actor.userId,
        fundingAccount: { account: 'merchant', ownerId: merchantId },
      });
    });
    return buildPaymentView(await getCounterPayment(context.db, paymentId, merchantId), 'merchant');
  },
} satisfies Partial<RouteHandlers>;
