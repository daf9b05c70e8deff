import { registerRootComponent } from 'expo';
import { createStore } from 'jotai';
import { createElement } from 'react';
import { App } from './src/app/app.tsx';
import { createBackgroundPositionHandler } from './src/app/background-positions.ts';
import { createNativeServices } from './src/platform/native/create-native-services.ts';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when the app was bundled');
const services = createNativeServices(apiUrl);
const store = createStore();

services.backgroundLocation?.defineTask(createBackgroundPositionHandler(services, store));
registerRootComponent(() => createElement(App, { services, store }));
