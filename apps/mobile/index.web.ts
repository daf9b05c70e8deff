import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/app/app.tsx';
import { createWebServices } from './src/platform/web/create-web-services.ts';

const services = createWebServices(process.env.EXPO_PUBLIC_API_URL || window.location.origin);

registerRootComponent(() => createElement(App, { services }));
