import { buildHttpRequest } from '@superapp/domain/http-request.ts';
import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, vi } from 'vitest';
import { bundleServer, ROOT_DIRECTORY } from '../../../scripts/build-server.ts';
import { TestClock } from '../../doubles/test-clock.ts';
import { startHttpDouble } from '../../support/http-double.ts';
import { setUpServer } from '../../support/set-up-server.ts';
import { startSmtpServer } from '../../support/smtp-server.ts';
import { TEST_CONFIG } from '../../support/test-server.ts';

/** Like the test server's `send`, over HTTP. */
export async function sendHttpRequest({ url }, user, routeKey, input = {}) {
  const { path, ...init } = buildHttpRequest(routeKey, input, user?.token);
  const response = await fetch(url + path, init);
  const body = await response.json();
  return { statusCode: response.status, code: response.ok ? 'ok' : body.code, body };
}

/**
 * Bundles the production server for one test file. Its processes share the database and gateway double of `server`,
 * which runs no workers and serves only for fixtures and assertions.
 */
export async function setUpDeployment() {
  const server = await setUpServer({ clock: new TestClock() });
  const smtpServer = await startSmtpServer();
  const gatewayServer = await startHttpDouble(({ url, body }) =>
    server.gateway[url.slice(1)](JSON.parse(body)).then(
      (result) => [200, result],
      () => [500, {}],
    ),
  );
  // Inside the server's workspace, the bundle resolves the server's dependencies.
  const directory = join(ROOT_DIRECTORY, 'apps/server/dist', randomUUID());
  const bundledPaths = await bundleServer(directory);
  await mkdir(join(directory, 'web'));
  await writeFile(join(directory, 'web/index.html'), '<title>Web app</title>');
  await writeFile(join(directory, 'web/sw.js'), '');

  const environment = {
    DATABASE_URL: server.databaseUrl,
    TOKEN_SECRET: TEST_CONFIG.tokenSecret,
    HASH_SECRET: TEST_CONFIG.hashSecret,
    SMTP_URL: smtpServer.url,
    SMTP_REQUIRE_TLS: 'false',
    EMAIL_FROM: 'no-reply@example.com',
    PAYMENT_GATEWAY_MODULE: join(import.meta.dirname, 'remote-gateway.mjs'),
    REMOTE_GATEWAY_URL: gatewayServer.url,
    PORT: '0',
    MAX_EVENT_LOOP_DELAY_MS: '0',
    ...Object.fromEntries(Object.entries(process.env).filter(([name]) => name.startsWith('PG'))),
  };
  const instances = [];

  function spawnProcess(commandArguments, variables) {
    const child = spawn(process.execPath, ['main.js', ...commandArguments], {
      cwd: directory,
      env: { ...environment, ...variables },
    });
    const instance = { child, output: '', exitCode: once(child, 'close').then(([code]) => code) };
    for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (instance.output += chunk));
    instances.push(instance);
    return instance;
  }

  function stopProcess({ child, exitCode }, signal = 'SIGKILL') {
    child.kill(signal);
    return exitCode;
  }

  const stopAllProcesses = () => Promise.all(instances.map((instance) => stopProcess(instance)));
  afterAll(async () => {
    await stopAllProcesses();
    smtpServer.close();
    gatewayServer.close();
    await rm(directory, { recursive: true });
  });

  return {
    server,
    smtpServer,
    bundledPaths,
    stopProcess,
    stopAllProcesses,
    async startProcess(variables = {}) {
      const instance = spawnProcess([], variables);
      const findUrl = () => {
        if (instance.child.exitCode !== null) throw new Error(`The server exited: ${instance.output}`);
        return /Server listening at ([^"]+)/.exec(instance.output)?.[1];
      };
      return Object.assign(instance, { url: await vi.waitUntil(findUrl, 50_000) });
    },
    async runCommand(commandArguments, variables = {}) {
      const instance = spawnProcess(commandArguments, variables);
      return { exitCode: await instance.exitCode, output: instance.output };
    },
  };
}
