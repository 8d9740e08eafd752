import { createElement } from 'react';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { App } from './src/App';
import { createDeviceServices } from './src/createDeviceServices';

const services = createDeviceServices(String(Constants.expoConfig?.extra?.apiUrl));

registerRootComponent(() => createElement(App, { services }));
