import './global.css';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/App';
import { createExpoDevice } from './src/device/expoDevice';

const apiUrl = process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, '');
if (!apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL is not set; it must be the base URL of the Tidystar server');
}
const device = createExpoDevice(apiUrl, process.env.EXPO_PUBLIC_SENTRY_DSN);

registerRootComponent(() => createElement(App, { apiUrl, device }));
