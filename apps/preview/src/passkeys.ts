import type { PasskeysAdapter } from '@company-manager/mobile/src/device/passkeys';

export const passkeys: PasskeysAdapter = {};
