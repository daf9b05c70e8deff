import LocateOff from 'lucide-react-native/icons/locate-off';
import { useState, type ReactNode } from 'react';
import { useApiClient } from '../../api/connection.ts';
import { useUpdateCourierState } from '../../api/courier-state.ts';
import { buildPositionReport } from '../../api/position-reports.ts';
import { useServices } from '../../platform/services.ts';
import { Touchable } from '../../ui/layout.tsx';
import { SwitchIndicator } from '../../ui/list-row.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Text } from '../../ui/text.tsx';
import { COURIER_TOUCH_TARGET_SIZE } from '../../ui/theme.ts';
import { useShowErrorToast } from '../../ui/toast.tsx';
import { useOpenSettingsAction } from '../../ui/use-open-settings-action.ts';
import { readPosition, useLocationProblem } from './position-reporter.ts';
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
  const [, setProblem] = useLocationProblem();
  const [isChanging, setIsChanging] = useState(false);

  async function goOnline(): Promise<void> {
    const sample = await readPosition(location);
    if (typeof sample === 'string') return setProblem(sample);
    await updateState.mutateAsync({ online: true, ...buildPositionReport(apiClient, sample) });
  }

  function setOnline(isOnline: boolean): void {
    setIsChanging(true);
    setProblem(undefined);
    const change = isOnline ? goOnline() : updateState.mutateAsync({ online: false });
    void change.catch(showErrorToast).finally(() => setIsChanging(false));
  }

  return { setOnline, isChanging };
}

export const MAP_PILL_LAYOUT = {
  direction: 'row',
  gap: 10,
  paddingX: 16,
  background: 'raised',
  radius: 'pill',
  hasShadow: true,
  style: { minHeight: COURIER_TOUCH_TARGET_SIZE, flexShrink: 1 },
} as const;

export function OnlineSwitch({
  isOnline,
  setOnline,
  isChanging,
}: AvailabilityControl & { isOnline: boolean }): ReactNode {
  const translate = useCourierTexts();
  return (
    <Touchable
      {...MAP_PILL_LAYOUT}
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

export function LocationNotice(): ReactNode {
  const translate = useCourierTexts();
  const openSettingsAction = useOpenSettingsAction();
  const [problem] = useLocationProblem();
  if (!problem) return null;
  return (
    <Notice tone="danger" icon={LocateOff} message={translate(`location.${problem}`)} action={openSettingsAction} />
  );
}
