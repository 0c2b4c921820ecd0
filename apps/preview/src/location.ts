import type { LocationAdapter, LocationFix } from '@company-manager/mobile/src/device/location';

let watchId = 0;

function convertPosition({ coords, timestamp }: GeolocationPosition): LocationFix {
  const recordedAt = new Date(timestamp).toISOString();
  return { lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy, recordedAt, isMocked: false };
}

function getPosition(options: PositionOptions): Promise<GeolocationPosition> {
  return new Promise((resolve, reject) => navigator.geolocation.getCurrentPosition(resolve, reject, options));
}

export const location: LocationAdapter = {
  async getAccess() {
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    return state === 'granted' ? 'precise' : 'permission_denied';
  },
  async requestPermission() {
    // A browser prompts on the first request for a position.
    await Promise.allSettled([getPosition({ timeout: 1 })]);
  },
  openSettings: () => Promise.resolve(window.alert("Allow location in this site's settings.")),
  getCurrentFix: async () => convertPosition(await getPosition({ maximumAge: 60_000 })),
  startUpdates(onFixes) {
    navigator.geolocation.clearWatch(watchId);
    watchId = navigator.geolocation.watchPosition((position) => void onFixes([convertPosition(position)]));
    return Promise.resolve();
  },
  stopUpdates: () => Promise.resolve(navigator.geolocation.clearWatch(watchId)),
};
