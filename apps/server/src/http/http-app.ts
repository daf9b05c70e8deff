import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import { DomainError } from '@superapp/domain/errors.ts';
import { SERVER_TIME_HEADER } from '@superapp/domain/protocol.ts';
import { MINUTE_MS } from '@superapp/domain/timeouts.ts';
import Fastify, { type FastifyInstance } from 'fastify';
import { randomUUID } from 'node:crypto';
import type { ServerConfig } from '../config.ts';
import type { ServerContext } from '../context.ts';
import { handleError } from './error-handler.ts';
import { getBearerToken } from './register-routes.ts';
import { compileValidator } from './validation.ts';

export function createHttpApp(config: ServerConfig): FastifyInstance {
  const app = Fastify({
    logger: { level: config.logLevel },
    genReqId: () => randomUUID(),
    trustProxy: (_address, hopIndex) => hopIndex < config.trustedProxyCount,
    bodyLimit: config.maxBodyBytes,
    frameworkErrors: handleError,
  });
  app.setValidatorCompiler(compileValidator);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler((request, reply) =>
    handleError(new DomainError('not_found', `No route matches ${request.method} ${request.url}`), request, reply),
  );

  // Many HTTP clients declare JSON on every request, including those without a body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body: string, done) => {
    if (body === '') done(null, undefined);
    else void parseJson(request, body, done);
  });
  return app;
}

/** Registers CORS, the request rate limit and the OpenAPI document. Call it before registering routes. */
export async function registerHttpPlugins(app: FastifyInstance, context: ServerContext): Promise<void> {
  app.addHook('onRequest', (_request, reply, done) => {
    void reply.header(SERVER_TIME_HEADER, context.clock.getNow().getTime()).header('cache-control', 'no-store');
    done();
  });
  // Any origin may call the API: credentials are bearer tokens, which a browser never attaches by itself.
  await app.register(cors, {
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: [SERVER_TIME_HEADER],
    maxAge: 7200,
  });
  await app.register(rateLimit, {
    max: context.config.rateLimitPerMinute,
    timeWindow: MINUTE_MS,
    cache: 100_000,
    // Many phones share one carrier address, and they request images and reachability checks without a token.
    allowList: (request) => request.routeOptions.url === '/health' || request.routeOptions.url === '/images/:imageId',
    keyGenerator: (request) => context.sessionTokenCodec.verifyToken(getBearerToken(request))?.userId ?? request.ip,
    errorResponseBuilder: (_request, { max, ttl }) =>
      new DomainError('rate_limited', `Request rate exceeds ${max} per minute`, {
        retryAfterSeconds: Math.ceil(ttl / 1000),
      }),
  });
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Regional Delivery Superapp API', version: '1', description: 'Amounts are integer minor units.' },
      components: { securitySchemes: { sessionToken: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } } },
    },
  });
  await app.register(swaggerUi, { routePrefix: '/docs' });
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
}
