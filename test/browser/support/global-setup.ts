import fastifyStatic from '@fastify/static';
import { dropDatabase } from '@superapp/dev-server/local-database.ts';
import { startDevServer } from '@superapp/dev-server/start-dev-server.ts';
import Fastify from 'fastify';
import { execFile } from 'node:child_process';
import { resolve } from 'node:path';
import { promisify } from 'node:util';
import { generateServiceWorker } from '../../../scripts/generate-service-worker.ts';
import { createTemporaryDatabase } from '../../support/template-database.ts';

const APP_DIRECTORY = resolve(import.meta.dirname, '../../../dev/mobile');

async function exportWebApp() {
  if (process.env.REUSE_WEB_EXPORT === 'true') return;
  await promisify(execFile)('npx', ['expo', 'export', '--platform', 'web', '--no-minify'], {
    cwd: APP_DIRECTORY,
    env: {
      ...process.env,
      NODE_ENV: 'production',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      // Requested only when a test switches on the street map, and answered by that test.
      EXPO_PUBLIC_MAP_STYLE_URL: '/map-style.json',
    },
  });
  await generateServiceWorker(`${APP_DIRECTORY}/dist`);
}

async function seedDatabase(databaseUrl) {
  const server = await startDevServer({ databaseUrl, simulator: { isEnabled: false, tickIntervalMs: 1 } });
  await server.close();
}

/** Exports and serves the dev app, and seeds the database of which each test gets a copy. */
export default async function setUpBrowserTests() {
  const templateUrl = await createTemporaryDatabase();
  await Promise.all([exportWebApp(), seedDatabase(templateUrl)]);

  const webServer = Fastify({ forceCloseConnections: true });
  await webServer.register(fastifyStatic, { root: `${APP_DIRECTORY}/dist` });
  webServer.setNotFoundHandler((request, reply) =>
    request.headers.accept?.includes('text/html') ? reply.sendFile('index.html') : reply.code(404).send(),
  );
  process.env.TEST_APP_URL = await webServer.listen({ host: '127.0.0.1', port: 0 });
  process.env.TEST_TEMPLATE_DATABASE_URL = templateUrl;
  return () => Promise.all([webServer.close(), dropDatabase(templateUrl)]);
}
