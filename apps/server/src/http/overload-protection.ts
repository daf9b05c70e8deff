import rateLimit from '@fastify/rate-limit';
import underPressure from '@fastify/under-pressure';
import { DomainError } from '@superapp/domain/errors.ts';
import { MINUTE_MS, SECOND_MS } from '@superapp/domain/timeouts.ts';
import type { FastifyInstance } from 'fastify';
import type { Redis } from 'ioredis';
import type pg from 'pg';
import type { ServerContext } from '../context.ts';
import { getBearerToken } from './bearer-token.ts';

/** These arrive without a token from many phones behind one carrier address, or from the acquirer. */
const UNLIMITED_ROUTES = new Set<string | undefined>([
  '/health',
  '/ready',
  '/images/:imageId',
  '/app/*',
  '/payments/callback',
]);

/** Registers the per-caller rate limit, and a quick 503 while the event loop or the database pool is saturated. */
export async function registerOverloadProtection(
  app: FastifyInstance,
  { config, sessionTokenCodec }: ServerContext,
  pool: pg.Pool,
  redis: Redis | undefined,
): Promise<void> {
  // The plugin only samples the event loop here. The hook below refuses requests, in the API's error format.
  await app.register(underPressure, {
    maxEventLoopDelay: config.maxEventLoopDelayMs,
    pressureHandler: () => undefined,
  });
  app.addHook('onRequest', (request, _reply, done) => {
    const isOverloaded = pool.waitingCount > config.maxQueuedQueries || app.isUnderPressure();
    if (!isOverloaded || request.routeOptions.url === '/health') return done();
    done(
      new DomainError('server_unavailable', `The server is overloaded (queuedQueryCount=${pool.waitingCount})`, {
        retryAfterSeconds: 2,
      }),
    );
  });

  await app.register(rateLimit, {
    max: config.rateLimitPerMinute,
    timeWindow: MINUTE_MS,
    cache: 100_000,
    redis,
    nameSpace: 'superapp:rate-limit:',
    skipOnError: true,
    allowList: (request) => UNLIMITED_ROUTES.has(request.routeOptions.url),
    keyGenerator: (request) => sessionTokenCodec.verifyToken(getBearerToken(request))?.userId ?? request.ip,
    errorResponseBuilder: (_request, { max, ttl }) =>
      new DomainError('rate_limited', `Request rate exceeds ${max} per minute`, {
        retryAfterSeconds: Math.ceil(ttl / SECOND_MS),
      }),
  });
}
