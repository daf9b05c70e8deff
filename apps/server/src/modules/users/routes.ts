import type { RouteHandlers } from '../../http/route-handlers.ts';
import { parseDestination } from '../auth/destinations.ts';
import { sendSignInCode } from '../auth/send-sign-in-code.ts';
import { revokeSession } from '../auth/sessions.ts';
import { updateCourierState } from '../couriers/courier-state.ts';
import { requestRole } from './request-role.ts';
import { signIn } from './sign-in.ts';
import { changePhone, updateProfile } from './update-profile.ts';
import { getUserView } from './user-queries.ts';

export const USER_HANDLERS = {
  async 'POST /auth/code'({ context, body, ip }) {
    const destination = parseDestination(body);
    await sendSignInCode(context, destination, ip, body.language);
    return { destination: destination.address, resendAfterSeconds: context.config.signInLimits.resendIntervalSeconds };
  },
  'POST /auth/verify': ({ context, body }) => signIn(context, parseDestination(body), body.code, body.language),
  async 'POST /auth/sign-out'({ context, actor }) {
    if (actor.role === 'courier') await updateCourierState(context, actor, { online: false });
    await revokeSession(context, actor);
    return {};
  },
  'GET /me': ({ context, actor }) => getUserView(context.db, actor.userId),
  async 'PATCH /me'(request) {
    await updateProfile(request, request.body);
    return getUserView(request.context.db, request.actor.userId);
  },
  async 'PUT /me/phone'(request) {
    await changePhone(request, request.body);
    return getUserView(request.context.db, request.actor.userId);
  },
  async 'POST /me/role-request'(request) {
    await requestRole(request, request.body);
    return getUserView(request.context.db, request.actor.userId);
  },
} satisfies Partial<RouteHandlers>;
