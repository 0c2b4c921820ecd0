import type { PasskeysAdapter } from '../passkeys';

export const passkeys: PasskeysAdapter = {};
