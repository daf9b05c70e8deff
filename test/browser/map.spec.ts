import { expect } from '@playwright/test';
import { expectText, pressButton } from './support/actions.ts';
import { test } from './support/fixtures.ts';

const OFFLINE_MAP_CAPTION = /^Basic map/;
/** A neighbourhood other than that of the saved address. */
const MOVED_PIN_TEXT = /^(?!.*Cross Roads)[\w /]+, Kingston$/;

/** Signs in through the dev panel. The pin starts on Cross Roads, among many other named neighbourhoods. */
async function openAddressPicker(page) {
  await pressButton(page, 'Dev panel');
  await page.getByRole('radio', { name: 'JM' }).click();
  await pressButton(page, 'Customer');
  await pressButton(page, /Deliver to/);
  await expectText(page, OFFLINE_MAP_CAPTION);
  await expect(page.getByText(MOVED_PIN_TEXT)).toHaveCount(0);
  return page.getByRole('region', { name: /map/i });
}

test.describe('with a street map', () => {
  test.use({ expectedConsoleError: /503.*\/tiles\// });

  test('a failing tile server brings back the offline map, on which panning moves the pin', async ({ openPage }) => {
    const page = await openPage(undefined, { hasWebGl: true });
    await page.route('/map-style.json', (route) =>
      route.fulfill({
        json: {
          version: 8,
          sources: { streets: { type: 'raster', tiles: ['/tiles/{z}/{x}/{y}.png'], attribution: 'Test streets' } },
          layers: [{ id: 'streets', type: 'raster', source: 'streets' }],
        },
      }),
    );
    let failTileRequests;
    const tileFailure = new Promise((resolve) => (failTileRequests = resolve));
    await page.route('/tiles/**', (route) => tileFailure.then(() => route.fulfill({ status: 503 })));
    const map = await openAddressPicker(page);

    await pressButton(page, 'Dev panel');
    await page.getByRole('checkbox', { name: /^Street map/ }).check();
    await pressButton(page, 'Dev panel');
    await expect(page.getByText('Test streets')).toBeAttached();
    await expect(page.getByText(OFFLINE_MAP_CAPTION)).toBeHidden();
    failTileRequests();
    await expectText(page, OFFLINE_MAP_CAPTION);

    await map.press('ArrowUp');
    await expectText(page, MOVED_PIN_TEXT);
  });
});

test('without WebGL, a press on the map moves the pin', async ({ openPage }) => {
  const page = await openPage();
  const map = await openAddressPicker(page);
  await expect(page.locator('canvas')).toHaveCount(0);

  const { width } = await map.boundingBox();
  // One press moves the pin by less than the neighbourhood's radius.
  await expect(async () => {
    await map.click({ position: { x: width / 2, y: 90 } });
    await expect(page.getByText(MOVED_PIN_TEXT)).toBeVisible({ timeout: 100 });
  }).toPass({ intervals: [0], timeout: 30_000 });
});
