import * as v from 'valibot';
import { dateSchema, idParamsSchema, idSchema, instantSchema } from '../fields.ts';
import type { RouteTable } from '../route.ts';

export const MAX_BATCH_POINT_COUNT = 1000;

export const latitudeSchema = v.pipe(v.number(), v.minValue(-90), v.maxValue(90));
export const longitudeSchema = v.pipe(v.number(), v.minValue(-180), v.maxValue(180));

const locationPointInputSchema = v.object({
  shiftId: idSchema,
  lat: latitudeSchema,
  lng: longitudeSchema,
  accuracyM: v.nullish(v.pipe(v.number(), v.minValue(0), v.maxValue(Number.MAX_SAFE_INTEGER))),
  recordedAt: instantSchema,
  isMocked: v.optional(v.boolean()),
});
export type LocationPointInput = v.InferOutput<typeof locationPointInputSchema>;

const trailPointSchema = v.object({
  lat: v.number(),
  lng: v.number(),
  accuracyM: v.nullable(v.number()),
  recordedAt: v.string(),
});

const liveLocationsSchema = v.object({
  mapStyleUrl: v.string(),
  items: v.array(
    v.object({
      memberId: v.string(),
      memberName: v.string(),
      shiftId: v.string(),
      branchName: v.nullable(v.string()),
      clockIn: v.string(),
      position: v.nullable(trailPointSchema),
    }),
  ),
});
export type LiveLocations = v.InferOutput<typeof liveLocationsSchema>;

const trailSchema = v.object({
  mapStyleUrl: v.string(),
  distanceM: v.number(),
  points: v.array(v.object({ ...trailPointSchema.entries, shiftId: v.string() })),
});
export type Trail = v.InferOutput<typeof trailSchema>;

const locationConsentSchema = v.object({ locationConsent: v.boolean() });

export const locationRoutes = {
  setLocationConsent: {
    method: 'PUT',
    path: '/me/location-consent',
    summary: "Give or withdraw the caller's consent to location sharing",
    isIdempotent: true,
    body: locationConsentSchema,
    response: locationConsentSchema,
  },
  uploadLocationBatch: {
    method: 'POST',
    path: '/location/batch',
    summary: "Store the points that are new and inside one of the caller's shifts. Without consent none is stored",
    isIdempotent: true,
    body: v.object({
      points: v.pipe(
        v.array(locationPointInputSchema),
        v.maxLength(MAX_BATCH_POINT_COUNT, 'Send at most 1,000 points'),
      ),
    }),
    response: v.object({ acceptedCount: v.number() }),
  },
  getLiveLocations: {
    method: 'GET',
    path: '/location/live',
    summary: 'Read the latest position of each person who is on shift',
    query: v.object({ branch: v.optional(idSchema) }),
    response: liveLocationsSchema,
  },
  getTrail: {
    method: 'GET',
    path: '/members/:id/trail',
    summary: 'Read the points of the shifts that a person started on a date',
    params: idParamsSchema,
    query: v.object({ date: dateSchema }),
    response: trailSchema,
  },
} satisfies RouteTable;
