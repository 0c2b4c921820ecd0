import { SoftwareAuthenticator } from '../../../server/dev/software-authenticator.ts';

export function createFakePasskeys() {
  return new SoftwareAuthenticator();
}
