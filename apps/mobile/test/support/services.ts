import { getAppServices } from '../../src/services/app-services';
import { createFakeDevice } from '../fakes/fake-device';

/** Starts the app's services without its screens. A copy of `device` is a new process on the same phone. */
export function startServices(device) {
  return getAppServices({ ...device });
}

/** Stores the session of `client` on `device`. */
export async function startServicesAs(client, device = createFakeDevice()) {
  const services = await startServices(device);
  await services.session.signIn(client.headers.authorization.replace('Bearer ', ''));
  return services;
}
