import { once } from 'node:events';
import { onTestFinished, vi } from 'vitest';
import WebSocket from 'ws';

const WAIT_OPTIONS = { timeout: 15_000, interval: 10 };

/** Opens `/ws`, authenticates as `user` if given, and subscribes to `channels`. It closes when the test ends. */
export async function openSocket({ url }, user, ...channels) {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/ws`);
  const messages = [];
  const closeCode = once(socket, 'close').then(([code]) => code);
  socket.on('message', (data) => messages.push(JSON.parse(String(data))));
  onTestFinished(() => socket.terminate());
  await once(socket, 'open');

  const sendMessage = (message) => socket.send(JSON.stringify(message));
  const waitForMessage = (predicate) => vi.waitUntil(() => messages.find(predicate), WAIT_OPTIONS);
  if (user) sendMessage({ type: 'auth', token: user.token });
  for (const channel of channels) sendMessage({ type: 'subscribe', channel });
  const firstReplies = await Promise.all(
    channels.map((channel) => waitForMessage((message) => message.channel === channel)),
  );

  return {
    socket,
    messages,
    /** The snapshot or error of each channel. */
    firstReplies,
    closeCode,
    sendMessage,
    waitForMessage,
    waitForData: async (predicate) => (await waitForMessage(({ data }) => data && predicate(data))).data,
  };
}
