import Type from 'typebox';
import { LIMITS } from '../limits.ts';
import { Id } from './primitives.ts';
import { SIGNED_IN, type RouteDefinitions } from './route.ts';

const Status = Type.Object({ status: Type.String() });

export const SYSTEM_ROUTES = {
  'GET /health': {
    summary: 'Check that the server responds',
    roles: 'public',
    response: Status,
  },
  'GET /ready': { summary: 'Check that the server can reach its database', roles: 'public', response: Status },
  'GET /capabilities': {
    summary: 'Get the optional providers that this deployment has',
    roles: 'public',
    response: Type.Object({ hasCardPayments: Type.Boolean(), hasSmsSignIn: Type.Boolean() }),
  },
  'GET /images/{imageId}': { summary: 'Get a catalogue image', roles: 'public', response: 'binary' },
  'POST /photos': {
    summary: 'Upload a JPEG, PNG or WebP photo to attach to an order',
    roles: SIGNED_IN,
    binaryBody: { maxBytes: LIMITS.photoBytes },
    response: Type.Object({ id: Id }),
  },
  'GET /photos/{photoId}': {
    summary: "Get a photo, as its uploader or its order's party",
    roles: SIGNED_IN,
    response: 'binary',
  },
} as const satisfies RouteDefinitions;
