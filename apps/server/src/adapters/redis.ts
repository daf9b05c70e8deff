import type { Redis } from 'ioredis';
import type { EventTransport } from './event-bus.ts';

const CHANNEL_NAME = 'superapp:events';
const COMMAND_TIMEOUT_MS = 1000;

/** While Redis is unreachable, commands fail at once instead of queueing, so that requests are not delayed. */
export async function connectRedis(redisUrl: string, onError: (error: unknown) => void): Promise<Redis> {
  const { Redis: RedisClient } = await import('ioredis');
  const client = new RedisClient(redisUrl, {
    lazyConnect: true,
    enableOfflineQueue: false,
    maxRetriesPerRequest: 0,
    commandTimeout: COMMAND_TIMEOUT_MS,
  });
  await client.on('error', onError).connect();
  return client;
}

/** Takes ownership of `publisher` and disconnects it on close. */
export function createRedisEventTransport(publisher: Redis): EventTransport {
  const subscriber = publisher.duplicate({ autoResubscribe: false });
  return {
    maxPayloadBytes: 262_144,
    async start({ onPayload, onReconnected, onError }) {
      subscriber.on('error', onError).on('message', (_channel: string, payload: string) => onPayload(payload));
      await subscriber.connect();
      await subscriber.subscribe(CHANNEL_NAME);
      subscriber.on('ready', () => void subscriber.subscribe(CHANNEL_NAME).then(onReconnected, onError));
    },
    async sendPayloads(payloads) {
      await Promise.all(payloads.map((payload) => publisher.publish(CHANNEL_NAME, payload)));
    },
    async close() {
      subscriber.disconnect();
      publisher.disconnect();
    },
  };
}
