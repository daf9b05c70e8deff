import { defineConfig } from '@playwright/test';
import { LAUNCH_OPTIONS } from './support/chromium.ts';

const isGalleryRun = Boolean(process.env.GALLERY_DIRECTORY);

export default defineConfig({
  testMatch: '*.spec.ts',
  globalSetup: './support/global-setup.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  reporter: 'list',
  grepInvert: isGalleryRun ? undefined : /@gallery/,
  timeout: isGalleryRun ? 900_000 : 180_000,
  expect: { timeout: 30_000 },
  use: {
    launchOptions: LAUNCH_OPTIONS,
    // Requests that a service worker answers bypass `route`. Only the offline tests allow it.
    serviceWorkers: 'block',
    locale: 'en-US',
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
