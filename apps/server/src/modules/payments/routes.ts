import { DomainError } from '@superapp/domain/errors.ts';
import { buildSinglePage } from '../../db/pagination.ts';
import type { RouteHandlers } from '../../http/route-handlers.ts';
import { recordAuthorisationResult } from './authorise-payment.ts';
import { getPaymentGateway } from './call-gateway.ts';
import { addCard, listCards, removeCard, setDefaultCard } from './cards.ts';
import { getOwnPayment } from './payment-view.ts';

export const PAYMENT_HANDLERS = {
  'GET /cards': async ({ context, actor }) => buildSinglePage(await listCards(context.db, actor.userId)),
  'POST /cards': (request) => addCard(request, request.body),
  'POST /cards/{cardId}/make-default': (request) => setDefaultCard(request, request.params.cardId),
  async 'DELETE /cards/{cardId}'(request) {
    await removeCard(request, request.params.cardId);
    return {};
  },
  'GET /payments/{paymentId}': ({ context, actor, params }) =>
    getOwnPayment(context.db, actor.userId, params.paymentId),
  async 'POST /payments/callback'({ context, body, headers }) {
    const callback = getPaymentGateway(context).verifyCallback({ body, headers, now: context.clock.getNow() });
    if (!callback) throw new DomainError('invalid_signature', 'The callback signature is wrong or too old');
    await recordAuthorisationResult(context, callback.paymentId, callback.result);
    return {};
  },
} satisfies Partial<RouteHandlers>;
