import type { User } from '@superapp/domain/contract/accounts.ts';
import { focusManager, onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import type { i18n as I18n } from 'i18next';
import { createStore, Provider as StoreProvider, useAtomValue, useStore } from 'jotai';
import { useEffect, useEffectEvent, useLayoutEffect, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { ConnectionContext } from '../api/connection.ts';
import { useQueuedWrites } from '../api/queued-mutations.ts';
import { createI18n, useLanguage } from '../i18n/i18n.ts';
import { LaunchUrlProvider } from '../navigation/launch-url.tsx';
import { RootNavigator } from '../navigation/root-navigator.tsx';
import { ServicesContext, useServices, type AppServices } from '../platform/services.ts';
import type { Store } from '../state/persistence.ts';
import { sessionAtom, UserContext } from '../state/session.ts';
import { ConnectionBanner } from '../ui/connection-banner.tsx';
import { DialogProvider } from '../ui/dialog.tsx';
import { PresentationProvider } from '../ui/presentation-provider.tsx';
import { ScreenBoundary } from '../ui/screen-boundary.tsx';
import { LoadingState } from '../ui/states.tsx';
import { useColors } from '../ui/theme.ts';
import { ToastProvider } from '../ui/toast.tsx';
import { useSessionScope } from './use-session-scope.ts';

const ZERO_METRICS = { frame: { x: 0, y: 0, width: 0, height: 0 }, insets: { top: 0, right: 0, bottom: 0, left: 0 } };
/** In landscape, the camera cutout and Android's navigation bar are at the sides. Screens handle the other edges. */
const SIDE_EDGES = ['left', 'right'] as const;

/** Provides the user with their queued profile edits applied, and follows their language. */
function UserProvider({ storedUser, children }: { storedUser: User | null; children: ReactNode }): ReactNode {
  const { i18n } = useTranslation();
  const edits = useQueuedWrites().flatMap((write) =>
    write.routeKey === 'PATCH /me' && !write.refusal ? [write.input.body] : [],
  );
  const { name, language } = Object.assign({}, storedUser, ...edits) as User;
  const user = useMemo(() => storedUser && { ...storedUser, name, language }, [storedUser, name, language]);
  const applyUserLanguage = useEffectEvent(() => {
    if (user && language !== i18n.language) void i18n.changeLanguage(language);
  });
  useLayoutEffect(() => applyUserLanguage(), [language]);
  return <UserContext value={user}>{children}</UserContext>;
}

function SessionRoot(): ReactNode {
  const services = useServices();
  const scope = useSessionScope(services, useStore());
  const session = useAtomValue(sessionAtom);
  const language = useLanguage();
  useEffect(() => services.setDocumentLanguage?.(language), [services, language]);
  if (!scope || scope.token !== (session?.token ?? null)) return <LoadingState />;
  return (
    <QueryClientProvider client={scope.queryClient}>
      <ConnectionContext value={scope}>
        <UserProvider storedUser={session?.user ?? null}>
          <ToastProvider>
            <DialogProvider>
              <ConnectionBanner>
                <ScreenBoundary>
                  <RootNavigator session={session} />
                </ScreenBoundary>
              </ConnectionBanner>
            </DialogProvider>
          </ToastProvider>
        </UserProvider>
      </ConnectionContext>
    </QueryClientProvider>
  );
}

export interface AppProps {
  services: AppServices;
  /** Lets the entry point read and write the app's atoms. */
  store?: Store;
  /** Lets the entry point read and change the displayed language. */
  i18n?: I18n;
}

export function App({ services, store: providedStore, i18n: providedI18n }: AppProps): ReactNode {
  const [store] = useState(() => providedStore ?? createStore());
  const [i18n] = useState(() => providedI18n ?? createI18n(services.deviceLanguage));
  const colors = useColors();

  useEffect(() => services.network.subscribe((isOnline) => onlineManager.setOnline(isOnline)), [services]);
  useEffect(() => {
    // iOS reports `inactive` for system overlays, which is not a return from the background.
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state !== 'background'),
    );
    return () => subscription.remove();
  }, []);

  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <PresentationProvider i18n={i18n}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics ?? ZERO_METRICS}>
            <SafeAreaView edges={SIDE_EDGES} style={{ flex: 1, backgroundColor: colors.background }}>
              <StatusBar style="auto" />
              <ScreenBoundary>
                <LaunchUrlProvider>
                  <SessionRoot />
                </LaunchUrlProvider>
              </ScreenBoundary>
            </SafeAreaView>
          </SafeAreaProvider>
        </PresentationProvider>
      </StoreProvider>
    </ServicesContext>
  );
}
