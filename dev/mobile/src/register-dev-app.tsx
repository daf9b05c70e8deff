import { DevClient } from '@superapp/dev-server/dev-client.ts';
import type { RouteResponse } from '@superapp/domain/contract/index.ts';
import type { Language } from '@superapp/domain/countries.ts';
import { App } from '@superapp/mobile/app/app.tsx';
import { createI18n } from '@superapp/mobile/i18n/i18n.ts';
import type { AppServices } from '@superapp/mobile/platform/services.ts';
import { sessionAtom } from '@superapp/mobile/state/session.ts';
import { PresentationProvider } from '@superapp/mobile/ui/presentation-provider.tsx';
import { registerRootComponent } from 'expo';
import { createStore, Provider as StoreProvider } from 'jotai';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { DevPanel } from './dev-panel.tsx';
import { latestCodeAtom } from './dev-state.ts';
import { createSimulatedLocation } from './simulated-location.ts';

export const DEFAULT_API_URL = process.env.EXPO_PUBLIC_API_URL || 'http://localhost:3000';

/** Mounts the app below the dev panel, with a simulated GPS. */
export function registerDevApp(platformServices: AppServices): void {
  const store = createStore();
  const client = new DevClient(platformServices.apiUrl);
  const i18n = createI18n(platformServices.deviceLanguage);
  store.sub(sessionAtom, () => store.set(latestCodeAtom, null));
  // For the console and the screen gallery: shows the open screen in another language without saving the choice.
  Object.assign(globalThis, { setAppLanguage: (language: Language) => void i18n.changeLanguage(language) });

  async function showSignInCode(response: Response): Promise<void> {
    const { destination } = (await response.json()) as RouteResponse<'POST /auth/code'>;
    store.set(latestCodeAtom, await client.readSignInCode(destination));
  }

  const services: AppServices = {
    ...platformServices,
    location: createSimulatedLocation(platformServices, store),
    // The system's background updates would report the real position beside the simulated one.
    backgroundLocation: null,
    async fetch(url, init) {
      const response = await platformServices.fetch(url, init);
      if (response.ok && url.endsWith('/auth/code'))
        showSignInCode(response.clone()).catch(platformServices.monitoring.captureError);
      return response;
    },
  };

  registerRootComponent(() => (
    <SafeAreaProvider>
      <StoreProvider store={store}>
        <PresentationProvider i18n={i18n}>
          <DevPanel client={client} />
        </PresentationProvider>
      </StoreProvider>
      <App services={services} store={store} i18n={i18n} />
    </SafeAreaProvider>
  ));
}
