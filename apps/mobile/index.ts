import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/app';
import { expoAdapters } from './src/device/expo';
import './src/device/expo/location-task';

registerRootComponent(() => createElement(App, { adapters: expoAdapters }));
