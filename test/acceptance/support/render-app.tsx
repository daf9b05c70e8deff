import { App } from '@superapp/mobile/app/app.tsx';
// Compiles the deferred screens before any test's timeout starts.
import '@superapp/mobile/navigation/deferred-components.ts';
import { getUserStorageKey, SESSION_STORAGE_KEY } from '@superapp/mobile/state/persistence.ts';
import { act, render } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { server } from './remote-server.ts';
import { createTestDevice } from './test-device.tsx';

const PHONE_WINDOW = Dimensions.get('window');

/**
 * Starts the app on `device`. With `user`, a fixture that has a token, it starts signed in, optionally with a selected
 * `address`. To restart the app, call `screen.unmount()` and then `renderApp({ device })`.
 */
export async function renderApp({ user, address, device = createTestDevice() } = {}) {
  const { services } = device;
  if (user) {
    const session = { token: user.token, user: await server.call(user, 'GET /me'), isCustomerMode: false };
    await services.secureStorage.setItem(SESSION_STORAGE_KEY, JSON.stringify(session));
  }
  if (address) await services.storage.setItem(getUserStorageKey(user.id, 'selectedAddress'), JSON.stringify(address));
  Dimensions.set({ window: PHONE_WINDOW });
  render(<App services={services} />);
  return device;
}

/** Lasts until the next `renderApp`. */
export function resizeWindow(width) {
  act(() => Dimensions.set({ window: { ...PHONE_WINDOW, width } }));
}
