/** A test server with running workers and a running clock. A second port lets the Jest process call its members. */
import Fastify from 'fastify';
import { TestClock } from '../../doubles/test-clock.ts';
import { createTestServer } from '../../support/test-server.ts';

const server = await createTestServer({ clock: new TestClock() });
server.startWorkers();

const reviveBuffer = (_key, value) => (value?.type === 'Buffer' ? Buffer.from(value.data) : value);

const controlApp = Fastify({ forceCloseConnections: true });
controlApp.post('/', async ({ body: { path, args } }) => {
  const owner = path.slice(0, -1).reduce((object, name) => object[name], server);
  return { result: await owner[path.at(-1)](...JSON.parse(JSON.stringify(args), reviveBuffer)) };
});

process.once('disconnect', async () => {
  await controlApp.close();
  // A connection that is not idle when the server starts closing would stay open until its keep-alive timeout.
  setInterval(() => server.app.server.closeAllConnections(), 100).unref();
  await server.close();
});
process.send({
  apiUrl: server.url,
  controlUrl: await controlApp.listen({ host: '127.0.0.1', port: 0 }),
});
