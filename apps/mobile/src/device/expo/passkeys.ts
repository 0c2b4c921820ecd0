import { Passkey, type PasskeyError } from 'react-native-passkey';
import { PasskeyUnavailableError, type PasskeysAdapter } from '../passkeys';

// The library rejects with a plain object.
function handleFailure({ error, message }: PasskeyError): null {
  if (error === 'UserCancelled') {
    return null;
  }
  throw new PasskeyUnavailableError(`passkey request failed with ${error}: ${message}`);
}

export const passkeys: PasskeysAdapter = {
  createCredential: (options) => Passkey.create(options).catch(handleFailure),
  getCredential: (options) => Passkey.get(options).catch(handleFailure),
};
