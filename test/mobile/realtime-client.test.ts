import { UNAUTHENTICATED_CLOSE_CODE } from '@superapp/domain/protocol.ts';
import { sendPosition } from '@superapp/mobile/api/position-reports.ts';
import { RealtimeClient } from '@superapp/mobile/api/realtime-client.ts';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

beforeEach(() => {
  vi.useFakeTimers();
  vi.spyOn(Math, 'random').mockReturnValue(1);
});
afterEach(() => void vi.useRealTimers().restoreAllMocks());

function connectClient() {
  const sockets = [];
  function createWebSocket() {
    const socket = {
      createdAtMs: Date.now(),
      sentMessages: [],
      send: (text) => socket.sentMessages.push(JSON.parse(text)),
      close: vi.fn(),
      receivePong: () => socket.onmessage({ data: '{"type":"pong"}' }),
      acceptConnection() {
        socket.onopen();
        socket.receivePong();
      },
    };
    sockets.push(socket);
    return socket;
  }
  const callbacks = { onUnauthenticated: vi.fn(), onReconnected: vi.fn() };
  const client = new RealtimeClient({
    services: { apiUrl: 'http://server', createWebSocket },
    token: 'token',
    ...callbacks,
  });
  client.subscribe('orders', 'first', () => undefined);
  client.connect();
  sockets[0].acceptConnection();
  return { client, sockets, ...callbacks };
}

test('replaces a socket that stops answering pings, then resubscribes and asks for a refetch', () => {
  const { client, sockets, onReconnected } = connectClient();
  vi.advanceTimersByTime(15_000);
  expect(sockets[0].sentMessages.at(-1)).toEqual({ type: 'ping' });
  sockets[0].receivePong();
  vi.advanceTimersByTime(29_999);
  expect(client.getStatus()).toBe('connected');

  vi.advanceTimersByTime(501);
  expect(client.getStatus()).toBe('disconnected');
  expect(sockets[0].close).toHaveBeenCalledOnce();
  sockets[1].acceptConnection();
  expect(sockets[1].sentMessages).toEqual([
    { type: 'auth', token: 'token' },
    { type: 'subscribe', channel: 'orders/first' },
  ]);
  expect(onReconnected).toHaveBeenCalledOnce();
});

test('doubles the reconnection delay up to 15 seconds, with jitter, and resets it after a success', () => {
  const { sockets } = connectClient();
  function measureReconnectionDelayMs() {
    const closedAtMs = Date.now();
    sockets.at(-1).onclose({ code: 1006 });
    vi.advanceTimersToNextTimer();
    return sockets.at(-1).createdAtMs - closedAtMs;
  }
  expect(Array.from({ length: 7 }, measureReconnectionDelayMs)).toEqual([500, 1000, 2000, 4000, 8000, 15_000, 15_000]);
  sockets.at(-1).acceptConnection();
  Math.random.mockReturnValue(0);
  expect(measureReconnectionDelayMs()).toBe(250);
});

test('does not reconnect a revoked session', () => {
  const { sockets, onUnauthenticated } = connectClient();
  sockets[0].onclose({ code: UNAUTHENTICATED_CLOSE_CODE });
  vi.advanceTimersByTime(120_000);
  expect(onUnauthenticated).toHaveBeenCalledOnce();
  expect(sockets).toHaveLength(1);
});

test('sends a position over HTTP once the socket has been silent while timers were suspended', async () => {
  const { client, sockets } = connectClient();
  const apiClient = { getServerTimeMs: () => Date.now(), request: vi.fn().mockResolvedValue({}) };
  const reportLatitude = (lat) =>
    sendPosition({ apiClient, realtimeClient: client }, { lat, lng: -87, heading: 0, timestampMs: Date.now() });

  await reportLatitude(14);
  vi.setSystemTime(Date.now() + 30_000);
  await reportLatitude(15);
  expect(sockets[0].sentMessages.at(-1)).toMatchObject({ type: 'position', lat: 14 });
  expect(apiClient.request.mock.calls).toEqual([
    ['PUT /courier/state', { body: { lat: 15, lng: -87, heading: 0, recordedAt: new Date().toISOString() } }],
  ]);
});
