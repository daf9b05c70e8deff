import { calculateBounds } from '@superapp/mobile/platform/expo/map-camera.ts';
import { createNetworkMonitor } from '@superapp/mobile/platform/expo/network-monitor.ts';
import { createPhotoPicker } from '@superapp/mobile/platform/expo/photo-picker.ts';
import { createSentryMonitoring } from '@superapp/mobile/platform/expo/sentry-monitoring.ts';
import { createBackgroundLocation } from '@superapp/mobile/platform/native/background-location.ts';
import { createNativeFileStorage } from '@superapp/mobile/platform/native/native-file-storage.ts';
import { createNativeLocation } from '@superapp/mobile/platform/native/native-location.ts';
import { createNativePush } from '@superapp/mobile/platform/native/native-push.ts';
import { describe, expect, onTestFinished, test, vi } from 'vitest';

describe('location', () => {
  const NOTICE = { title: 'Job in progress', body: 'Sharing' };

  function createLibrary({ granted = true } = {}) {
    const library = {
      Accuracy: { High: 4 },
      ActivityType: { AutomotiveNavigation: 2 },
      taskOptions: null,
      getForegroundPermissionsAsync: async () => ({ granted, canAskAgain: true }),
      requestForegroundPermissionsAsync: vi.fn(async () => ({ granted })),
      getCurrentPositionAsync: () => new Promise(() => undefined),
      hasStartedLocationUpdatesAsync: async () => library.taskOptions !== null,
      startLocationUpdatesAsync: async (_name, options) => void (library.taskOptions = options),
      async stopLocationUpdatesAsync() {
        if (!library.taskOptions) throw new Error('TaskNotFoundException');
        library.taskOptions = null;
      },
    };
    return library;
  }

  test('starts a foreground service that never pauses, and a stop never overtakes a start', async () => {
    const library = createLibrary();
    const { startUpdates, stopUpdates } = createBackgroundLocation(library);
    await stopUpdates();
    await Promise.all([startUpdates(NOTICE), stopUpdates()]);
    expect(library.taskOptions).toBeNull();
    await startUpdates(NOTICE);
    expect(library.taskOptions).toMatchObject({
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      foregroundService: { notificationTitle: NOTICE.title, killServiceOnDestroy: false },
    });
  });

  test('the task passes on the newest position of a batch, ignores errors, and never throws', async () => {
    const [defineTask, captureError] = [vi.fn(), vi.fn()];
    const handlePosition = vi.fn().mockRejectedValue(new Error('The keychain is locked'));
    createBackgroundLocation(createLibrary(), { defineTask }, { captureError }).defineTask(handlePosition);
    const [[, runTask]] = defineTask.mock.calls;

    await runTask({ data: null, error: { message: 'kCLErrorLocationUnknown' } });
    const locations = [1, 2].map((timestamp) => ({ timestamp, coords: { latitude: 14, longitude: -87, heading: -1 } }));
    await runTask({ data: { locations } });
    expect(handlePosition.mock.calls).toEqual([[{ lat: 14, lng: -87, heading: 0, timestampMs: 2 }]]);
    expect(captureError).toHaveBeenCalledOnce();
  });

  test.each([true, false])('prompts and starts updates according to granted=%s', async (granted) => {
    const library = createLibrary({ granted });
    expect(await createNativeLocation(library).requestPermission()).toBe(granted);
    expect(library.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(granted ? 0 : 1);
    await createBackgroundLocation(library).startUpdates(NOTICE);
    expect(library.taskOptions !== null).toBe(granted);
  });

  test('a position request times out', async () => {
    vi.useFakeTimers();
    onTestFinished(() => void vi.useRealTimers());
    const position = createNativeLocation(createLibrary()).getCurrentPosition();
    vi.runAllTimers();
    await expect(position).rejects.toThrow('No position within 15000 ms');
  });
});

describe('push', () => {
  const createNotification = (orderId) => ({ request: { identifier: orderId, content: { data: { orderId } } } });

  test.each([
    [{ granted: true, status: 'granted', canAskAgain: true }, 'granted'],
    [{ granted: true, status: 'denied', canAskAgain: true }, 'denied'],
    [{ granted: false, status: 'denied', canAskAgain: true }, 'undetermined'],
    [{ granted: false, status: 'denied', canAskAgain: false }, 'denied'],
  ])('reads the permission %j as %s', async (response, expectedPermission) => {
    const library = { PermissionStatus: { GRANTED: 'granted' }, getPermissionsAsync: async () => response };
    expect(await createNativePush(library).getPermission()).toBe(expectedPermission);
  });

  test('creates every channel that the server uses', async () => {
    const library = { AndroidImportance: { HIGH: 6, MAX: 7 }, setNotificationChannelAsync: vi.fn() };
    await createNativePush(library).createChannels((channel) => channel.toUpperCase());
    expect(library.setNotificationChannelAsync.mock.calls).toMatchObject([
      ['orders', { name: 'ORDERS', importance: 6 }],
      ['requests', { importance: 7 }],
      ['messages', { importance: 6 }],
    ]);
  });

  test('reports the launching tap once and later taps, and lets the app hide a foreground notification', async () => {
    const library = {
      getLastNotificationResponse: () => ({ notification: createNotification('cold') }),
      clearLastNotificationResponse: vi.fn(),
      setNotificationHandler: vi.fn(),
      addNotificationResponseReceivedListener: vi.fn(),
    };
    const onTap = vi.fn();
    createNativePush(library).subscribe({ onTap, shouldShowInForeground: () => false });
    const [[emitResponse]] = library.addNotificationResponseReceivedListener.mock.calls;
    for (const orderId of ['cold', 'warm']) emitResponse({ notification: createNotification(orderId) });

    expect(onTap.mock.calls).toEqual([[{ orderId: 'cold' }], [{ orderId: 'warm' }]]);
    const [[{ handleNotification }]] = library.setNotificationHandler.mock.calls;
    expect(await handleNotification(createNotification('warm'))).toMatchObject({ shouldShowBanner: false });
  });
});

describe('photo picker', () => {
  function createPicker(assets, resize) {
    const library = {
      requestCameraPermissionsAsync: async () => ({ granted: false }),
      launchImageLibraryAsync: async () => ({ canceled: assets === null, assets }),
    };
    const image = { saveAsync: async () => ({ uri: 'file:///small.jpg', base64: 'AQID' }) };
    const ImageManipulator = { manipulate: () => ({ resize, renderAsync: async () => image }) };
    return createPhotoPicker(library, { ImageManipulator, SaveFormat: { JPEG: 'jpeg' } });
  }

  test('needs the permission only for the camera, and reports a cancellation', async () => {
    const { pickPhoto } = createPicker(null);
    expect([await pickPhoto('camera'), await pickPhoto('library')]).toEqual(['denied', 'cancelled']);
  });

  test.each([
    [4000, 3000, [{ width: 1280 }]],
    [3000, 4000, [{ height: 1280 }]],
    [1280, 720, []],
  ])('resizes a photo of %i × %i px with %j', async (width, height, expectedSizes) => {
    const resize = vi.fn();
    const photo = await createPicker([{ width, height }], resize).pickPhoto('library');
    expect(resize.mock.calls.flat()).toEqual(expectedSizes);
    expect(photo).toEqual({ uri: 'file:///small.jpg', bytes: Uint8Array.of(1, 2, 3) });
  });
});

test('the network counts as online while its state is unknown, and is checked again in the foreground', async () => {
  const netInfo = { configure: vi.fn(), addEventListener: vi.fn(), refresh: vi.fn() };
  const appState = { addEventListener: vi.fn() };
  const listener = vi.fn();
  createNetworkMonitor(netInfo, appState, 'https://api.example.com').subscribe(listener);
  const [[{ reachabilityUrl, reachabilityTest }]] = netInfo.configure.mock.calls;
  const [[emitNetworkState]] = netInfo.addEventListener.mock.calls;
  const [[, emitAppState]] = appState.addEventListener.mock.calls;

  emitNetworkState({ isConnected: null, isInternetReachable: null });
  emitNetworkState({ isConnected: true, isInternetReachable: false });
  emitNetworkState({ isConnected: false, isInternetReachable: null });
  expect(listener.mock.calls.flat()).toEqual([true, false, false]);
  for (const state of ['background', 'active']) emitAppState(state);
  expect(netInfo.refresh).toHaveBeenCalledOnce();
  expect(reachabilityUrl).toBe('https://api.example.com/health');
  expect([await reachabilityTest({ status: 429 }), await reachabilityTest({ status: 503 })]).toEqual([true, false]);
});

test("a map's bounds contain every point, and span at least 0.008°", () => {
  const points = [14, 14.2].map((lat) => ({ lat, lng: -87 }));
  expect(calculateBounds(points)).toEqual({ south: 14, north: 14.2, west: -87.004, east: -86.996 });
});

test('file storage tolerates a missing file and turns an exception into a rejection', async () => {
  const throwError = () => {
    throw new Error('ENOSPC');
  };
  const files = createNativeFileStorage(() => ({
    exists: false,
    bytes: throwError,
    delete: throwError,
    create: throwError,
  }));
  expect(await files.readFile('photo')).toBeUndefined();
  await files.deleteFile('photo');
  await expect(files.writeFile('photo', new Uint8Array(1))).rejects.toThrow('ENOSPC');
});

test("a Sentry event keeps the app's breadcrumbs and nothing that could hold card data", () => {
  const cardNumber = '4242424242424242';
  const library = { init: vi.fn(), addBreadcrumb: vi.fn() };
  createSentryMonitoring(library, 'dsn').addBreadcrumb('command', 'POST /orders', { statusCode: 402 });
  const [[{ beforeSend, beforeBreadcrumb, sendDefaultPii }]] = library.init.mock.calls;
  const [[ownBreadcrumb]] = library.addBreadcrumb.mock.calls;
  const automaticBreadcrumb = { category: 'console', message: cardNumber };

  const event = beforeSend({
    request: { data: cardNumber },
    extra: { cardNumber },
    contexts: { state: { cardNumber } },
    breadcrumbs: [automaticBreadcrumb, ownBreadcrumb],
  });
  expect(event.breadcrumbs).toMatchObject([{ message: 'POST /orders', data: { statusCode: 402 } }]);
  expect(JSON.stringify(event)).not.toContain(cardNumber);
  expect([beforeBreadcrumb(automaticBreadcrumb), sendDefaultPii]).toEqual([null, false]);
});
