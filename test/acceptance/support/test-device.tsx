import { randomUUID } from 'node:crypto';
import { View } from 'react-native';
import { createMemoryStorage } from '../../doubles/memory-storage.ts';
import { CITY_CENTER } from '../../support/fixture-values.ts';

/** A phone for `App`: real network clients, scripted hardware, and storage that outlives a render. */
export function createTestDevice(serviceOverrides = {}) {
  const { apiUrl, fetch, WebSocket } = globalThis.testEnvironment;
  const networkListeners = new Set();
  const positionListeners = new Set();
  const sockets = new Set();
  const files = createMemoryStorage();
  let isOnline = true;
  let areSocketsBlocked = false;
  let point = CITY_CENTER;
  const getPosition = () => ({ lat: point.lat, lng: point.lng, heading: 0, timestampMs: Date.now() });

  const device = {
    isLocationPermitted: true,
    /** What the photo picker returns. */
    nextPhoto: 'cancelled',
    /** What the file picker returns: `{ name, bytes }`. */
    nextFile: 'cancelled',
    savedFiles: [],
    /** If it returns true, the request reaches the server but its response is lost. */
    shouldLoseResponse: (_method, _path) => false,
    filesByName: files.valuesByKey,
    alertSoundCount: 0,
    openedUrls: [],
    sharedTexts: [],
    capturedErrors: [],

    setOnline(value) {
      isOnline = value;
      device.setSocketsBlocked(!value);
      networkListeners.forEach((listener) => listener(value));
    },
    setSocketsBlocked(value) {
      areSocketsBlocked = value;
      if (value) sockets.forEach((socket) => socket.terminate());
    },
    moveTo(nextPoint) {
      point = nextPoint;
      positionListeners.forEach((listener) => listener(getPosition()));
    },

    services: {
      apiUrl,
      basePath: '',
      webAppUrl: 'https://app.example.com',
      linkPrefixes: [],
      push: null,
      backgroundLocation: null,
      shareText: async (text) => void device.sharedTexts.push(text),
      deviceLanguage: 'en',
      deviceCountry: null,
      async fetch(url, init) {
        if (!isOnline) throw new TypeError('The device is offline');
        const response = await fetch(url, init);
        if (device.shouldLoseResponse(init.method, url.slice(apiUrl.length)))
          throw new TypeError('The response was lost');
        // Parsing here creates the objects in Jest's realm, where libraries recognise them as plain objects.
        return Object.assign(response, { json: async () => JSON.parse(await response.text()) });
      },
      upload: (url, init) => device.services.fetch(url, init),
      createWebSocket(url) {
        const socket = new WebSocket(url);
        sockets.add(socket);
        if (areSocketsBlocked) socket.terminate();
        return socket;
      },
      createUuid: randomUUID,
      loadFonts: async () => undefined,
      openUrl: async (url) => void device.openedUrls.push(url),
      openSettings: async () => void device.openedUrls.push('settings'),
      playAlertSound: () => void (device.alertSoundCount += 1),
      pickFile: async () => device.nextFile,
      saveFile: async (file) => void device.savedFiles.push(file),
      storage: createMemoryStorage(),
      secureStorage: createMemoryStorage(),
      files: { readFile: files.getItem, writeFile: files.setItem, deleteFile: files.removeItem },
      network: {
        subscribe(listener) {
          networkListeners.add(listener);
          listener(isOnline);
          return () => networkListeners.delete(listener);
        },
      },
      location: {
        requestPermission: async () => device.isLocationPermitted,
        getCurrentPosition: async () => getPosition(),
        async watchPosition(listener) {
          positionListeners.add(listener);
          listener(getPosition());
          return () => positionListeners.delete(listener);
        },
      },
      photoPicker: { pickPhoto: async () => device.nextPhoto },
      monitoring: { captureError: (error) => device.capturedErrors.push(error), addBreadcrumb: () => undefined },
      // Tests read and call the props: `screen.getByTestId('map').props.markers`.
      MapView: (props) => <View testID="map" {...props} />,
      QrScanner: (props) => <View testID="scanner" {...props} />,
      ...serviceOverrides,
    },
  };
  return device;
}
