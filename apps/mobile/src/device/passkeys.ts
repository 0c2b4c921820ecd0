export type PasskeysAdapter = object;
