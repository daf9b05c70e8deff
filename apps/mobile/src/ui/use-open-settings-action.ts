import { focusManager } from '@tanstack/react-query';
import { useCommonTexts } from '../i18n/common-texts.ts';
import { useServices } from '../platform/services.ts';
import { useRequestConfirmation } from './dialog.tsx';
import type { Action } from './notice.tsx';
import { useShowErrorToast } from './toast.tsx';

function waitForForeground(): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = focusManager.subscribe((isFocused) => {
      if (!isFocused) return;
      unsubscribe();
      resolve();
    });
  });
}

/**
 * The action of a notice about a denied permission. A page cannot open the browser's settings, so there it shows
 * instructions. `onReturn` is called when the user comes back, to try the denied operation again.
 */
export function useOpenSettingsAction(onReturn?: () => void): Action {
  const translate = useCommonTexts();
  const showErrorToast = useShowErrorToast();
  const requestConfirmation = useRequestConfirmation();
  const { openSettings } = useServices();

  async function showSettings(): Promise<void> {
    if (openSettings) await openSettings().then(waitForForeground);
    else
      await requestConfirmation({
        title: translate('allowInBrowser'),
        message: translate('allowInBrowserMessage'),
        confirmLabel: translate('done'),
      });
    onReturn?.();
  }
  return {
    label: translate(openSettings ? 'openSettings' : 'allowInBrowser'),
    onPress: () => void showSettings().catch(showErrorToast),
  };
}
