import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactNode } from 'react';
import { Notice } from '../../ui/notice.tsx';
import { useOpenSettingsAction } from '../../ui/use-open-settings-action.ts';
import { useLocationError } from './position-reporter.ts';
import { useCourierTexts } from './texts.ts';

export function LocationNotice(): ReactNode {
  const translate = useCourierTexts();
  const openSettingsAction = useOpenSettingsAction();
  const [locationError] = useLocationError();
  if (!locationError) return null;
  return (
    <Notice
      tone="danger"
      icon={LocateOff}
      message={translate(`location.${locationError}`)}
      action={openSettingsAction}
    />
  );
}
