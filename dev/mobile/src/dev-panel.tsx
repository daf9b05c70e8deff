import type { DevClient } from '@superapp/dev-server/dev-client.ts';
import { sessionAtom } from '@superapp/mobile/state/session.ts';
import { Icon } from '@superapp/mobile/ui/icon.tsx';
import { Divider, Row, Stack, Touchable } from '@superapp/mobile/ui/layout.tsx';
import { Text } from '@superapp/mobile/ui/text.tsx';
import { SCREEN_MARGIN } from '@superapp/mobile/ui/theme.ts';
import { useAtom, useAtomValue } from 'jotai';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { isDrivingAtom, latestCodeAtom } from './dev-state.ts';
import { AccountsSection, CardsSection, GpsSection, SimulatorSection } from './panel-sections.tsx';
import { useDevTexts } from './texts.ts';

const BAR_ITEM_LAYOUT = { direction: 'row', gap: 6, paddingX: SCREEN_MARGIN, paddingY: 6 } as const;

/** The tool that the current screen most likely needs. */
function BarShortcut(): ReactNode {
  const translate = useDevTexts();
  const latestCode = useAtomValue(latestCodeAtom);
  const isCourier = useAtomValue(sessionAtom)?.user.role === 'courier';
  const [isDriving, setIsDriving] = useAtom(isDrivingAtom);

  if (isCourier && !latestCode) {
    return (
      <Touchable {...BAR_ITEM_LAYOUT} role="checkbox" aria-checked={isDriving} onPress={() => setIsDriving(!isDriving)}>
        <Icon icon={isDriving ? SquareCheck : Square} size={16} color="primary" />
        <Text variant="captionStrong" color="primary">
          {translate('drive')}
        </Text>
      </Touchable>
    );
  }
  return (
    <Stack
      {...BAR_ITEM_LAYOUT}
      aria-live="polite"
      background={latestCode ? 'highlightTint' : undefined}
      style={{ flexShrink: 1 }}
    >
      {latestCode ? (
        <Text variant="captionStrong" color="highlight" isNumeric selectable>
          {translate('latestCode', { code: latestCode })}
        </Text>
      ) : (
        <Text variant="caption" numberOfLines={1}>
          {translate('hint')}
        </Text>
      )}
    </Stack>
  );
}

/** Takes its own space above the app, so that it covers none of the app's controls. */
export function DevPanel({ client }: { client: DevClient }): ReactNode {
  const translate = useDevTexts();
  const { top } = useSafeAreaInsets();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Stack
      role="complementary"
      aria-label={translate('title')}
      background="background"
      style={{ paddingTop: top, maxHeight: '50%' }}
    >
      <Row justify="space-between" background="surface">
        <Touchable
          {...BAR_ITEM_LAYOUT}
          aria-expanded={isExpanded}
          hitSlop={8}
          onPress={() => setIsExpanded(!isExpanded)}
        >
          <Text variant="captionStrong">{translate('title')}</Text>
          <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={16} />
        </Touchable>
        <BarShortcut />
      </Row>
      {isExpanded && (
        <ScrollView contentContainerStyle={{ flexDirection: 'row', flexWrap: 'wrap', gap: 20, padding: SCREEN_MARGIN }}>
          <AccountsSection client={client} onSignedIn={() => setIsExpanded(false)} />
          <CardsSection />
          <SimulatorSection client={client} />
          <GpsSection />
        </ScrollView>
      )}
      <Divider />
    </Stack>
  );
}
