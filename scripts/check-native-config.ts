/** Checks the Info.plist and Android manifest that the config plugins produce. It needs no native toolchain. */
import { deepStrictEqual, ok } from 'node:assert';
import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { join } from 'node:path';

const APP_DIRECTORY = join(import.meta.dirname, '../apps/mobile');

const EXPECTED_USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
];
const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'CAMERA',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_LOCATION',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'READ_EXTERNAL_STORAGE',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
];

interface IntrospectedConfig {
  locales: Record<string, { ios: Record<string, string> }>;
  _internal: {
    modResults: {
      ios: { infoPlist: Record<string, unknown>; entitlements: Record<string, unknown> };
      android: { manifest: { manifest: { 'uses-permission': { $: Record<string, string> }[] } } };
    };
  };
}

const configText = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
  cwd: APP_DIRECTORY,
  env: { ...process.env, EXPO_OFFLINE: '1', APP_LINK_HOST: 'app.example.com', ANDROID_GOOGLE_MAPS_API_KEY: 'key' },
  encoding: 'utf8',
});
const { locales, _internal } = JSON.parse(configText) as IntrospectedConfig;
const { ios, android } = _internal.modResults;

const usageTexts = Object.fromEntries(
  Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription')),
);
deepStrictEqual(usageTexts, locales.en?.ios, "Info.plist has a usage description that is not the app's own text");
for (const language of ['en', 'es'])
  deepStrictEqual(Object.keys(locales[language]?.ios ?? {}).sort(), EXPECTED_USAGE_KEYS);
// expo-task-manager's plugin adds `fetch`.
deepStrictEqual(new Set(ios.infoPlist.UIBackgroundModes as string[]), new Set(['fetch', 'location']));
deepStrictEqual(Object.keys(ios.entitlements).sort(), ['aps-environment', 'com.apple.developer.associated-domains']);

const androidPermissions = android.manifest.manifest['uses-permission']
  .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
  .map(({ $: attributes }) => attributes['android:name']?.replace('android.permission.', ''));
deepStrictEqual(androidPermissions.sort(), EXPECTED_ANDROID_PERMISSIONS);
for (const entry of ['com.google.android.geo.API_KEY', '"android:scheme":"superapp"', 'app.example.com'])
  ok(JSON.stringify(android.manifest).includes(entry), `The Android manifest lacks ${entry}`);

for (const path of configText.match(/\.\/generated\/[\w.-]+/g) ?? [])
  ok(existsSync(join(APP_DIRECTORY, path)), `The asset ${path} does not exist`);
console.log('The native configuration has the expected permissions, links and assets.');
