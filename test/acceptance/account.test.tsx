import { screen, waitFor } from '@testing-library/react-native';
import { createPlace } from '../support/fixture-values.ts';
import { openCheckout, pressControl, restartApp, typeText } from './support/customer-steps.ts';
import { server } from './support/remote-server.ts';
import { renderApp } from './support/render-app.tsx';

async function enterSentCode(destination) {
  await screen.findByText(/^We sent a 6-digit code/);
  await typeText('Code', await server.messaging.getLatestCode(destination));
}

async function requestEmailCode(email) {
  await pressControl('Use e-mail instead');
  await typeText('E-mail', email);
  await pressControl('Send code');
}

test('check 1: a new user who signs in by phone and picks Honduras sees no orders and only Honduran merchants', async () => {
  await server.createMerchant({ name: 'Baleadas La Ceiba' });
  // At the same point, so that only its country can exclude it.
  await server.createMerchant({ name: 'Pupusería Olocuilta', country: 'SV' });
  const device = await renderApp();

  await pressControl(/^Country:/);
  await pressControl('Honduras', 'radio');
  await typeText('Phone number', '9999-0000');
  await pressControl('Send code');
  await screen.findByText('We sent a 6-digit code to +504 9999 0000.');
  // A second request within a minute would be refused, so a restart must resume with the code already sent.
  await restartApp(device);
  await pressControl('Send code');
  expect(await screen.findByRole('button', { name: /^New code in/ })).toBeDisabled();
  await enterSentCode('+50499990000');
  await typeText('Name', 'Ana López');
  await pressControl('Honduras', 'radio');
  await pressControl('Continue');

  await screen.findByText('No orders yet');
  await screen.findByText('Baleadas La Ceiba');
  expect(screen.queryByText('Pupusería Olocuilta')).toBeNull();
});

test('keeps the e-mail while the server is unreachable, then signs up a courier applicant', async () => {
  const device = await renderApp();
  device.setOnline(false);
  await requestEmailCode('Carlos@Example.com');
  await screen.findByText("Can't sign in, retry");

  device.setOnline(true);
  await pressControl('Send code');
  await enterSentCode('carlos@example.com');
  await typeText('Name', 'Carlos Mejía');
  await pressControl('Honduras', 'radio');
  await pressControl('Deliver or drive', 'radio');
  await screen.findByRole('radio', { name: 'Deliver or drive', checked: true });
  await pressControl('Continue');
  await typeText('Make and model', 'Yamaha YBR');
  await typeText('Plate', 'bak 2041');
  await pressControl('Send application');

  expect(await screen.findByText(/^Your courier application is under review/)).toBeOnTheScreen();
});

test('changes the phone with a code, and a country change clears the cart and keeps the other wallet', async () => {
  const customer = await server.createCustomer({ walletBalance: 5000 });
  await openCheckout({ customer, address: createPlace(2, { text: 'Colonia Palmira' }) });
  await pressControl('Back');
  await pressControl('Profile', 'tab');

  await pressControl('Phone');
  await typeText('Phone number', '+504 9888 7777');
  await pressControl('Send code');
  await enterSentCode('+50498887777');
  await screen.findByText('Your phone number was changed');
  await pressControl('Country');
  await pressControl('Jamaica', 'radio');
  await pressControl('Change country');
  await screen.findByRole('button', { name: 'Jamaica' });
  expect(await server.call(customer, 'GET /me')).toMatchObject({ phone: '+50498887777', country: 'JM' });

  await pressControl('Wallet', 'tab');
  await screen.findByLabelText('Available balance: J$0.00');
  expect(screen.getByRole('button', { name: 'Wallet in HNL' })).toHaveTextContent(/L 50\.00/);
  await pressControl('Home', 'tab');
  await screen.findByText('Set your address');
  expect(screen.queryByText(/^View cart|Colonia Palmira/)).toBeNull();
});

test('check 12: after a user with orders deletes their account, sign-in fails and their cards are gone', async () => {
  const customer = await server.createCustomer({ walletBalance: 5000 });
  await server.createOrder({ customer, status: 'delivered' });
  await waitFor(async () => expect((await server.call(customer, 'GET /me/deletion-preview')).blockedBy).toBeNull());
  await server.createOrder({ customer, paymentMethod: 'cash' });
  expect(await server.countRows('cards', { userId: customer.id })).toBe(1);
  await renderApp({ user: customer });

  await pressControl('Profile', 'tab');
  await pressControl('Delete account');
  await screen.findByText('1 active order is cancelled');
  expect(screen.getByLabelText('Returns to your cards: L 50.00')).toBeOnTheScreen();
  await pressControl('Delete my account');
  await pressControl('Delete permanently');

  await requestEmailCode(customer.email);
  await enterSentCode(customer.email);
  await screen.findByText(/^This account was deleted/);
  expect(await server.countRows('cards', { userId: customer.id })).toBe(0);
  expect((await server.send(customer, 'GET /cards')).code).toBe('unauthenticated');
});
