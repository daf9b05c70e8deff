import { POSITION_FIELDS } from '@superapp/domain/contract/couriers.ts';
import type { ClientMessage, ServerMessage } from '@superapp/domain/contract/realtime.ts';
import { DomainError, type ErrorCode } from '@superapp/domain/errors.ts';
import { UNAUTHENTICATED_CLOSE_CODE } from '@superapp/domain/protocol.ts';
import { MINUTE_MS } from '@superapp/domain/timeouts.ts';
import Type from 'typebox';
import { Compile } from 'typebox/compile';
import type { WebSocket } from 'ws';
import type { Actor, ServerContext } from '../context.ts';
import { authenticateToken } from '../modules/auth/sessions.ts';
import { updateCourierState } from '../modules/couriers/courier-state.ts';
import { loadChannelSnapshot } from './channel-snapshots.ts';
import type { Subscriber, SubscriberIndex } from './subscriber-index.ts';

const AUTHENTICATION_TIMEOUT_MS = 15_000;
const CLOSE_CODES = { policyViolation: 1008, internalError: 1011 };

const CLIENT_MESSAGE_VALIDATOR = Compile(
  Type.Union([
    Type.Object({ type: Type.Literal('auth'), token: Type.String() }),
    Type.Object({ type: Type.Enum(['subscribe', 'unsubscribe']), channel: Type.String({ maxLength: 100 }) }),
    Type.Object({ type: Type.Literal('ping') }),
    Type.Object({ type: Type.Literal('position'), ...POSITION_FIELDS }, { additionalProperties: false }),
  ]),
);

function parseClientMessage(text: string): ClientMessage | undefined {
  try {
    const message: unknown = JSON.parse(text);
    return CLIENT_MESSAGE_VALIDATOR.Check(message) ? message : undefined;
  } catch {
    return undefined;
  }
}

/** The protocol of one socket. Messages are handled in order, so a client can subscribe without awaiting `auth`. */
export class SocketConnection implements Subscriber {
  private readonly context: ServerContext;
  private readonly index: SubscriberIndex;
  private readonly socket: WebSocket;
  private readonly channels = new Set<string>();
  private identityTopics: string[] = [];
  private token: string | undefined;
  private authenticatedActor: Actor | undefined;
  private lastTask = Promise.resolve();
  private messageCount = 0;
  private isResponsive = true;

  constructor(context: ServerContext, index: SubscriberIndex, socket: WebSocket) {
    this.context = context;
    this.index = index;
    this.socket = socket;
  }

  get actor(): Actor {
    if (!this.authenticatedActor) throw new DomainError('unauthenticated', 'The socket has not authenticated');
    return this.authenticatedActor;
  }

  private get isOpen(): boolean {
    return this.socket.readyState === this.socket.OPEN;
  }

  start(): void {
    const { socket } = this;
    const authenticationTimer = setTimeout(() => {
      if (!this.token) socket.close(CLOSE_CODES.policyViolation, 'authentication timeout');
    }, AUTHENTICATION_TIMEOUT_MS);
    const livenessTimer = setInterval(() => this.checkLiveness(), MINUTE_MS);

    socket.on('message', (data) => this.receiveMessage(String(data)));
    socket.on('pong', () => (this.isResponsive = true));
    socket.on('close', () => {
      clearTimeout(authenticationTimer);
      clearInterval(livenessTimer);
      // A task in progress can still add a topic, so the topics are removed after it.
      void this.lastTask.then(() =>
        [...this.channels, ...this.identityTopics].forEach((topic) => this.index.delete(topic, this)),
      );
    });
  }

  sendMessage(message: ServerMessage): void {
    if (this.socket.bufferedAmount > this.context.config.maxSocketBufferBytes) this.socket.terminate();
    else if (this.isOpen) this.socket.send(JSON.stringify(message));
  }

  revokeChannel(channel: string, code: ErrorCode): void {
    this.removeChannel(channel);
    this.sendMessage({ type: 'error', channel, code });
  }

  revalidateSession(): void {
    this.enqueueTask(null, async () => {
      await this.authenticate();
      for (const channel of this.channels) await this.sendSnapshot(channel);
    });
  }

  /** Also rereads the session, which covers its expiry and a lost revocation event. */
  private checkLiveness(): void {
    if (!this.isResponsive) return this.socket.terminate();
    this.isResponsive = false;
    this.messageCount = 0;
    this.socket.ping();
    this.enqueueTask(null, () => this.authenticate());
  }

  private receiveMessage(text: string): void {
    this.isResponsive = true;
    this.messageCount += 1;
    if (this.messageCount > this.context.config.rateLimitPerMinute) {
      this.sendMessage({ type: 'error', channel: null, code: 'rate_limited' });
      return this.socket.close(CLOSE_CODES.policyViolation, 'message rate exceeded');
    }
    const message = parseClientMessage(text);
    if (!message) return this.sendMessage({ type: 'error', channel: null, code: 'invalid_input' });
    this.enqueueTask('channel' in message ? message.channel : null, () => this.handleMessage(message));
  }

  private enqueueTask(channel: string | null, task: () => Promise<void>): void {
    this.lastTask = this.lastTask
      .then(() => (this.isOpen ? task() : undefined))
      .catch((error: unknown) => {
        if (error instanceof DomainError && error.code === 'unauthenticated') {
          this.sendMessage({ type: 'error', channel, code: error.code });
          return this.socket.close(UNAUTHENTICATED_CLOSE_CODE);
        }
        this.context.logger.error({ err: error }, 'Unhandled error in socket task');
        this.socket.close(CLOSE_CODES.internalError);
      });
  }

  private async handleMessage(message: ClientMessage): Promise<void> {
    switch (message.type) {
      case 'ping':
        return this.sendMessage({ type: 'pong' });
      case 'position':
        if (this.actor.role !== 'courier') return this.sendMessage({ type: 'error', channel: null, code: 'forbidden' });
        return void (await updateCourierState(this.context, this.actor, message));
      case 'auth':
        if (this.token !== undefined) return this.sendMessage({ type: 'error', channel: null, code: 'invalid_input' });
        this.token = message.token;
        return this.authenticate();
      case 'unsubscribe':
        return this.removeChannel(message.channel);
      case 'subscribe': {
        const { channel } = message;
        await this.authenticate();
        this.channels.add(channel);
        if (this.channels.size > this.context.config.maxSubscriptionsPerSocket)
          return this.revokeChannel(channel, 'limit_reached');
        // Subscribing before the snapshot loses no update. It leaks nothing, because every update is authorised again.
        this.index.add(channel, this);
        return this.sendSnapshot(channel);
      }
    }
  }

  private async authenticate(): Promise<void> {
    const actor = await authenticateToken(this.context, this.token);
    this.authenticatedActor = actor;
    this.identityTopics.forEach((topic) => this.index.delete(topic, this));
    this.identityTopics = [`sessions/${actor.userId}`, ...(actor.merchantId ? [`staff/${actor.merchantId}`] : [])];
    this.identityTopics.forEach((topic) => this.index.add(topic, this));
  }

  private async sendSnapshot(channel: string): Promise<void> {
    try {
      this.sendMessage({
        type: 'event',
        channel,
        data: await loadChannelSnapshot(this.context.db, this.actor, channel),
      });
    } catch (error) {
      if (!(error instanceof DomainError)) throw error;
      this.revokeChannel(channel, error.code);
    }
  }

  private removeChannel(channel: string): void {
    this.channels.delete(channel);
    if (!this.identityTopics.includes(channel)) this.index.delete(channel, this);
  }
}
