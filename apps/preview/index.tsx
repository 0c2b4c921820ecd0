import { App } from '@company-manager/mobile/src/app';
import { registerRootComponent } from 'expo';
import { browserAdapters } from './src/adapters';

registerRootComponent(() => <App adapters={browserAdapters} />);
