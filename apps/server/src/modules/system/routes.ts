import { DomainError } from '@superapp/domain/errors.ts';
import { sql } from 'kysely';
import type { RouteHandlers } from '../../http/route-handlers.ts';

export const SYSTEM_HANDLERS = {
  'GET /health': () => ({ status: 'ok' }),
  async 'GET /ready'({ context }) {
    await sql`SELECT`.execute(context.db).catch(() => {
      throw new DomainError('server_unavailable', 'The database is unreachable');
    });
    return { status: 'ok' };
  },
  'GET /capabilities': ({ context }) => ({
    hasCardPayments: context.paymentGateway !== null,
    hasSmsSignIn: context.smsSender !== null,
  }),
} satisfies Partial<RouteHandlers>;
