import type { Language } from '@superapp/domain/countries.ts';
import type { i18n as I18n } from 'i18next';
import { useAtomValue } from 'jotai';
import { useMemo, useSyncExternalStore, type ReactNode } from 'react';
import { I18nextProvider, useTranslation } from 'react-i18next';
import { Appearance, useWindowDimensions } from 'react-native';
import { TextsContext } from '../i18n/i18n.ts';
import { displayedRoleAtom } from '../state/session.ts';
import {
  ColorsContext,
  COURIER_TOUCH_TARGET_SIZE,
  getColors,
  IsWideLayoutContext,
  TOUCH_TARGET_SIZE,
  TouchTargetSizeContext,
  WIDE_LAYOUT_MIN_WIDTH,
} from './theme.ts';

/** react-native-web's `useColorScheme` resubscribes on every render, and so misses a change during one. */
function subscribeToAppearance(listener: () => void): () => void {
  const subscription = Appearance.addChangeListener(listener);
  return () => subscription.remove();
}

/** Subscribes once to the language, colour scheme, window width and role, which nearly every component reads. */
export function PresentationProvider({ i18n, children }: { i18n: I18n; children: ReactNode }): ReactNode {
  const language = useTranslation(undefined, { i18n }).i18n.language as Language;
  const texts = useMemo(() => ({ i18n, language, translatorsByNamespace: new Map() }), [i18n, language]);
  const colors = getColors(useSyncExternalStore(subscribeToAppearance, () => Appearance.getColorScheme() === 'dark'));
  const isWideLayout = useWindowDimensions().width >= WIDE_LAYOUT_MIN_WIDTH;
  const touchTargetSize = useAtomValue(displayedRoleAtom) === 'courier' ? COURIER_TOUCH_TARGET_SIZE : TOUCH_TARGET_SIZE;
  return (
    <I18nextProvider i18n={i18n}>
      <TextsContext value={texts}>
        <ColorsContext value={colors}>
          <IsWideLayoutContext value={isWideLayout}>
            <TouchTargetSizeContext value={touchTargetSize}>{children}</TouchTargetSizeContext>
          </IsWideLayoutContext>
        </ColorsContext>
      </TextsContext>
    </I18nextProvider>
  );
}
