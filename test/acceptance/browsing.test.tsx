import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createPlace } from '../support/fixture-values.ts';
import { openCheckout, pressControl, pressSheetButton, SIZE_OPTIONS, typeText } from './support/customer-steps.ts';
import { server } from './support/remote-server.ts';
import { renderApp, resizeWindow } from './support/render-app.tsx';

async function openHome() {
  await renderApp({ user: await server.createCustomer(), address: createPlace(2) });
}

test("check 2: adding another merchant's item asks whether to replace the cart", async () => {
  await server.createMerchant({ name: 'Merchant A', items: [{ name: 'Baleada', price: 3000 }] });
  await server.createMerchant({ name: 'Merchant B', items: [{ name: 'Pupusa', price: 4500 }] });
  await openHome();
  await pressControl('Merchant A');
  await pressControl('Add Baleada');
  await pressControl('Back');
  await pressControl('Merchant B');

  await pressControl('Add Pupusa');
  await screen.findByRole('heading', { name: 'Replace your cart?' });
  await pressControl('Keep my cart');
  await pressControl('Back');
  await screen.findByRole('button', { name: 'View cart · 1, L 30.00' });

  await pressControl('Merchant B');
  await pressControl('Add Pupusa');
  await pressControl('Replace cart');
  await screen.findByRole('button', { name: 'View cart · 1, L 45.00' });
});

test("adding to the cart does not render Home's content", async () => {
  await server.createMerchant({ name: 'Comedor Luz', items: [{ name: 'Baleada', price: 3000 }] });
  await openHome();
  const serviceLabel = await screen.findByText('Errands');
  await pressControl('Comedor Luz');
  await screen.findByRole('button', { name: 'Add Baleada' });
  // Every render creates new props.
  const initialProps = serviceLabel.props;

  await pressControl('Add Baleada');
  await screen.findByRole('button', { name: 'View cart · 1, L 30.00' });
  expect(serviceLabel.props).toBe(initialProps);
});

test("keeps a cart line's sheet open when a rotation removes the cart panel", async () => {
  await server.createMerchant({ name: 'Comedor Alba', items: [{ name: 'Baleada', price: 3000 }] });
  await openHome();
  await pressControl('Comedor Alba');
  await pressControl('Add Baleada');
  resizeWindow(1000);
  const cartLine = await screen.findByHintText('Edit Baleada');
  await waitFor(() => expect(cartLine).toBeEnabled());
  fireEvent.press(cartLine);
  await pressSheetButton(/^More/);

  resizeWindow(700);
  await pressControl(/^Update item/);
  await screen.findByRole('button', { name: 'View cart · 2, L 60.00' });
});

test('enforces option limits and stock, and carries a promotion from Home to Checkout', async () => {
  await server.createPromotion();
  const extras = ['Egg', 'Avocado', 'Cheese'].map((name) => ({ id: name, groupId: 'extras', name, priceDelta: 500 }));
  const configurableItem = {
    name: 'Desayuno',
    optionGroups: [...SIZE_OPTIONS.optionGroups, { id: 'extras', name: 'Extras', minSelections: 0, maxSelections: 2 }],
    options: [...SIZE_OPTIONS.options, ...extras],
  };
  await server.createMerchant({ name: 'Comedor Lila', items: [configurableItem, { name: 'Sopa', inStock: false }] });
  await openHome();
  await pressControl('20% off your order');
  await screen.findByRole('checkbox', { name: 'Open now' });
  await pressControl('Comedor Lila');
  expect(await screen.findByRole('button', { name: 'Sopa' })).toBeDisabled();

  await pressControl('Add Desayuno');
  expect(await screen.findByRole('button', { name: /^Add to cart/ })).toBeDisabled();
  await pressControl('Small', 'radio');
  await pressControl('Large', 'radio');
  await pressControl('Egg', 'checkbox');
  await pressControl('Avocado', 'checkbox');
  expect(screen.getByRole('checkbox', { name: 'Cheese' })).toBeDisabled();
  await pressControl('Add to cart, L 125.00');
  await pressControl(/^View cart/);

  await screen.findByLabelText('Discount: −L 25.00');
});

test('finds a merchant by an item without its accent, and lets a paused one be browsed only', async () => {
  await server.createMerchant({ name: 'La Esquina', paused: true, items: [{ name: 'Plátano frito' }] });
  await server.createMerchant({ name: 'El Patio' });
  await openHome();
  await pressControl('Delivery');
  await pressControl('Open now', 'checkbox');
  await typeText('Search merchants or products', 'platano');
  await screen.findByText('No merchants nearby');

  await pressControl('Open now', 'checkbox');
  await pressControl('Not taking orders right now');
  await screen.findByRole('heading', { name: 'La Esquina' });
  await pressControl('Plátano frito');

  expect(await screen.findByRole('button', { name: /^Add to cart/ })).toBeDisabled();
});

test('with location denied, saves an unnamed point with directions, then renames and deletes it', async () => {
  const customer = await server.createCustomer();
  const listAddresses = async () => (await server.call(customer, 'GET /addresses')).items;
  const device = await renderApp({ user: customer });
  device.isLocationPermitted = false;
  await pressControl('Set your address');
  await screen.findByText(/^Location is off for this app/);
  await typeText('Search a neighbourhood or town', 'xyz');
  expect(screen.queryByRole('button', { name: 'Confirm address' })).toBeNull();
  await pressControl('Choose on the map');
  await screen.findByLabelText('Directions');
  await typeText('Search a neighbourhood or town', 'sanpedro sula');
  await pressControl('San Pedro Sula, Honduras');
  expect(screen.getByTestId('map').props.framedPoints[0].lat).toBeCloseTo(15.5, 1);

  fireEvent(screen.getByTestId('map'), 'centerChange', { lat: 15.3, lng: -84.9 });
  await screen.findByText('15.30000, -84.90000');
  await typeText('Save as (optional)', 'Finca');
  await pressControl('Confirm address');
  await screen.findByText('This is required.');
  await typeText('Directions', 'Portón verde');
  await pressControl('Confirm address');
  await screen.findByText("We don't serve that location yet.");
  expect(await listAddresses()).toMatchObject([{ label: 'Finca', text: '15.30000, -84.90000', note: 'Portón verde' }]);

  await pressControl('Deliver to');
  await pressControl('Edit Finca');
  await typeText('Name', 'Rancho');
  await pressControl('Save changes');
  await pressControl('Edit Rancho');
  await pressControl('Delete address');
  await pressControl('Delete');
  await screen.findByRole('button', { name: 'Confirm address' });
  expect(await listAddresses()).toEqual([]);
});

test("keeps an address's directions while the pin is adjusted, and clears them at another place", async () => {
  await renderApp({ user: await server.createCustomer(), address: createPlace(2, { note: 'Portón verde' }) });
  await pressControl('Deliver to');

  fireEvent(await screen.findByTestId('map'), 'centerChange', createPlace(2.1));
  expect(screen.getByLabelText('Directions')).toHaveDisplayValue('Portón verde');
  fireEvent(screen.getByTestId('map'), 'centerChange', createPlace(3));
  expect(screen.getByLabelText('Directions')).toHaveDisplayValue('');
});

test('clears the cart and the address when the country changes', async () => {
  const { customer } = await openCheckout();
  await screen.findByLabelText('Total: L 120.00');

  await server.call(customer, 'PATCH /me', { body: { country: 'JM' } });

  await screen.findByText('Your cart is empty');
  await pressControl('Back');
  await screen.findByText('Choose an address');
  await screen.findByText('No merchants nearby');
});
