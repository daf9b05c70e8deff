import { join } from 'node:path';
import { generateSW } from 'workbox-build';

/** Writes `sw.js` into an exported web app. It caches the app's own files, never a response of the API. */
export async function generateServiceWorker(webDirectory: string): Promise<void> {
  const { warnings } = await generateSW({
    globDirectory: webDirectory,
    // The QR decoder (wasm) is omitted, because paying needs a connection.
    globPatterns: ['**/*.{html,js,css,ttf,woff2,png,webp,wav,ico}'],
    // The default ignores node_modules, under which Expo exports the assets of packages.
    globIgnores: [],
    dontCacheBustURLsMatching: /^(_expo|assets)\//,
    maximumFileSizeToCacheInBytes: 16 * 1024 * 1024,
    swDest: join(webDirectory, 'sw.js'),
    navigateFallback: 'index.html',
    // Without `skipWaiting`, an open tab keeps the chunks of its own version until it is closed.
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
  });
  if (warnings.length > 0) throw new Error(`Generating the service worker failed: ${warnings.join('; ')}`);
}
