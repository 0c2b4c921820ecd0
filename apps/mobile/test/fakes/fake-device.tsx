import { randomUUID } from 'node:crypto';
import { DatabaseSync } from 'node:sqlite';
import { TextInput } from 'react-native';
import { createFakeFiles } from './fake-files';
import { createFakeLocation } from './fake-location';
import { createFakeMaps } from './fake-maps';
import { createFakePasskeys } from './fake-passkeys';

function FakeDateTimePicker({ label, onConfirm }) {
  return <TextInput aria-label={`${label} picker`} onChangeText={(text) => onConfirm(new Date(text))} />;
}

function FakeBarcodeScanner({ onScan }) {
  return <TextInput aria-label="Camera" onChangeText={onScan} />;
}

function createFakeNetwork() {
  const listeners = new Set();
  let isConnected = true;
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isConnected);
      return () => listeners.delete(listener);
    },
    setConnected(value) {
      isConnected = value;
      listeners.forEach((listener) => listener(value));
    },
  };
}

/** Creates the adapters of one phone. Its database and secure storage outlive a restart of the app. */
export function createFakeDevice(overrides = {}) {
  const database = new DatabaseSync(':memory:');
  const secureItems = new Map();
  return {
    defaultServerUrl: process.env.TEST_SERVER_URL,
    deviceName: 'Test phone',
    regionalSettings: { locale: 'en-US', timeZone: 'UTC', currency: 'EUR' },
    createUuid: randomUUID,
    openDatabase: async () => ({
      executeScript: async (script) => database.exec(script),
      executeQuery: async (statement, parameters) => database.prepare(statement).all(...parameters),
    }),
    secureStorage: {
      getItem: async (key) => secureItems.get(key) ?? null,
      setItem: async (key, value) => secureItems.set(key, value),
      deleteItem: async (key) => secureItems.delete(key),
    },
    network: createFakeNetwork(),
    haptics: { signalSelection: jest.fn(), signalSuccess: jest.fn() },
    printer: { printHtml: jest.fn(async () => {}), sharePdf: jest.fn(async () => {}) },
    passkeys: createFakePasskeys(),
    location: createFakeLocation(),
    maps: createFakeMaps(),
    files: createFakeFiles(),
    DateTimePicker: FakeDateTimePicker,
    BarcodeScanner: FakeBarcodeScanner,
    ...overrides,
  };
}
