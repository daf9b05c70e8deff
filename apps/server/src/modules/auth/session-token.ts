import type { UserRole } from '@superapp/domain/enums.ts';
import { SESSION_TTL_MS } from '@superapp/domain/timeouts.ts';
import { createSigner, createVerifier } from 'fast-jwt';

const AUDIENCE = 'superapp-session';
const VERIFIED_TOKEN_CACHE_SIZE = 20_000;

interface SessionClaims {
  userId: string;
  sessionId: string;
  /** Informational. Authorisation uses the role in the database. */
  role: UserRole;
}

export interface SessionTokenCodec {
  signToken(claims: SessionClaims): string;
  /** Returns undefined if the token is missing, malformed, wrongly signed or expired. */
  verifyToken(token: string | undefined): SessionClaims | undefined;
}

export function createSessionTokenCodec(secret: string): SessionTokenCodec {
  const signPayload = createSigner({ key: secret, algorithm: 'HS256', aud: AUDIENCE, expiresIn: SESSION_TTL_MS });
  const verifyPayload = createVerifier({
    key: secret,
    algorithms: ['HS256'],
    allowedAud: AUDIENCE,
    requiredClaims: ['sub', 'sid', 'aud', 'exp'],
    cache: VERIFIED_TOKEN_CACHE_SIZE,
  });
  return {
    signToken: ({ userId, sessionId, role }) => signPayload({ sub: userId, sid: sessionId, role }),
    verifyToken(token) {
      if (!token) return undefined;
      try {
        const { sub, sid, role } = verifyPayload(token) as { sub: string; sid: string; role: UserRole };
        return { userId: sub, sessionId: sid, role };
      } catch {
        return undefined;
      }
    },
  };
}
