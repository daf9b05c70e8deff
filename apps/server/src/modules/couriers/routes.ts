import type { RouteHandlers } from '../../http/route-handlers.ts';
import { getCourierState, updateCourierState } from './courier-state.ts';
import { getEarnings } from './earnings.ts';

export const COURIER_HANDLERS = {
  'GET /couriers/{courierId}/state': ({ context, actor, params }) =>
    getCourierState(context.db, actor, params.courierId),
  'PUT /courier/state': ({ context, actor, body }) => updateCourierState(context, actor, body),
  'GET /courier/earnings': ({ context, actor }) => getEarnings(context.db, actor.userId, context.clock.getNow()),
} satisfies Partial<RouteHandlers>;
