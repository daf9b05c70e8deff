// Hermes lacks Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import Constants, { ExecutionEnvironment } from 'expo-constants';
import { File, Paths } from 'expo-file-system';
import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import { Linking, Platform } from 'react-native';
import { playAlertSound } from '../expo/alert-sound.ts';
import { CONSOLE_MONITORING } from '../expo/console-monitoring.ts';
import { createSharedServices } from '../expo/create-shared-services.ts';
import { QrScanner } from '../expo/qr-scanner.tsx';
import { SchematicMap } from '../expo/schematic-map.tsx';
import { createSentryMonitoring } from '../expo/sentry-monitoring.ts';
import type { AppServices } from '../services.ts';
import { NATIVE_FILES } from './native-files.ts';
import { createNativeFileStorage } from './native-file-storage.ts';
import { NATIVE_LOCATION } from './native-location.ts';
import { NativeMap } from './native-map.tsx';

/** On Android, mounting a map without a Google Maps key crashes the app. Expo Go has its own key. */
function canMountNativeMap(): boolean {
  return (
    Platform.OS !== 'android' ||
    Constants.executionEnvironment === ExecutionEnvironment.StoreClient ||
    Constants.expoConfig?.extra?.hasAndroidMapsKey === true
  );
}

export function createNativeServices(apiUrl: string): AppServices {
  const sentryDsn = process.env.EXPO_PUBLIC_SENTRY_DSN;
  const monitoring = sentryDsn ? createSentryMonitoring(sentryDsn) : CONSOLE_MONITORING;
  return {
    ...createSharedServices(apiUrl),
    ...NATIVE_FILES,
    basePath: '',
    linkPrefixes: [Constants.expoConfig?.scheme ?? []].flat().map((scheme) => `${scheme}://`),
    openSettings: () => Linking.openSettings(),
    playAlertSound: () => void playAlertSound().catch(monitoring.captureError),
    secureStorage: { getItem: getItemAsync, setItem: setItemAsync, removeItem: deleteItemAsync },
    files: createNativeFileStorage((name) => new File(Paths.document, name)),
    location: NATIVE_LOCATION,
    monitoring,
    MapView: canMountNativeMap() ? NativeMap : SchematicMap,
    QrScanner,
  };
}
