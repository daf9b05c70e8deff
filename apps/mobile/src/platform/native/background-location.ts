import { ACTIVE_POSITION_INTERVAL_MS } from '@superapp/domain/timeouts.ts';
import type * as ExpoLocation from 'expo-location';
import type * as ExpoTaskManager from 'expo-task-manager';
import { convertToDevicePosition } from '../expo/device-position.ts';
import type { BackgroundLocation, Monitoring } from '../services.ts';

const TASK_NAME = 'courier-position';

/** Android runs the task in a foreground service and iOS shows its indicator, so neither needs "Always" permission. */
export function createBackgroundLocation(
  location: typeof ExpoLocation,
  taskManager: typeof ExpoTaskManager,
  monitoring: Monitoring,
): BackgroundLocation {
  let lastChange: Promise<unknown> = Promise.resolve();
  /** Keeps a stop from overtaking the start before it. */
  function enqueueChange(applyChange: () => Promise<void>): Promise<void> {
    const change = lastChange.then(applyChange);
    lastChange = change.catch(() => undefined);
    return change;
  }

  return {
    defineTask(handlePosition) {
      taskManager.defineTask<{ locations?: ExpoLocation.LocationObject[] } | null>(TASK_NAME, async ({ data }) => {
        // An error event has no locations. The system keeps trying, and Tracking shows the delay meanwhile.
        const reading = data?.locations?.at(-1);
        if (reading) await handlePosition(convertToDevicePosition(reading)).catch(monitoring.captureError);
      });
    },
    startUpdates: ({ title, body }) =>
      enqueueChange(async () => {
        if (!(await location.getForegroundPermissionsAsync()).granted) return;
        await location.startLocationUpdatesAsync(TASK_NAME, {
          accuracy: location.Accuracy.High,
          activityType: location.ActivityType.AutomotiveNavigation,
          timeInterval: ACTIVE_POSITION_INTERVAL_MS,
          distanceInterval: 0,
          // The iOS module defaults to true, and does not resume paused updates in the background.
          pausesUpdatesAutomatically: false,
          showsBackgroundLocationIndicator: true,
          foregroundService: { notificationTitle: title, notificationBody: body, killServiceOnDestroy: false },
        });
      }),
    // Stopping a task that has not started throws.
    stopUpdates: () =>
      enqueueChange(async () => {
        if (await location.hasStartedLocationUpdatesAsync(TASK_NAME))
          await location.stopLocationUpdatesAsync(TASK_NAME);
      }),
  };
}
