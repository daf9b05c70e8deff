import type { ServerMessage } from '@superapp/domain/contract/realtime.ts';
import type { ErrorCode } from '@superapp/domain/errors.ts';
import type { Actor } from '../context.ts';

/** An authenticated socket. */
export interface Subscriber {
  readonly actor: Actor;
  sendMessage(message: ServerMessage): void;
  /** Ends a subscription and tells the client why. */
  revokeChannel(channel: string, code: ErrorCode): void;
  /** Reads the session again. The socket closes if it has ended; otherwise every channel gets a new snapshot. */
  revalidateSession(): void;
}

const NO_SUBSCRIBERS: ReadonlySet<Subscriber> = new Set();

/** This process's sockets by topic. A topic is a channel name, `sessions/{userId}` or `staff/{merchantId}`. */
export class SubscriberIndex {
  private readonly subscribersByTopic = new Map<string, Set<Subscriber>>();

  add(topic: string, subscriber: Subscriber): void {
    this.subscribersByTopic.set(topic, (this.subscribersByTopic.get(topic) ?? new Set()).add(subscriber));
  }

  delete(topic: string, subscriber: Subscriber): void {
    const subscribers = this.subscribersByTopic.get(topic);
    subscribers?.delete(subscriber);
    if (subscribers?.size === 0) this.subscribersByTopic.delete(topic);
  }

  get(topic: string): ReadonlySet<Subscriber> {
    return this.subscribersByTopic.get(topic) ?? NO_SUBSCRIBERS;
  }
}
