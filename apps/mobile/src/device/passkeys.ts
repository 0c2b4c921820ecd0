import type {
  PasskeyAuthentication,
  PasskeyCreationOptions,
  PasskeyRegistration,
  PasskeyRequestOptions,
} from '@company-manager/contract';

/** The phone cannot create or find a passkey for the server's domain. */
export class PasskeyUnavailableError extends Error {}

/** Each method returns null if the user cancels, and throws `PasskeyUnavailableError` for any other failure. */
export interface PasskeysAdapter {
  createCredential(options: PasskeyCreationOptions): Promise<PasskeyRegistration['credential'] | null>;
  getCredential(options: PasskeyRequestOptions): Promise<PasskeyAuthentication['credential'] | null>;
}
