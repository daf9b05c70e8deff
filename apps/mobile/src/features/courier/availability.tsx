import { useState, type ReactNode } from 'react';
import { useApiClient } from '../../api/connection.ts';
import { useUpdateCourierState } from '../../api/courier-state.ts';
import { buildPositionReport } from '../../api/position-reports.ts';
import { useServices } from '../../platform/services.ts';
import { Touchable } from '../../ui/layout.tsx';
import { SwitchIndicator } from '../../ui/list-row.tsx';
import { Text } from '../../ui/text.tsx';
import { useShowErrorToast } from '../../ui/toast.tsx';
import { MAP_PILL_LAYOUT } from './map-pill-layout.ts';
import { readPosition, useLocationError } from './position-reporter.ts';
import { useCourierTexts } from './texts.ts';

interface AvailabilityControl {
  setOnline: (isOnline: boolean) => void;
  isChanging: boolean;
}

/** Going online needs a position, so it fails while location is denied or unavailable. */
export function useAvailabilityControl(): AvailabilityControl {
  const { location } = useServices();
  const apiClient = useApiClient();
  const showErrorToast = useShowErrorToast();
  const updateState = useUpdateCourierState();
  const [, setLocationError] = useLocationError();
  const [isChanging, setIsChanging] = useState(false);

  async function goOnline(): Promise<void> {
    const sample = await readPosition(location);
    if (typeof sample === 'string') return setLocationError(sample);
    await updateState.mutateAsync({ online: true, ...buildPositionReport(apiClient, sample) });
  }

  function setOnline(isOnline: boolean): void {
    setIsChanging(true);
    setLocationError(undefined);
    const change = isOnline ? goOnline() : updateState.mutateAsync({ online: false });
    void change.catch(showErrorToast).finally(() => setIsChanging(false));
  }

  return { setOnline, isChanging };
}

export function OnlineSwitch({
  isOnline,
  setOnline,
  isChanging,
}: AvailabilityControl & { isOnline: boolean }): ReactNode {
  const translate = useCourierTexts();
  return (
    <Touchable
      {...MAP_PILL_LAYOUT}
      background={isOnline ? 'primaryTint' : 'raised'}
      border={isOnline ? 'primary' : 'raised'}
      style={[MAP_PILL_LAYOUT.style, { flexShrink: 0, maxWidth: '64%' }]}
      role="switch"
      aria-label={translate('online')}
      aria-checked={isOnline}
      disabled={isChanging}
      onPress={() => setOnline(!isOnline)}
    >
      <Text variant="label" color={isOnline ? 'primary' : 'text'} numberOfLines={1} style={{ flexShrink: 1 }}>
        {translate(isOnline ? 'online' : 'offline')}
      </Text>
      <SwitchIndicator isOn={isOnline} />
    </Touchable>
  );
}
