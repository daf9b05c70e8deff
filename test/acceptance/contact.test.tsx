import { createBackgroundPositionHandler } from '@superapp/mobile/app/background-positions.ts';
import { act, screen, waitFor } from '@testing-library/react-native';
import { createStore } from 'jotai';
import { createPlace } from '../support/fixture-values.ts';
import { pressControl, pressSheetButton, typeText } from './support/customer-steps.ts';
import { server } from './support/remote-server.ts';
import { renderApp } from './support/render-app.tsx';
import { createTestDevice } from './support/test-device.tsx';

function createScriptedPush({ permission = 'granted', launchData } = {}) {
  const push = {
    promptAnswer: 'granted',
    getPermission: async () => permission,
    requestPermission: async () => void (permission = push.promptAnswer),
    createChannels: async () => undefined,
    getToken: async () => 'ExponentPushToken[device]',
    subscribe({ onTap }) {
      push.tapNotification = (data) => act(() => onTap(data));
      if (launchData) onTap(launchData);
      return () => undefined;
    },
  };
  return push;
}

test('a customer reads a message live, answers offline, and sees the read mark and the courier arrive', async () => {
  const { customer, courier, params } = await server.createOrder({ status: 'picked_up' });
  const device = await renderApp({ user: customer });
  await screen.findByText('Your order is on its way');
  await server.call(courier, 'POST /orders/{orderId}/messages', {
    params,
    body: { courierId: courier.id, text: 'Which gate?' },
  });
  await pressControl(/1 new message/);
  await pressControl('Chat, 1 new message');
  await screen.findByText('Which gate?');
  const listMessages = async () => (await server.call(courier, 'GET /orders/{orderId}/messages', { params })).items;
  await waitFor(async () => expect(await listMessages()).toMatchObject([{ isRead: true }]));

  act(() => device.setOnline(false));
  await typeText('Message', 'The green one');
  await pressControl('Send message');
  await pressControl("I'm coming out");
  await screen.findByLabelText(/^You: I'm coming out.*Waiting to send/);
  act(() => device.setOnline(true));
  await screen.findByLabelText(/^You: I'm coming out.*Sent/);

  const messages = await listMessages();
  expect(messages.map(({ text }) => text)).toEqual(['Which gate?', 'The green one', "I'm coming out"]);
  await server.call(courier, 'POST /orders/{orderId}/messages/mark-read', {
    params,
    body: { messageId: messages[2].id },
  });
  await screen.findByLabelText(/^You: The green one.*Read/);

  expect(screen.queryByText(/is here$/)).toBeNull();
  const order = await server.call(courier, 'POST /orders/{orderId}/arrive', { params, body: {} });
  await screen.findByText(`${order.courier.name} is here`);
});

test('a tap that launches the app opens the ride, whose emergency button dials the local number', async () => {
  const { customer, order } = await server.createOrder({ type: 'ride', status: 'picked_up' });
  const push = createScriptedPush({
    permission: 'denied',
    launchData: { userId: customer.id, audience: 'customer', subject: 'order', orderId: order.id },
  });
  const device = await renderApp({ user: customer, device: createTestDevice({ push }) });
  for (const label of ['Open settings', 'Emergency', 'Call 911']) await pressControl(label);
  expect(device.openedUrls).toEqual(['settings', 'tel:911']);
});

test('a device registers once allowed, and a tap switches to the screens of its audience', async () => {
  const { merchant, order: incomingOrder } = await server.createOrder();
  const user = merchant.staff;
  const { order } = await server.createOrder({
    type: 'errand',
    status: 'picked_up',
    customer: user,
    paymentMethod: 'cash',
  });
  const push = createScriptedPush({ permission: 'undetermined' });
  await renderApp({ user, device: createTestDevice({ push }) });
  await pressControl('Turn on');
  await waitFor(async () => expect(await server.countRows('pushTokens', {})).toBe(1));

  push.tapNotification({ userId: user.id, audience: 'customer', subject: 'chat', orderId: order.id });
  await screen.findByText('No messages yet');
  push.tapNotification({ userId: 'another user', audience: 'merchant', subject: 'order', orderId: incomingOrder.id });
  expect(screen.getByText('No messages yet')).toBeOnTheScreen();
  push.tapNotification({ userId: user.id, audience: 'merchant', subject: 'order', orderId: incomingOrder.id });
  await screen.findByRole('button', { name: /^Accept/ });
});

test('an offline sign-out revokes the session, and so its notifications, after reconnecting', async () => {
  const user = await server.createCustomer();
  const device = await renderApp({ user });
  await pressControl('Profile', 'tab');
  act(() => device.setOnline(false));
  await pressControl('Sign out');
  await screen.findByText(/^You'll need a new code/);
  await pressSheetButton('Sign out');
  await screen.findByRole('button', { name: 'Send code' });
  act(() => device.setOnline(true));
  await waitFor(async () => expect(await server.countRows('sessions', { userId: user.id })).toBe(0));
});

test.each([
  ['the job ends', ({ courier, params }) => server.call(courier, 'POST /orders/{orderId}/release', { params })],
  [
    'the courier goes offline',
    ({ courier }) => server.call(courier, 'PUT /courier/state', { body: { online: false } }),
  ],
  ['the session ends', ({ courier }) => server.call(courier, 'POST /auth/sign-out')],
])('background location reports without any screen, and stops when %s', async (_name, endTracking) => {
  const fixture = await server.createOrder({ status: 'courier_assigned' });
  const { courier } = fixture;
  let isRunning = false;
  const backgroundLocation = {
    startUpdates: async () => void (isRunning = true),
    stopUpdates: async () => void (isRunning = false),
  };
  const device = await renderApp({ user: courier, device: createTestDevice({ backgroundLocation }) });
  await waitFor(() => expect(isRunning).toBe(true));
  screen.unmount();

  const handlePosition = createBackgroundPositionHandler(device.services, createStore());
  async function isPositionStored(minuteCount) {
    const { lat, lng } = createPlace(minuteCount);
    await handlePosition({ lat, lng, heading: 0, timestampMs: Date.now() + minuteCount * 60_000 });
    return (await server.countRows('courierStates', { courierId: courier.id, lat })) === 1;
  }
  device.setOnline(false);
  expect([await isPositionStored(1), isRunning]).toEqual([false, true]);
  device.setOnline(true);
  expect([await isPositionStored(2), isRunning]).toEqual([true, true]);
  await endTracking(fixture);
  expect([await isPositionStored(3), isRunning]).toEqual([false, false]);
});
