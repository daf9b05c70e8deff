import { Suspense, type ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useServices } from '../platform/services.ts';
import { resetFailedChunks } from '../platform/lazy-component.tsx';
import { ErrorState, LoadingState } from './states.tsx';

function CrashFallback({ error, resetErrorBoundary }: FallbackProps): ReactNode {
  return <ErrorState error={error} onRetry={resetErrorBoundary} />;
}

/** Contains a render error or a chunk that is loading, so that the rest of the app stays usable. */
export function ScreenBoundary({ children }: { children: ReactNode }): ReactNode {
  const { monitoring } = useServices();
  return (
    <ErrorBoundary
      FallbackComponent={CrashFallback}
      onError={(error) => monitoring.captureError(error)}
      onReset={resetFailedChunks}
    >
      <Suspense fallback={<LoadingState />}>{children}</Suspense>
    </ErrorBoundary>
  );
}
