import websocket from '@fastify/websocket';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../context.ts';
import { relayEvent } from './relay-event.ts';
import { SocketConnection } from './socket-connection.ts';
import { SubscriberIndex } from './subscriber-index.ts';

const SERVICE_RESTART_CLOSE_CODE = 1012;

/** Serves `/ws`. A socket authenticates with its first message and never by cookie, so any origin may open one. */
export async function registerRealtime(app: FastifyInstance, context: ServerContext): Promise<void> {
  const index = new SubscriberIndex();
  await app.register(websocket, {
    options: { maxPayload: context.config.maxSocketMessageBytes },
    // A protocol violation is the client's fault, and `ws` has already closed the socket with the matching code.
    errorHandler: (error, _socket, request) => request.log.info({ err: error }, 'Socket failed'),
    // Waiting for an unreachable client to answer a close frame would stall the shutdown.
    preClose: async () => app.websocketServer.clients.forEach((socket) => socket.terminate()),
  });
  app.get('/ws', { websocket: true, schema: { hide: true } }, (socket) =>
    new SocketConnection(context, index, socket).start(),
  );

  context.eventBus.subscribe((event) => {
    if (event.type === 'events_lost') {
      // Clients respond by reconnecting and refetching.
      app.websocketServer.clients.forEach((socket) => socket.close(SERVICE_RESTART_CLOSE_CODE));
    } else {
      relayEvent(context, index, event).catch((error: unknown) =>
        context.logger.warn({ err: error }, `Relaying an event of type=${event.type} failed`),
      );
    }
  });
}
