import { Suspense, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { SchematicMap } from '../expo/schematic-map.tsx';
import { createLazyComponent, resetFailedChunks } from '../lazy-component.tsx';
import { createLazyGazetteerComponent } from '../lazy-gazetteer.ts';
import type { QrScannerProps } from '../services.ts';
import type { WebMapProps } from './web-map.tsx';

const WebMap = createLazyGazetteerComponent(async () => (await import('./web-map.tsx')).WebMap);
const WebQrScanner = createLazyComponent(async () => (await import('./load-qr-scanner.ts')).loadQrScanner());

let isWebGlSupported: boolean | undefined;

function detectWebGl(): boolean {
  if (isWebGlSupported !== undefined) return isWebGlSupported;
  const canvas = document.createElement('canvas');
  const context = canvas.getContext('webgl2') ?? canvas.getContext('webgl');
  context?.getExtension('WEBGL_lose_context')?.loseContext();
  isWebGlSupported = context !== null;
  return isWebGlSupported;
}

/** The rest of the screen stays usable while MapLibre downloads, and if the download fails. */
export function LazyMap(props: WebMapProps): ReactNode {
  if (!detectWebGl()) return <SchematicMap {...props} />;
  return (
    <ErrorBoundary fallback={<SchematicMap {...props} />} onError={resetFailedChunks}>
      <Suspense>
        <WebMap {...props} />
      </Suspense>
    </ErrorBoundary>
  );
}

export function LazyQrScanner(props: QrScannerProps): ReactNode {
  function handleError(): void {
    resetFailedChunks();
    props.onUnavailable();
  }
  return (
    <ErrorBoundary fallback={null} onError={handleError}>
      <Suspense>
        <WebQrScanner {...props} />
      </Suspense>
    </ErrorBoundary>
  );
}
