import '@expo/metro-runtime';

import { createElement } from 'react';
import { Platform } from 'react-native';
import { registerRootComponent } from 'expo';

import { App } from '../../src/App';
import { createBrowserServices } from './createBrowserServices';
import { createPhoneServices } from './createPhoneServices';

const services = Platform.OS === 'web' ? createBrowserServices() : createPhoneServices();

registerRootComponent(() => createElement(App, { services }));
