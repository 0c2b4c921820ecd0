import type { PasskeyAuthentication, PasskeyRegistration } from '@company-manager/contract';
import { PasskeyUnavailableError } from '../../device/passkeys';
import type { AppServices } from '../../services/app-services';

/** The user can enter any server, and the phone does not stop one from relaying another domain's challenge. */
function requireServerDomain({ session }: AppServices, rpId: string): void {
  const { hostname } = new URL(session.store.getState().serverUrl);
  if (rpId !== hostname) {
    throw new PasskeyUnavailableError(`rpId must be ${hostname}, received ${rpId}`);
  }
}

export async function createPasskeyCredential(
  services: AppServices,
): Promise<PasskeyRegistration['credential'] | null> {
  const options = await services.api.callRoute('startPasskeyRegistration', {});
  requireServerDomain(services, options.rp.id);
  return services.adapters.passkeys.createCredential(options);
}

export async function getPasskeyCredential(services: AppServices): Promise<PasskeyAuthentication['credential'] | null> {
  const options = await services.api.callRoute('startPasskeySignIn', {});
  requireServerDomain(services, options.rpId);
  return services.adapters.passkeys.getCredential(options);
}
