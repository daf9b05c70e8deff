import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { pressControl, typeText } from './support/customer-steps.ts';
import { server } from './support/remote-server.ts';
import { renderApp } from './support/render-app.tsx';

test('guides a new merchant to its first item and to split, overnight hours', async () => {
  const { staff } = await server.createMerchant({ items: [], hours: [] });
  await renderApp({ user: staff });

  await pressControl(/Add your items/);
  await screen.findByText('No items yet');
  fireEvent.press(screen.getAllByRole('button', { name: 'New item' })[0]);
  await typeText('Name', 'Horchata');
  await typeText('Price', '35,5');
  await pressControl('New section');
  await typeText('Section name', 'Bebidas');
  await pressControl('Save');
  await screen.findByRole('radio', { name: 'Bebidas', checked: true });
  await pressControl('Save item');
  await screen.findByText('Item saved');
  expect((await server.call(staff, 'GET /merchant/items')).items).toMatchObject([
    { section: 'Bebidas', name: 'Horchata', price: 3550 },
  ]);

  await pressControl('Orders', 'tab');
  await pressControl(/Set your opening hours/);
  await pressControl(/Friday/, 'switch');
  await pressControl('Add hours');
  await pressControl(/^Closes\s*10:00/);
  await pressControl('2', 'radio');
  await screen.findByRole('radio', { name: '2', checked: true });
  await pressControl('AM', 'radio');
  await pressControl(/^Done, 2:00\sAM/);
  await screen.findByText('Closes next day');
  await pressControl('Copy to…');
  await pressControl('Sunday', 'checkbox');
  await screen.findByRole('checkbox', { name: 'Sunday', checked: false });
  await pressControl('Copy hours');
  await within(screen.getByLabelText('Monday')).findByText('Closes next day');
  await pressControl('Save hours');
  await screen.findByText('Hours saved');
  expect((await server.call(staff, 'GET /merchant')).hours).toEqual(
    [5, 1, 2, 3, 4, 6].flatMap((day) => [
      { day, open: '08:00', close: '17:00' },
      { day, open: '18:00', close: '02:00' },
    ]),
  );
});

test('shows a stock change made offline at once, and sends it when the connection returns', async () => {
  const { staff } = await server.createMerchant();
  const device = await renderApp({ user: staff });
  await pressControl('Catalogue', 'tab');
  await screen.findByText('Baleada sencilla');
  const isInStock = async () => (await server.call(staff, 'GET /merchant/items')).items[0].inStock;

  device.setOnline(false);
  await pressControl('In stock: Baleada sencilla', 'switch');
  await screen.findByText('Sold out');
  expect(await isInStock()).toBe(true);
  device.setOnline(true);
  await waitFor(async () => expect(await isInStock()).toBe(false));
});

test('removes an unavailable line, marks it sold out and tells the customer', async () => {
  const merchant = await server.createMerchant({ items: [{}, { name: 'Horchata', price: 3500 }] });
  const items = merchant.items.map(({ id }) => ({ itemId: id, qty: 2 }));
  const { customer } = await server.createOrder({ merchant, items, status: 'accepted' });
  await renderApp({ user: merchant.staff });

  await pressControl('An item is unavailable');
  await pressControl('2 × Horchata', 'radio');
  await pressControl(/^Remove item, −L\s70\.00$/);
  await waitFor(async () => expect(await server.countRows('items', { id: items[1].itemId, inStock: false })).toBe(1));

  screen.unmount();
  await renderApp({ user: customer });
  await pressControl('Orders', 'tab');
  await pressControl(/Baleadas La Ceiba/);
  await screen.findByText("Sold out and removed: 2 × Horchata. You don't pay for it.");
  await screen.findByText(/^L\s220\.00$/);
});
