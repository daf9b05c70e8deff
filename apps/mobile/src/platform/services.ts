import type { NotificationData } from '@superapp/domain/contract/contact.ts';
import type { CountryCode, Language } from '@superapp/domain/countries.ts';
import type { NotificationChannel } from '@superapp/domain/enums.ts';
import type { Point } from '@superapp/domain/geo.ts';
import type { HttpRequest } from '@superapp/domain/http-request.ts';
import type { ComponentType } from 'react';
import { createRequiredContext } from './create-required-context.ts';
import type { MapViewProps } from './map.ts';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Private storage for data that is too large for `KeyValueStorage`. */
export interface FileStorage {
  /** Resolves to undefined if the file does not exist. */
  readFile(name: string): Promise<Uint8Array | undefined>;
  writeFile(name: string, bytes: Uint8Array): Promise<void>;
  deleteFile(name: string): Promise<void>;
}

export interface NetworkMonitor {
  /** Reports false only when the device is known to be offline. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export interface DevicePosition extends Point {
  heading: number;
  /** By the device's clock. */
  timestampMs: number;
}

export interface LocationService {
  /** Prompts if needed. Resolves to whether the permission is granted. */
  requestPermission(): Promise<boolean>;
  /** Rejects if no position is available. */
  getCurrentPosition(): Promise<DevicePosition>;
  /** Resolves to the function that stops watching. */
  watchPosition(listener: (position: DevicePosition) => void): Promise<() => void>;
}

export interface BackgroundLocation {
  /** Call it at the top level of the entry point, because the system can start the app without mounting it. */
  defineTask(handlePosition: (position: DevicePosition) => Promise<void>): void;
  /** Call it in the foreground. Android shows `notice` for as long as the updates run. */
  startUpdates(notice: { title: string; body: string }): Promise<void>;
  stopUpdates(): Promise<void>;
}

/** `denied`: the system no longer shows its prompt. */
export type PushPermission = 'granted' | 'undetermined' | 'denied';
export type PushData = NotificationData & { userId: string };

export interface PushService {
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<void>;
  /** Creates or renames Android's notification channels. */
  createChannels(getName: (channel: NotificationChannel) => string): Promise<void>;
  getToken(): Promise<string>;
  /** `onTap` also receives the tap that launched the app. Returns the unsubscribe function. */
  subscribe(listeners: { onTap(data: PushData): void; shouldShowInForeground(data: PushData): boolean }): () => void;
}

export interface Photo {
  /** A local URI for previews. */
  uri: string;
  /** JPEG data, already downscaled. */
  bytes: Uint8Array;
}

interface PhotoPicker {
  pickPhoto(source: 'camera' | 'library'): Promise<Photo | 'cancelled' | 'denied'>;
}

export interface LocalFile {
  name: string;
  bytes: Uint8Array;
}

export interface QrScannerProps {
  /** Called once per mount. Remount the scanner to scan again. */
  onScan(text: string): void;
  /** The camera permission is denied, or there is no camera. */
  onUnavailable(): void;
}

export interface Monitoring {
  captureError(error: unknown): void;
  /** `data` must not contain card fields, codes or tokens. */
  addBreadcrumb(category: string, message: string, data?: Record<string, string | number>): void;
}

/** Everything that depends on the device or the deployment. An entry point creates it and passes it to `App`. */
export interface AppServices {
  /** Without a trailing slash. */
  apiUrl: string;
  /** The path under which the web app is served, such as `/app`. Empty at the root and on phones. */
  basePath: string;
  /** The address of the web app, for links that other people open. Without a trailing slash. */
  webAppUrl: string;
  /** URL prefixes that open the app. */
  linkPrefixes: string[];
  deviceLanguage: Language;
  deviceCountry: CountryCode | null;
  fetch(url: string, init: RequestInit): Promise<Response>;
  /** Like `fetch`, and reports the fraction of the body that has been sent. The response has no headers. */
  upload(
    url: string,
    request: Omit<HttpRequest, 'path'> & { signal: AbortSignal },
    onProgress: (fraction: number) => void,
  ): Promise<Response>;
  createWebSocket(url: string): WebSocket;
  createUuid(): string;
  loadFonts(): Promise<void>;
  /** Web only: caches the app's files, so that it starts without a connection. */
  enableOfflineStart?(): void;
  /** Web only: tells screen readers and the browser's translator the language of the page. */
  setDocumentLanguage?(language: Language): void;
  /** Web only: reports Back while a sheet is open. Returns the unsubscribe function. */
  watchCloseRequests?(listener: () => void): () => void;
  openUrl(url: string): Promise<void>;
  /** Null where the platform has no settings screen for the app. */
  openSettings: (() => Promise<void>) | null;
  /** Opens the system's share sheet, or copies the text where there is none. */
  shareText(text: string): Promise<'shared' | 'copied'>;
  playAlertSound(): void;
  /** Rejects with `spreadsheet_too_large`, as the server would, before reading an oversized file. */
  pickFile(): Promise<LocalFile | 'cancelled'>;
  saveFile(file: LocalFile): Promise<void>;
  storage: KeyValueStorage;
  /** Holds the session. */
  secureStorage: KeyValueStorage;
  files: FileStorage;
  network: NetworkMonitor;
  location: LocationService;
  /** Null in browsers and in Expo Go. */
  backgroundLocation: BackgroundLocation | null;
  /** Null in browsers, in Expo Go and in a build without an EAS project. */
  push: PushService | null;
  photoPicker: PhotoPicker;
  monitoring: Monitoring;
  /** Fills its parent. */
  MapView: ComponentType<MapViewProps>;
  /** Fills its parent. */
  QrScanner: ComponentType<QrScannerProps>;
}

export const [ServicesContext, useServices] = createRequiredContext<AppServices>('ServicesContext');
