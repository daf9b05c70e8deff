import pg from 'pg';
import type { EventTransport } from './event-bus.ts';

const CHANNEL_NAME = 'server_events';
const RECONNECT_DELAY_MS = 500;
const CONNECTION_TIMEOUT_MS = 10_000;

/** LISTEN/NOTIFY on one dedicated connection, outside the transactions that produce the events. */
export function createPostgresEventTransport(databaseUrl: string): EventTransport {
  let client: pg.Client | undefined;
  let reconnectTimer: NodeJS.Timeout | undefined;
  let isRunning = false;

  return {
    maxPayloadBytes: 7999,
    async start({ onPayload, onReconnected, onError }) {
      async function connectClient(): Promise<void> {
        const newClient = new pg.Client({
          connectionString: databaseUrl,
          keepAlive: true,
          pipeline: true,
          connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
        });
        client = newClient;
        newClient.on('error', onError);
        newClient.on('notification', ({ payload }) => payload && onPayload(payload));
        newClient.once('end', () => {
          if (isRunning)
            reconnectTimer = setTimeout(() => void connectClient().then(onReconnected, onError), RECONNECT_DELAY_MS);
        });
        await newClient.connect();
        await newClient.query(`LISTEN ${CHANNEL_NAME}`);
      }
      await connectClient();
      isRunning = true;
    },
    async sendPayloads(payloads) {
      await client?.query('SELECT pg_notify($1, payload) FROM unnest($2::text[]) AS payload', [CHANNEL_NAME, payloads]);
    },
    async close() {
      isRunning = false;
      clearTimeout(reconnectTimer);
      await client?.end();
    },
  };
}
