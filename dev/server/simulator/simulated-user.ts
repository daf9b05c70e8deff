import type { Order } from '@superapp/domain/contract/order-schemas.ts';
import type { ClientMessage, ServerMessage, UserChannelData } from '@superapp/domain/contract/realtime.ts';
import { isOrderActive } from '@superapp/domain/order-transitions.ts';
import { once } from 'node:events';
import { WebSocket } from 'ws';
import { getDemoUserId } from '../demo/roster.ts';
import { DevClient } from '../dev-client.ts';

const MAX_RETRY_DELAY_TICKS = 60;

export interface SimulatorEnvironment {
  apiUrl: string;
  /** Substitutes for a sign-in. Resolves to the token. */
  createSession(userId: string): Promise<string>;
}

/**
 * A client of the public API and WebSocket that acts once per tick. A tick is one simulated second. It keeps no state
 * that the server lacks: after a restart, a closed socket or a failed request, it reloads its active orders.
 */
export abstract class SimulatedUser {
  readonly email: string;
  protected client: DevClient;
  protected readonly activeOrders = new Map<string, Order>();
  protected tickCount = 0;
  private readonly createSession: SimulatorEnvironment['createSession'];
  private readonly timerStartTicks = new Map<string, number>();
  private socket: WebSocket | undefined;
  private isBusy = false;
  private failureCount = 0;
  private retryTick = 0;

  constructor(email: string, { apiUrl, createSession }: SimulatorEnvironment) {
    this.createSession = createSession;
    this.client = new DevClient(apiUrl);
    this.email = email;
  }

  async runTick(): Promise<void> {
    this.tickCount += 1;
    if (this.isBusy || this.tickCount < this.retryTick) return;
    this.isBusy = true;
    try {
      if (this.socket?.readyState !== WebSocket.OPEN) await this.connect();
      await this.performStep();
      this.failureCount = 0;
    } catch (error) {
      this.disconnect();
      this.retryTick = this.tickCount + Math.min(2 ** this.failureCount, MAX_RETRY_DELAY_TICKS);
      this.failureCount += 1;
      // One failure is normally a lost race with a person. A persistent failure is reported once.
      if (this.failureCount === 2) throw error;
    } finally {
      this.isBusy = false;
    }
  }

  disconnect(): void {
    this.socket?.terminate();
  }

  protected abstract performStep(): Promise<void>;

  protected handleChannelData(data: UserChannelData): void {
    if (data.kind === 'order') this.storeOrder(data.order);
    if (data.kind === 'order_unassigned') this.activeOrders.delete(data.orderId);
  }

  protected async loadState(): Promise<void> {
    this.activeOrders.clear();
    const { items } = await this.client.request('GET /orders', { query: { state: 'active' } });
    items.forEach((order) => this.storeOrder(order));
  }

  protected storeOrder(order: Order): void {
    if (order.version < (this.activeOrders.get(order.id)?.version ?? 0)) return;
    if (isOrderActive(order)) this.activeOrders.set(order.id, order);
    else this.activeOrders.delete(order.id);
  }

  /** Returns the number of ticks since the first call with `timerKey`. */
  protected countElapsedTicks(timerKey: string): number {
    const startTick = this.timerStartTicks.get(timerKey) ?? this.tickCount;
    this.timerStartTicks.set(timerKey, startTick);
    return this.tickCount - startTick;
  }

  private async connect(): Promise<void> {
    const { apiUrl } = this.client;
    const userId = getDemoUserId(this.email);
    const token = await this.createSession(userId);
    this.client = new DevClient(apiUrl, token);

    const socket = new WebSocket(`${apiUrl.replace('http', 'ws')}/ws`);
    this.socket = socket;
    socket.on('error', () => socket.terminate());
    socket.on('message', (text) => {
      const message = JSON.parse(String(text)) as ServerMessage;
      if (message.type === 'event') this.handleChannelData(message.data as UserChannelData);
    });
    const closeController = new AbortController();
    socket.on('close', () => closeController.abort());
    await once(socket, 'open');
    const handshake: ClientMessage[] = [
      { type: 'auth', token },
      { type: 'subscribe', channel: `users/${userId}` },
    ];
    handshake.forEach((message) => socket.send(JSON.stringify(message)));
    // The snapshot confirms the subscription, so no later change is missed.
    await once(socket, 'message', { signal: closeController.signal });
    await this.loadState();
  }
}
