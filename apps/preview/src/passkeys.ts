import { PasskeyUnavailableError, type PasskeysAdapter } from '@company-manager/mobile/src/device/passkeys';

function rejectRequest(): Promise<never> {
  return Promise.reject(new PasskeyUnavailableError("the preview's origin is not associated with the server's domain"));
}

export const passkeys: PasskeysAdapter = { createCredential: rejectRequest, getCredential: rejectRequest };
