import { screen, waitFor } from '@testing-library/react-native';
import { server } from './support/remote-server.ts';
import { renderApp } from './support/render-app.tsx';

test('returns to sign-in and erases device data when the session is revoked elsewhere', async () => {
  const { merchant, order } = await server.createOrder();
  const { services, capturedErrors } = await renderApp({ user: merchant.staff });
  await screen.findByText(`#${order.number}`);
  await waitFor(() => expect([...services.storage.valuesByKey.values()].join()).toContain(order.id));

  await server.call(merchant.staff, 'POST /auth/sign-out');

  await screen.findByRole('button', { name: 'Send code' });
  expect([...services.storage.valuesByKey.keys()].filter((key) => key.includes(merchant.staff.id))).toEqual([]);
  expect(services.secureStorage.valuesByKey.size).toBe(0);
  expect(capturedErrors).toEqual([]);
});
