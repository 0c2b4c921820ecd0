import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/app';
import { expoAdapters } from './src/device/expo';

registerRootComponent(() => createElement(App, { adapters: expoAdapters }));
