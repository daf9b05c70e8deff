import { CONTRACT, type RouteKey } from '@superapp/domain/contract/index.ts';
import { Id } from '@superapp/domain/contract/primitives.ts';
import type { RouteDefinition } from '@superapp/domain/contract/route.ts';
import { DomainError } from '@superapp/domain/errors.ts';
import { IDEMPOTENCY_KEY_HEADER } from '@superapp/domain/protocol.ts';
import type { FastifyInstance, FastifyRequest, FastifySchema } from 'fastify';
import { hash } from 'node:crypto';
import Type from 'typebox';
import type { Command } from '../command.ts';
import type { Actor, ServerContext } from '../context.ts';
import { authenticateToken } from '../modules/auth/sessions.ts';
import { getBearerToken } from './bearer-token.ts';
import { RawResponse, type RouteHandlers } from './route-handlers.ts';

const ErrorResponse = Type.Object(
  {
    code: Type.String(),
    message: Type.String(),
    details: Type.Optional(Type.Object({}, { additionalProperties: true })),
  },
  { description: 'An error. `code` is stable, and `details.field` names the offending input.' },
);
const IdempotencyHeaders = Type.Object({
  [IDEMPOTENCY_KEY_HEADER]: Type.Optional(
    Type.String({
      pattern: '^[ -~]{1,255}$',
      description: 'Repeating the request with the same key has no further effect',
    }),
  ),
});

function buildSchema(
  path: string,
  { summary, roles, query, body, response, isIdempotent }: RouteDefinition,
): FastifySchema {
  const parameterNames = Array.from(path.matchAll(/\{(\w+)\}/g), ([, name]) => name);
  return {
    summary,
    tags: [path.split('/')[1] ?? ''],
    ...(roles !== 'public' && { description: `Roles: ${roles.join(', ')}.`, security: [{ sessionToken: [] }] }),
    ...(parameterNames.length > 0 && {
      params: Type.Object(Object.fromEntries(parameterNames.map((name) => [name, Id]))),
    }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    ...(isIdempotent && { headers: IdempotencyHeaders }),
    response: { 200: response === 'binary' ? Type.String({ format: 'binary' }) : response, default: ErrorResponse },
  };
}

function getIdempotency(request: FastifyRequest, route: RouteDefinition): Command['idempotency'] {
  const key = request.headers[IDEMPOTENCY_KEY_HEADER];
  if (typeof key !== 'string') return undefined;
  return {
    key,
    requestHash: hash(
      'sha256',
      `${request.method} ${request.url} ${route.body ? JSON.stringify(request.body) : ''}`,
      'base64url',
    ),
  };
}

function registerRoute(
  app: FastifyInstance,
  context: ServerContext,
  routeKey: RouteKey,
  handlers: RouteHandlers,
  pendingResults: Set<unknown>,
): void {
  const route: RouteDefinition = CONTRACT[routeKey];
  const [method = '', path = ''] = routeKey.split(' ');
  const handleRequest = handlers[routeKey] as (request: object) => unknown;

  app.route({
    method,
    url: path.replace(/\{(\w+)\}/g, ':$1'),
    schema: buildSchema(path, route),
    bodyLimit: route.binaryBody && (context.config.maxUploadBytes ?? route.binaryBody.maxBytes),
    // Runs before the body is read, so that an unauthorised caller cannot make the server buffer an upload.
    async preParsing(request) {
      if (route.roles === 'public') return;
      const actor = await authenticateToken(context, getBearerToken(request));
      if (!route.roles.includes(actor.role))
        throw new DomainError('forbidden', `role=${actor.role} may not call ${routeKey}`);
      request.setDecorator('actor', actor);
    },
    async handler(request, reply) {
      const { params, query, headers, ip } = request;
      const pendingResult = handleRequest({
        context,
        actor: request.getDecorator<Actor | null>('actor'),
        idempotency: route.isIdempotent ? getIdempotency(request, route) : undefined,
        params,
        query,
        body: route.binaryBody ? (request.body ?? Buffer.alloc(0)) : route.body && request.body,
        headers,
        ip,
      });
      pendingResults.add(pendingResult);
      const result = await Promise.resolve(pendingResult).finally(() => pendingResults.delete(pendingResult));
      return result instanceof RawResponse
        ? reply.status(result.statusCode).headers(result.headers).send(result.content)
        : result;
    },
  });
}

/** Registers every route of the contract, with its authorisation, validation and response allowlist. */
export async function registerRoutes(
  app: FastifyInstance,
  context: ServerContext,
  handlers: RouteHandlers,
): Promise<void> {
  const routeKeys = Object.keys(CONTRACT) as RouteKey[];
  const hasBinaryBody = (routeKey: RouteKey): boolean => 'binaryBody' in CONTRACT[routeKey];
  app.decorateRequest('actor', null);
  // Fastify waits only for open connections, so a handler whose client has left would lose the database midway.
  const pendingResults = new Set<unknown>();
  app.addHook('onClose', () => Promise.allSettled(pendingResults));

  for (const routeKey of routeKeys.filter((key) => !hasBinaryBody(key)))
    registerRoute(app, context, routeKey, handlers, pendingResults);
  await app.register(async (binaryScope) => {
    binaryScope.removeAllContentTypeParsers();
    binaryScope.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));
    for (const routeKey of routeKeys.filter(hasBinaryBody))
      registerRoute(binaryScope, context, routeKey, handlers, pendingResults);
  });
}
