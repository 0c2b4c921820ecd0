import type { ComponentType } from 'react';
import type { FilesAdapter } from './files';
import type { LocationAdapter } from './location';
import type { MapsAdapter } from './maps';
import type { PasskeysAdapter } from './passkeys';

export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  deleteItem(key: string): Promise<void>;
}

export type SqlValue = string | number | null;

export interface SqliteConnection {
  executeScript(script: string): Promise<void>;
  executeQuery<Row>(statement: string, parameters: SqlValue[]): Promise<Row[]>;
}

export interface NetworkMonitor {
  /** Calls `listener` with the current state and on each change. Returns the function that unsubscribes. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

export interface Haptics {
  signalSelection(): void;
  signalSuccess(): void;
}

export interface Printer {
  printHtml(html: string): Promise<void>;
  sharePdf(html: string, title: string): Promise<void>;
}

export interface DateTimePickerProps {
  label: string;
  mode: 'date' | 'time';
  value: Date;
  onConfirm: (value: Date) => void;
  onDismiss: () => void;
}

export interface BarcodeScannerProps {
  /** Called repeatedly while a barcode is in view. */
  onScan: (barcode: string) => void;
}

/** Everything that the app needs from the phone. The entry point supplies the implementations. */
export interface DeviceAdapters {
  defaultServerUrl: string;
  deviceName: string;
  regionalSettings: { locale: string; timeZone: string; currency: string | null };
  createUuid(): string;
  openDatabase(): Promise<SqliteConnection>;
  secureStorage: SecureStorage;
  network: NetworkMonitor;
  haptics: Haptics;
  printer: Printer;
  files: FilesAdapter;
  maps: MapsAdapter;
  location: LocationAdapter;
  passkeys: PasskeysAdapter;
  /** Opens when it is mounted. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
  BarcodeScanner: ComponentType<BarcodeScannerProps>;
}
