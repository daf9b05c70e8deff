import NetInfo from '@react-native-community/netinfo';
import { del, get, set } from 'idb-keyval';
import { CONSOLE_MONITORING } from '../expo/console-monitoring.ts';
import { createSharedServices } from '../expo/create-shared-services.ts';
import { createSentryMonitoring } from '../expo/sentry-monitoring.ts';
import type { AppServices, Monitoring } from '../services.ts';
import { BROWSER_FILES } from './browser-files.ts';
import { BROWSER_LOCATION } from './browser-location.ts';
import { LazyMap, LazyQrScanner } from './lazy-views.tsx';
import { registerServiceWorker } from './register-service-worker.ts';
import { watchCloseRequests } from './watch-close-requests.ts';

/** Downloads the SDK in the background. Reports made meanwhile are sent in order once it has loaded. */
function createLazyMonitoring(dsn: string): Monitoring {
  const monitoringPromise = import('@sentry/react-native').then(
    (sentry) => createSentryMonitoring(sentry, dsn),
    () => CONSOLE_MONITORING,
  );
  return {
    captureError: (error) => void monitoringPromise.then((monitoring) => monitoring.captureError(error)),
    addBreadcrumb: (...breadcrumb) =>
      void monitoringPromise.then((monitoring) => monitoring.addBreadcrumb(...breadcrumb)),
  };
}

async function shareText(text: string): Promise<'shared' | 'copied'> {
  const canShare = typeof navigator.share === 'function';
  await (canShare ? navigator.share({ text }) : navigator.clipboard.writeText(text));
  return canShare ? 'shared' : 'copied';
}

export function createWebServices(apiUrl: string): AppServices {
  const sharedServices = createSharedServices(apiUrl);
  const basePath = process.env.EXPO_BASE_URL ?? '';
  const sentryDsn = process.env.EXPO_PUBLIC_SENTRY_DSN;
  const monitoring = sentryDsn ? createLazyMonitoring(sentryDsn) : CONSOLE_MONITORING;
  // NetInfo ignores these events in browsers that have the Network Information API.
  for (const eventType of ['online', 'offline']) window.addEventListener(eventType, () => void NetInfo.refresh());

  return {
    ...sharedServices,
    ...BROWSER_FILES,
    basePath,
    webAppUrl: window.location.origin + basePath,
    linkPrefixes: [],
    openSettings: null,
    enableOfflineStart: registerServiceWorker,
    setDocumentLanguage: (language) => document.documentElement.setAttribute('lang', language),
    watchCloseRequests,
    shareText,
    backgroundLocation: null,
    push: null,
    playAlertSound() {
      // Browsers refuse to play audio before the first interaction with the page.
      if (navigator.userActivation?.hasBeenActive === false) return;
      import('../expo/alert-sound.ts').then(({ playAlertSound }) => playAlertSound()).catch(monitoring.captureError);
    },
    // Browsers have no keychain.
    secureStorage: sharedServices.storage,
    files: { readFile: get, writeFile: set, deleteFile: del },
    location: BROWSER_LOCATION,
    monitoring,
    MapView: LazyMap,
    QrScanner: LazyQrScanner,
  };
}
