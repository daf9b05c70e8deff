import Fastify, { type FastifyInstance } from 'fastify';
import { sql, type RawBuilder } from 'kysely';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { Database } from '../db/database.ts';

/** Each query returns one `label` and `value` per series. The values are the same on every process. */
const DATABASE_GAUGES: {
  name: string;
  help: string;
  labelName: string;
  query: RawBuilder<{ label: string; value: number }>;
}[] = [
  {
    name: 'superapp_active_orders',
    help: 'Orders that have not ended',
    labelName: 'status',
    query: sql`SELECT status AS label, count(*) AS value FROM orders WHERE ended_at IS NULL GROUP BY status`,
  },
  {
    name: 'superapp_oldest_job_age_seconds',
    help: 'Age of the oldest job that has not succeeded',
    labelName: 'job_name',
    query: sql`SELECT name AS label, extract(epoch FROM now() - min(created_on)) AS value FROM pgboss.job GROUP BY name`,
  },
];

/** Measures `app` and serves Prometheus metrics on a separate listener, which a deployment keeps private. */
export async function serveMetrics(
  app: FastifyInstance,
  db: Database,
  address: { host: string; port: number },
): Promise<void> {
  const registry = new Registry();
  const registers = [registry];
  collectDefaultMetrics({ register: registry });

  const requestDurations = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Time to respond',
    labelNames: ['method', 'route', 'status'],
    registers,
  });
  app.addHook('onResponse', ({ method, routeOptions }, { statusCode, elapsedTime }, done) => {
    requestDurations.observe(
      { method, route: routeOptions.url ?? 'unmatched', status: statusCode },
      elapsedTime / 1000,
    );
    done();
  });
  new Gauge({
    name: 'superapp_open_sockets',
    help: 'WebSocket connections of this process',
    registers,
    collect() {
      this.set(app.websocketServer.clients.size);
    },
  });
  for (const { name, help, labelName, query } of DATABASE_GAUGES) {
    new Gauge({
      name,
      help,
      labelNames: [labelName],
      registers,
      async collect() {
        // While the database is unreachable, these series are absent and the process's own metrics still serve.
        const { rows } = await query.execute(db).catch(() => ({ rows: [] }));
        this.reset();
        for (const { label, value } of rows) this.labels(label).set(value);
      },
    });
  }

  const metricsApp = Fastify();
  metricsApp.get('/metrics', async (_request, reply) =>
    reply.type(registry.contentType).send(await registry.metrics()),
  );
  app.addHook('onClose', () => metricsApp.close());
  app.log.info(`Metrics listening at ${await metricsApp.listen(address)}`);
}
