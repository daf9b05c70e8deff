import compress from '@fastify/compress';
import cors from '@fastify/cors';
import swagger from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import { DomainError } from '@superapp/domain/errors.ts';
import { SERVER_TIME_HEADER } from '@superapp/domain/protocol.ts';
import { MINUTE_MS } from '@superapp/domain/timeouts.ts';
import Fastify, { LogController, type FastifyInstance } from 'fastify';
import { randomUUID } from 'node:crypto';
import type { ErrorReporter } from '../adapters/error-reporter.ts';
import type { ServerConfig } from '../config.ts';
import type { ServerContext } from '../context.ts';
import { handleError } from './error-handler.ts';
import { createLoggerOptions } from './logger-options.ts';
import { compileSerializer } from './serialization.ts';
import { compileValidator } from './validation.ts';

/** The time allowed for receiving a whole request, which covers a photo on a weak network. */
const REQUEST_TIMEOUT_MS = 3 * MINUTE_MS;

export function createHttpApp(config: ServerConfig, errorReporter: ErrorReporter | undefined): FastifyInstance {
  const app = Fastify({
    logger: createLoggerOptions(config.logLevel, errorReporter),
    logController: new LogController({ disableRequestLogging: true }),
    requestTimeout: REQUEST_TIMEOUT_MS,
    genReqId: () => randomUUID(),
    trustProxy: (_address, hopIndex) => hopIndex < config.trustedProxyCount,
    bodyLimit: config.maxBodyBytes,
    frameworkErrors: handleError,
    // Unlike `setValidatorCompiler`, factories keep Fastify from loading its default compilers.
    schemaController: {
      compilersFactory: {
        buildValidator: () => compileValidator as never,
        buildSerializer: () => compileSerializer as never,
      },
    },
  });
  app.addHook('onResponse', ({ log, method, routeOptions }, { statusCode, elapsedTime }, done) => {
    log.info({ method, route: routeOptions.url, statusCode, durationMs: Math.round(elapsedTime) }, 'Request completed');
    done();
  });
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

/** Registers the common headers, CORS, compression and the OpenAPI document. Call it before registering routes. */
export async function registerHttpPlugins(app: FastifyInstance, context: ServerContext): Promise<void> {
  app.addHook('onRequest', (request, reply, done) => {
    void reply.headers({
      [SERVER_TIME_HEADER]: context.clock.getNow().getTime(),
      'x-request-id': request.id,
      'x-content-type-options': 'nosniff',
      'cache-control': 'no-store',
    });
    done();
  });
  // Any origin may call the API: credentials are bearer tokens, which a browser never attaches by itself.
  await app.register(cors, {
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: [SERVER_TIME_HEADER],
    maxAge: 7200,
  });
  await app.register(compress, { encodings: ['gzip'], zlibOptions: { level: 4 }, globalDecompression: false });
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
