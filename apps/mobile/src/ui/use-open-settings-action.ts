import { useCommonTexts } from '../i18n/common-texts.ts';
import { useServices } from '../platform/services.ts';
import type { Action } from './notice.tsx';
import { useShowErrorToast } from './toast.tsx';

/** The action of a notice about a denied permission. Undefined where the platform has no settings screen. */
export function useOpenSettingsAction(): Action | undefined {
  const translate = useCommonTexts();
  const showErrorToast = useShowErrorToast();
  const { openSettings } = useServices();
  if (!openSettings) return undefined;
  return { label: translate('openSettings'), onPress: () => void openSettings().catch(showErrorToast) };
}
