/** Hosts one test server at a time, with running workers and a running clock, and lets Jest call its members. */
import Fastify from 'fastify';
import { TestClock } from '../../doubles/test-clock.ts';
import createTemplateDatabase from '../../support/template-database.ts';
import { createTestServer } from '../../support/test-server.ts';

const dropTemplateDatabase = await createTemplateDatabase();

const server = {
  async start() {
    Object.assign(server, await createTestServer({ clock: new TestClock() }));
    server.startWorkers();
    return server.url;
  },
  async stop() {
    // A connection that is not idle when the server starts closing would stay open until its keep-alive timeout.
    const timer = setInterval(() => server.app.server.closeAllConnections(), 100);
    await server.close().finally(() => clearInterval(timer));
  },
};

const reviveBuffer = (_key, value) => (value?.type === 'Buffer' ? Buffer.from(value.data) : value);

const controlApp = Fastify({ forceCloseConnections: true });
controlApp.post('/', async ({ body: { path, args } }) => {
  const owner = path.slice(0, -1).reduce((object, name) => object[name], server);
  return { result: await owner[path.at(-1)](...JSON.parse(JSON.stringify(args), reviveBuffer)) };
});

process.once('disconnect', () => Promise.all([controlApp.close(), dropTemplateDatabase()]));
process.send({ controlUrl: await controlApp.listen({ host: '127.0.0.1', port: 0 }) });
