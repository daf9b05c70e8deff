import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = process.env.APPLICATION_ID || 'com.example.superapp';
const BRAND_COLOR = '#006B54';
const LOGO_PATH = './generated/logo.png';
const NOTIFICATION_ICON_PATH = './generated/notification-icon.png';
const WEB_BASE_PATH = '/app';
const androidGoogleMapsApiKey = process.env.ANDROID_GOOGLE_MAPS_API_KEY;
const appLinkHost = process.env.APP_LINK_HOST;

const PERMISSION_TEXTS = {
  en: {
    NSCameraUsageDescription: 'The camera scans pay codes and takes photos of deliveries, receipts and products.',
    NSPhotoLibraryUsageDescription: 'Choose a photo for an errand, a receipt or a product.',
    NSLocationWhenInUseUsageDescription:
      'Your location finds your address. If you work as a courier, it brings you nearby jobs and shows the customer where you are during a job, also while you use another app.',
  },
  es: {
    NSCameraUsageDescription: 'La cámara escanea códigos de pago y toma fotos de entregas, recibos y productos.',
    NSPhotoLibraryUsageDescription: 'Elige una foto para un mandado, un recibo o un producto.',
    NSLocationWhenInUseUsageDescription:
      'Tu ubicación sirve para encontrar tu dirección. Si trabajas como repartidor, te trae trabajos cercanos y muestra al cliente dónde vas durante un trabajo, incluso si usas otra app.',
  },
};
const cameraPermission = PERMISSION_TEXTS.en.NSCameraUsageDescription;

const config: ExpoConfig = {
  name: 'Superapp',
  slug: 'superapp',
  scheme: 'superapp',
  version: '1.0.0',
  userInterfaceStyle: 'automatic',
  icon: './generated/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
    associatedDomains: appLinkHost ? [`applinks:${appLinkHost}`] : undefined,
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: { foregroundImage: LOGO_PATH, monochromeImage: LOGO_PATH, backgroundColor: BRAND_COLOR },
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
    // A restored backup would replay queued writes whose idempotency keys have expired.
    allowBackup: false,
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    intentFilters: appLinkHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: { scheme: 'https', host: appLinkHost, pathPrefix: `${WEB_BASE_PATH}/` },
          },
        ]
      : undefined,
  },
  web: { output: 'single', favicon: './generated/icon.png' },
  experiments: { baseUrl: WEB_BASE_PATH },
  extra: { hasAndroidMapsKey: Boolean(androidGoogleMapsApiKey), eas: { projectId: process.env.EAS_PROJECT_ID } },
  locales: { en: { ios: PERMISSION_TEXTS.en }, es: { ios: PERMISSION_TEXTS.es } },
  plugins: [
    '@sentry/react-native/expo',
    ['expo-audio', { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false }],
    ['expo-camera', { cameraPermission, microphonePermission: false, recordAudioAndroid: false }],
    [
      'expo-image-picker',
      {
        cameraPermission,
        photosPermission: PERMISSION_TEXTS.en.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    ['expo-localization', { supportedLocales: ['es', 'en'] }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: PERMISSION_TEXTS.en.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: NOTIFICATION_ICON_PATH,
      },
    ],
    ['expo-notifications', { icon: NOTIFICATION_ICON_PATH, color: BRAND_COLOR, defaultChannel: 'orders' }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-splash-screen', { image: LOGO_PATH, imageWidth: 240, backgroundColor: BRAND_COLOR }],
    ['react-native-maps', { androidGoogleMapsApiKey }],
  ],
};

export default config;
