import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';

import { App } from './App';
import { createPhoneServices } from './src/services/platform/phoneServices';

// app.config.ts refuses to build without `apiUrl`.
const services = createPhoneServices(Constants.expoConfig?.extra?.apiUrl);

registerRootComponent(() => createElement(App, { services }));
