import { setLocationConsent } from '#modules/core/organisation';
import { bindRoutes } from '#platform/http/bind-routes.ts';
import type { ServerModule } from '#platform/module.ts';
import { locationRoutes } from '@company-manager/contract';
import { deleteExpiredLocationsJob } from './jobs.ts';
import { getLiveLocations, getTrail } from './read-locations.ts';
import { storeLocationBatch } from './store-location-batch.ts';

export const locationModule: ServerModule = {
  routes: bindRoutes(locationRoutes, {
    setLocationConsent: (context, { body }) => setLocationConsent(context, body.locationConsent),
    uploadLocationBatch: (context, { body }) => storeLocationBatch(context, body.points),
    getLiveLocations: (context, { query }) => getLiveLocations(context, query.branch),
    getTrail: (context, { params, query }) => getTrail(context, params.id, query.date),
  }),
  jobs: [deleteExpiredLocationsJob],
};
