import { mkdir } from 'node:fs/promises';
import sharp from 'sharp';
import { expectAccessible } from './accessibility.ts';

/** If set, each checked screen is also checked and captured in every variant. */
export const GALLERY_DIRECTORY = process.env.GALLERY_DIRECTORY;
const SCREEN_NAME_PATTERN = new RegExp(process.env.GALLERY_FILTER ?? '');

const HEIGHT = 740;
const GAP = 12;
const VARIANTS = [
  { width: 360, colorScheme: 'light', language: 'es', left: 0, top: 0 },
  { width: 360, colorScheme: 'dark', language: 'en', left: 0, top: HEIGHT + GAP },
  { width: 1280, colorScheme: 'dark', language: 'es', left: 360 + GAP, top: 0 },
  { width: 1280, colorScheme: 'light', language: 'en', left: 360 + GAP, top: HEIGHT + GAP },
];
const CANVAS = { width: 360 + GAP + 1280, height: 2 * HEIGHT + GAP, channels: 3, background: 'grey' };
const LAYOUT_DELAY_MS = 500;

/** What answers the API's requests in each state, and how long the app takes to show that state. */
const REQUEST_STATES = {
  loading: { handleRoute: () => undefined, delayMs: 1000 },
  error: {
    handleRoute: (route) => route.fulfill({ status: 500, json: { code: 'internal_error', message: 'Scripted' } }),
    delayMs: 4000,
  },
};

async function applyVariant(page, { width, height = HEIGHT, colorScheme, language }) {
  await page.setViewportSize({ width, height });
  await page.emulateMedia({ colorScheme });
  await page.evaluate((code) => window.setAppLanguage(code), language);
  await page.waitForTimeout(LAYOUT_DELAY_MS);
}

async function captureVariants(page, imageName) {
  const images = [];
  for (const { left, top, ...variant } of VARIANTS) {
    await applyVariant(page, variant);
    images.push({ input: await page.screenshot(), left, top });
    await expectAccessible(page, `${imageName} ${JSON.stringify(variant)}`);
  }
  await sharp({ create: CANVAS })
    .composite(images)
    .toFile(`${GALLERY_DIRECTORY}/${imageName.replaceAll(/[/:]/g, '.')}.png`);
}

/** Opens the page's URL in another context, with its stored state but without its cached responses. */
async function captureRequestState(page, screenName, stateName) {
  const { handleRoute, delayMs } = REQUEST_STATES[stateName];
  const storageItems = await page.evaluate(() =>
    Object.fromEntries(Object.entries(sessionStorage).filter(([key]) => !key.endsWith('.queryCache'))),
  );
  const statePage = await page.context().browser().newPage();
  await statePage.addInitScript((items) => Object.assign(sessionStorage, items), storageItems);
  // A failing health check would put the app in its offline state.
  await statePage.route(
    (url) => url.origin === storageItems['dev.apiUrl'] && !url.pathname.startsWith('/health'),
    handleRoute,
  );
  await statePage.routeWebSocket(/./, () => undefined);
  await statePage.goto(page.url());
  await statePage.getByRole('main').first().waitFor();
  await statePage.waitForTimeout(delayMs);
  await captureVariants(statePage, `${screenName}:${stateName}`);
  await statePage.close();
}

/** Writes one image of the current state. A name without a state suffix also gets its loading and error states. */
export async function captureGalleryImages(page, screenName) {
  if (!SCREEN_NAME_PATTERN.test(screenName)) return;
  await mkdir(GALLERY_DIRECTORY, { recursive: true });
  const originalVariant = await page.evaluate(() => ({
    width: innerWidth,
    height: innerHeight,
    colorScheme: matchMedia('(prefers-color-scheme: dark)').matches ? 'dark' : 'light',
    language: document.documentElement.lang,
  }));
  await captureVariants(page, screenName);
  await applyVariant(page, originalVariant);
  if (screenName.endsWith('-screen'))
    await Promise.all(Object.keys(REQUEST_STATES).map((stateName) => captureRequestState(page, screenName, stateName)));
}
