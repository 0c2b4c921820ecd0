import { App } from '@company-manager/mobile/src/app';
import { registerRootComponent } from 'expo';
import { browserAdapters } from './src/adapters';
import { filterChartPropWarning } from './src/console-filter';

filterChartPropWarning();
registerRootComponent(() => <App adapters={browserAdapters} />);
