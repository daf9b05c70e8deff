import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useMemo, type ReactNode } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useConnectionStatus, useIsOnline } from '../api/connection.ts';
import { useCommonTexts } from '../i18n/common-texts.ts';
import { Icon } from './icon.tsx';
import { Row } from './layout.tsx';
import { Text } from './text.tsx';
import { SCREEN_MARGIN } from './theme.ts';
import { useDebouncedValue } from './use-debounced-value.ts';

/** A socket that reconnects within this time shows no banner. */
const DISCONNECTION_GRACE_MS = 2000;

/** Shows a banner above its children while the device is offline or the socket is disconnected. */
export function ConnectionBanner({ children }: { children: ReactNode }): ReactNode {
  const translate = useCommonTexts();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const isDisconnected = useConnectionStatus() === 'disconnected';
  const hasGraceElapsed = useDebouncedValue(isDisconnected, DISCONNECTION_GRACE_MS);
  const isVisible = !isOnline || (isDisconnected && hasGraceElapsed);
  const childInsets = useMemo(() => (isVisible ? { ...insets, top: 0 } : insets), [insets, isVisible]);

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
            {translate(isOnline ? 'reconnectingBanner' : 'offlineBanner')}
          </Text>
        </Row>
      )}
      <SafeAreaInsetsContext value={childInsets}>{children}</SafeAreaInsetsContext>
    </>
  );
}
