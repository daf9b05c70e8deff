import type { KeyValueStorage } from '@superapp/mobile/platform/services.ts';
import { createWebServices } from '@superapp/mobile/platform/web/create-web-services.ts';
import { registerServiceWorker } from '@superapp/mobile/platform/web/register-service-worker.ts';
import { DEFAULT_API_URL, registerDevApp } from './src/register-dev-app.tsx';
import { SwitchableMap } from './src/switchable-map.tsx';

/** Each tab has its own sign-in and data, so that one person can play every role side by side. */
const tabStorage: KeyValueStorage = {
  getItem: (key) => Promise.resolve(sessionStorage.getItem(key)),
  setItem: async (key, value) => sessionStorage.setItem(key, value),
  removeItem: async (key) => sessionStorage.removeItem(key),
};

// The browser tests set this key, so that one export serves servers on any port.
const apiUrl = sessionStorage.getItem('dev.apiUrl') ?? DEFAULT_API_URL;

registerDevApp({
  ...createWebServices(apiUrl),
  storage: tabStorage,
  secureStorage: tabStorage,
  MapView: SwitchableMap,
  enableOfflineStart: () => registerServiceWorker(0),
});
