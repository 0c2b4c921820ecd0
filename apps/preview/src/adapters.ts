import type { DeviceAdapters } from '@company-manager/mobile/src/device/adapters';
import { BarcodeScanner } from './barcode-scanner';
import { DateTimePicker } from './date-time-picker';
import { files } from './files';
import { location } from './location';
import { maps } from './maps';
import { passkeys } from './passkeys';
import { openDatabase } from './sqlite';

function openHtmlPage(html: string): Promise<void> {
  window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' })));
  return Promise.resolve();
}

export const browserAdapters: DeviceAdapters = {
  defaultServerUrl: process.env.EXPO_PUBLIC_SERVER_URL ?? '',
  deviceName: 'Browser preview',
  regionalSettings: { ...new Intl.DateTimeFormat().resolvedOptions(), currency: 'EUR' },
  createUuid: () => crypto.randomUUID(),
  openDatabase,
  secureStorage: {
    getItem: (key) => Promise.resolve(localStorage.getItem(key)),
    setItem: (key, value) => Promise.resolve(localStorage.setItem(key, value)),
    deleteItem: (key) => Promise.resolve(localStorage.removeItem(key)),
  },
  network: {
    subscribe(listener) {
      const controller = new AbortController();
      window.addEventListener('online', () => listener(true), { signal: controller.signal });
      window.addEventListener('offline', () => listener(false), { signal: controller.signal });
      // navigator.onLine is false on a computer without a network, where localhost is still reachable.
      listener(true);
      return () => controller.abort();
    },
  },
  haptics: { signalSelection: () => undefined, signalSuccess: () => undefined },
  printer: { printHtml: openHtmlPage, sharePdf: openHtmlPage },
  passkeys,
  location,
  maps,
  files,
  DateTimePicker,
  BarcodeScanner,
};
