import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = process.env.APPLICATION_ID || 'com.example.superapp';
const CAMERA_PERMISSION = 'The camera scans pay codes and takes photos for your orders.';
const androidGoogleMapsApiKey = process.env.ANDROID_GOOGLE_MAPS_API_KEY;

const config: ExpoConfig = {
  name: 'Superapp',
  slug: 'superapp',
  scheme: 'superapp',
  version: '1.0.0',
  userInterfaceStyle: 'automatic',
  icon: './generated/icon.png',
  ios: { bundleIdentifier: APPLICATION_ID, supportsTablet: true, infoPlist: { CFBundleAllowMixedLocalizations: true } },
  android: { package: APPLICATION_ID },
  web: { output: 'single', favicon: './generated/icon.png' },
  experiments: { baseUrl: '/app' },
  extra: { hasAndroidMapsKey: Boolean(androidGoogleMapsApiKey) },
  locales: {
    es: {
      ios: {
        NSCameraUsageDescription: 'La cámara escanea códigos de pago y toma fotos para tus pedidos.',
        NSPhotoLibraryUsageDescription: 'Elige una foto para agregarla a tu pedido.',
        NSLocationWhenInUseUsageDescription: 'Tu ubicación sirve para encontrar tu dirección y seguir las entregas.',
      },
    },
  },
  plugins: [
    '@sentry/react-native/expo',
    ['expo-audio', { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false }],
    ['expo-camera', { cameraPermission: CAMERA_PERMISSION, microphonePermission: false, recordAudioAndroid: false }],
    [
      'expo-image-picker',
      {
        cameraPermission: CAMERA_PERMISSION,
        photosPermission: 'Choose a photo to add to your order.',
        microphonePermission: false,
      },
    ],
    ['expo-localization', { supportedLocales: ['es', 'en'] }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Your location finds your address and tracks deliveries.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['react-native-maps', { androidGoogleMapsApiKey }],
  ],
};

export default config;
