// Hermes lacks Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import * as Sentry from '@sentry/react-native';
import Constants, { ExecutionEnvironment } from 'expo-constants';
import { File, Paths } from 'expo-file-system';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import * as TaskManager from 'expo-task-manager';
import { Linking, Platform, Share } from 'react-native';
import { playAlertSound } from '../expo/alert-sound.ts';
import { CONSOLE_MONITORING } from '../expo/console-monitoring.ts';
import { createSharedServices } from '../expo/create-shared-services.ts';
import { QrScanner } from '../expo/qr-scanner.tsx';
import { SchematicMap } from '../expo/schematic-map.tsx';
import { createSentryMonitoring } from '../expo/sentry-monitoring.ts';
import type { AppServices } from '../services.ts';
import { createBackgroundLocation } from './background-location.ts';
import { NATIVE_FILES } from './native-files.ts';
import { createNativeFileStorage } from './native-file-storage.ts';
import { createNativeLocation } from './native-location.ts';
import { NativeMap } from './native-map.tsx';
import { createNativePush } from './native-push.ts';

const IS_EXPO_GO = Constants.executionEnvironment === ExecutionEnvironment.StoreClient;
/** The background task reads the session while the phone is locked, which the default forbids on iOS. */
const KEYCHAIN_OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** On Android, mounting a map without a Google Maps key crashes the app. Expo Go has its own key. */
function canMountNativeMap(): boolean {
  return Platform.OS !== 'android' || IS_EXPO_GO || Constants.expoConfig?.extra?.hasAndroidMapsKey === true;
}

export function createNativeServices(apiUrl: string): AppServices {
  const sentryDsn = process.env.EXPO_PUBLIC_SENTRY_DSN;
  const monitoring = sentryDsn ? createSentryMonitoring(Sentry, sentryDsn) : CONSOLE_MONITORING;
  const sharedServices = createSharedServices(apiUrl);
  const webAppUrl = `${sharedServices.apiUrl}/app`;
  const projectId = (Constants.expoConfig?.extra?.eas as { projectId?: string } | undefined)?.projectId;
  return {
    ...sharedServices,
    ...NATIVE_FILES,
    basePath: '',
    webAppUrl,
    linkPrefixes: [Constants.expoConfig?.scheme ?? []]
      .flat()
      .map((scheme) => `${scheme}://`)
      .concat(webAppUrl),
    shareText: (message) => Share.share({ message }).then(() => 'shared'),
    openSettings: () => Linking.openSettings(),
    playAlertSound: () => void playAlertSound().catch(monitoring.captureError),
    secureStorage: {
      getItem: getItemAsync,
      setItem: (key, value) => setItemAsync(key, value, KEYCHAIN_OPTIONS),
      removeItem: deleteItemAsync,
    },
    files: createNativeFileStorage((name) => new File(Paths.document, name)),
    location: createNativeLocation(Location),
    backgroundLocation: IS_EXPO_GO ? null : createBackgroundLocation(Location, TaskManager, monitoring),
    push: projectId && !IS_EXPO_GO ? createNativePush(Notifications, projectId) : null,
    monitoring,
    MapView: canMountNativeMap() ? NativeMap : SchematicMap,
    QrScanner,
  };
}
