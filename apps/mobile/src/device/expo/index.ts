import { getRandomValues } from 'expo-crypto';
import { getCalendars, getLocales } from 'expo-localization';
import { Platform } from 'react-native';
import { v7 } from 'uuid';
import type { DeviceAdapters } from '../adapters';
import { BarcodeScanner } from './barcode-scanner';
import { DateTimePicker } from './date-time-picker';
import { files } from './files';
import { haptics } from './haptics';
import { location } from './location';
import { maps } from './maps';
import { network } from './network';
import { passkeys } from './passkeys';
import { printer } from './printer';
import { secureStorage } from './secure-storage';
import { openDatabase } from './sqlite';

const [locale] = getLocales();
const [calendar] = getCalendars();

export const expoAdapters: DeviceAdapters = {
  defaultServerUrl: process.env.EXPO_PUBLIC_SERVER_URL ?? '',
  deviceName: Platform.OS === 'android' ? Platform.constants.Model : 'iPhone',
  regionalSettings: { locale: locale.languageTag, timeZone: calendar.timeZone ?? 'UTC', currency: locale.currencyCode },
  // The server indexes time-ordered ids faster than random ones. Hermes has no global `crypto` for `v7` to use.
  createUuid: () => v7({ random: getRandomValues(new Uint8Array(16)) }),
  openDatabase,
  secureStorage,
  network,
  haptics,
  printer,
  files,
  maps,
  location,
  passkeys,
  DateTimePicker,
  BarcodeScanner,
};
