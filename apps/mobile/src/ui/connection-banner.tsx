import { useAtomValue } from 'jotai';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useMemo, type ReactNode } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useConnectionStatus, useIsOnline } from '../api/connection.ts';
import { useQueuedWrites } from '../api/queued-mutations.ts';
import { useCommonTexts } from '../i18n/common-texts.ts';
import { displayedRoleAtom } from '../state/session.ts';
import { Icon } from './icon.tsx';
import { KeyboardOffsetProvider } from './keyboard-avoiding-frame.tsx';
import { Row } from './layout.tsx';
import { Text } from './text.tsx';
import { SCREEN_MARGIN } from './theme.ts';
import { UnsentChangesBar } from './unsent-changes.tsx';
import { useDebouncedValue } from './use-debounced-value.ts';

/** A socket that reconnects within this time shows no banner. */
const DISCONNECTION_GRACE_MS = 2000;

/** Shows a banner above its children while the device is offline or disconnected, or has unsent changes. */
export function ConnectionBanner({ children }: { children: ReactNode }): ReactNode {
  const translate = useCommonTexts();
  const insets = useSafeAreaInsets();
  const displayedRole = useAtomValue(displayedRoleAtom);
  const isOnline = useIsOnline();
  const isDisconnected = useConnectionStatus() === 'disconnected';
  const hasGraceElapsed = useDebouncedValue(isDisconnected, DISCONNECTION_GRACE_MS);
  const isVisible = !isOnline || (isDisconnected && hasGraceElapsed);
  const unsentWrites = useQueuedWrites(({ status }) => status !== 'sending');
  const coversTop = isVisible || unsentWrites.length > 0;
  const childInsets = useMemo(() => (coversTop ? { ...insets, top: 0 } : insets), [insets, coversTop]);

  return (
    <>
      {isVisible && (
        <Row
          background="highlightTint"
          justify="center"
          gap={8}
          paddingX={SCREEN_MARGIN}
          paddingY={8}
          style={{ paddingTop: insets.top + 8 }}
        >
          <Icon icon={WifiOff} size={16} color="highlight" />
          <Text role="alert" aria-live="polite" variant="captionStrong" color="highlight" style={{ flexShrink: 1 }}>
            {translate(isOnline ? 'reconnectingBanner' : 'offlineBanner', { context: displayedRole })}
          </Text>
        </Row>
      )}
      {unsentWrites.length > 0 && <UnsentChangesBar writes={unsentWrites} topInset={isVisible ? 0 : insets.top} />}
      <SafeAreaInsetsContext value={childInsets}>
        <KeyboardOffsetProvider>{children}</KeyboardOffsetProvider>
      </SafeAreaInsetsContext>
    </>
  );
}
