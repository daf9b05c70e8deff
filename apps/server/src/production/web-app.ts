import helmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

/** Expo puts a content hash in the name of every file under these paths. */
const HASHED_PATH_PATTERN = /^(_expo|assets)\//;
const FILE_PATH_PATTERN = /^[\w-]+\.\w+$/;

/** Serves the exported web app under `/app`. `allowedOrigins` are the other hosts that it may request, such as map tiles. */
export async function registerWebApp(
  app: FastifyInstance,
  rootDirectory: string,
  allowedOrigins: string[],
): Promise<void> {
  const routeOptions = { schema: { hide: true } };
  await app.register(async (scope) => {
    await scope.register(helmet, {
      contentSecurityPolicy: {
        useDefaults: false,
        directives: {
          defaultSrc: ["'self'"],
          // The QR decoder is WebAssembly, react-native-web injects its styles, and MapLibre starts a worker from a blob.
          scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
          styleSrc: ["'self'", "'unsafe-inline'"],
          workerSrc: ["'self'", 'blob:'],
          imgSrc: ["'self'", 'data:', 'blob:', ...allowedOrigins],
          connectSrc: ["'self'", 'data:', 'blob:', ...allowedOrigins],
          baseUri: ["'none'"],
          objectSrc: ["'none'"],
          formAction: ["'none'"],
          frameAncestors: ["'none'"],
        },
      },
    });
    await scope.register(fastifyStatic, { root: rootDirectory, serve: false, preCompressed: true });

    for (const path of ['/', '/app']) scope.get(path, routeOptions, (_request, reply) => reply.redirect('/app/'));
    scope.get<{ Params: { '*': string } }>('/app/*', routeOptions, ({ params: { '*': path } }, reply) => {
      if (HASHED_PATH_PATTERN.test(path)) return reply.sendFile(path, { maxAge: '1y', immutable: true });
      // The URL of the first screen has no trailing slash, so it lies outside the worker's default scope.
      if (path === 'sw.js') reply.header('service-worker-allowed', '/app');
      // Any other path is the URL of a screen.
      return reply.sendFile(FILE_PATH_PATTERN.test(path) ? path : 'index.html');
    });
  });
}
