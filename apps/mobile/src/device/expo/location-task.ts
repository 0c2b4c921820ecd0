// The task must be defined at module scope: a headless start mounts no component, and an event for an undefined task
// unregisters it.
import type { LocationObject } from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { getAppServices } from '../../services/app-services';
import { expoAdapters } from './index';
import { convertLocation, LOCATION_TASK_NAME } from './location';

defineTask<{ locations: LocationObject[] }>(LOCATION_TASK_NAME, async ({ data, error }) => {
  const { shiftClock } = await getAppServices(expoAdapters);
  await (error ? shiftClock.refreshTracking() : shiftClock.recordFixes(data.locations.map(convertLocation)));
});
