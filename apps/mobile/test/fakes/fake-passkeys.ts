import { SoftwareAuthenticator } from '../../../server/test/fakes/software-authenticator.ts';

export function createFakePasskeys() {
  return new SoftwareAuthenticator();
}
