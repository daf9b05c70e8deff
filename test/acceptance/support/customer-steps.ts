import { getUserStorageKey } from '@superapp/mobile/state/persistence.ts';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createPlace } from '../../support/fixture-values.ts';
import { server } from './remote-server.ts';
import { renderApp } from './render-app.tsx';
import { createTestDevice } from './test-device.tsx';

export const SIZE_OPTIONS = {
  optionGroups: [{ id: 'size', name: 'Size', minSelections: 1, maxSelections: 1 }],
  options: [
    { id: 'small', groupId: 'size', name: 'Small', priceDelta: 0 },
    { id: 'large', groupId: 'size', name: 'Large', priceDelta: 1500 },
  ],
};

/** Waits until the control exists and is enabled, then presses it. */
export async function pressControl(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

/** A sheet's button can have the same name as the button that opened the sheet. */
export async function pressSheetButton(name) {
  const getButton = () => screen.getAllByRole('button', { name }).at(-1);
  await waitFor(() => expect(getButton()).toBeEnabled());
  fireEvent.press(getButton());
}

/** Presses the button `name`, and checks that the button `nextName`, which it reveals, ignores a second press. */
export async function pressAndExpectGuard(name, nextName) {
  await pressControl(name);
  await waitFor(() => expect(screen.getAllByRole('button', { name: nextName }).at(-1)).toBeDisabled());
}

export async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function listOrders(customer) {
  return (await server.call(customer, 'GET /orders')).items;
}

/** Starts the app with a stored cart that holds the merchant's first item, and opens Checkout. */
export async function openCheckout({ customer, merchant, address = createPlace(2), qty = 1 } = {}) {
  customer ??= await server.createCustomer();
  merchant ??= await server.createMerchant();
  const [{ id: itemId, name, price: unitPrice }] = merchant.items;
  const cart = {
    orderType: 'delivery',
    merchantId: merchant.id,
    merchantName: merchant.name,
    currency: 'HNL',
    lines: [{ itemId, name, unitPrice, qty, options: [] }],
  };
  const device = createTestDevice();
  await device.services.storage.setItem(getUserStorageKey(customer.id, 'cart'), JSON.stringify(cart));
  await renderApp({ user: customer, address, device });
  await pressControl(/^View cart/);
  return { customer, merchant, device };
}

export async function restartApp(device) {
  screen.unmount();
  await renderApp({ device });
}
