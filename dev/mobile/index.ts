import { createNativeServices } from '@superapp/mobile/platform/native/create-native-services.ts';
import { DEFAULT_API_URL, registerDevApp } from './src/register-dev-app.tsx';

registerDevApp(createNativeServices(DEFAULT_API_URL));
