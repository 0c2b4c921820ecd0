import { DEPOT_COORDINATES } from '../../../server/test/factories/workforce.ts';

function buildFix(overrides = {}) {
  return { ...DEPOT_COORDINATES, accuracyM: 10, isMocked: false, recordedAt: new Date().toISOString(), ...overrides };
}

/** `promptResult` is the access that the user gives in the system's permission prompt. */
export function createFakeLocation({ promptResult = 'precise' } = {}) {
  let access = 'permission_denied';
  let listener = null;

  function requirePermission() {
    if (access === 'permission_denied') {
      throw new Error('location permission is not granted');
    }
  }

  return {
    getAccess: async () => access,
    requestPermission: jest.fn(async () => {
      access = promptResult;
    }),
    openSettings: jest.fn(async () => {}),
    async getCurrentFix() {
      requirePermission();
      return buildFix();
    },
    async startUpdates(onFixes) {
      requirePermission();
      listener = onFixes;
    },
    async stopUpdates() {
      listener = null;
    },
    isTracking: () => listener !== null,
    /** By default a fix is at the depot and at the current time. */
    emitFixes: async (fixes = [{}]) => listener?.(fixes.map((fix) => buildFix(fix))),
  };
}
