import { useEffect } from 'react';
import { useIsInForeground } from '../../api/connection.ts';
import { useServices } from '../../platform/services.ts';
import { useCourierTexts } from './texts.ts';

/**
 * `isNeeded` is undefined while unknown. Unmounting does not stop the updates, because Android unmounts a background
 * app's screens to free memory. The task stops itself after a sign-out.
 */
export function useBackgroundLocation(isNeeded: boolean | undefined): void {
  const translate = useCourierTexts();
  const { backgroundLocation, monitoring } = useServices();
  // Android starts a foreground service only from the foreground.
  const isInForeground = useIsInForeground();
  useEffect(() => {
    if (isNeeded === false) backgroundLocation?.stopUpdates().catch(monitoring.captureError);
    if (!isNeeded || !isInForeground) return;
    const notice = { title: translate('backgroundTitle'), body: translate('backgroundMessage') };
    backgroundLocation?.startUpdates(notice).catch(monitoring.captureError);
  }, [backgroundLocation, isInForeground, isNeeded, monitoring, translate]);
}
