import type { RouteHandlers } from '../../http/route-handlers.ts';

export const SYSTEM_HANDLERS = {
  'GET /health': () => ({ status: 'ok' }),
  'GET /capabilities': ({ context }) => ({
    hasCardPayments: context.paymentGateway !== null,
    hasSmsSignIn: context.smsSender !== null,
  }),
} satisfies Partial<RouteHandlers>;
