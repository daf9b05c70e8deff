import type { ReactNode } from 'react';
import { useCommonTexts } from '../../i18n/common-texts.ts';
import { Illustration, type IllustrationName } from '../../ui/images.tsx';
import { Row, Stack } from '../../ui/layout.tsx';
import { BackButton, Screen } from '../../ui/screen.tsx';
import { Heading, Text } from '../../ui/text.tsx';
import { SCREEN_MARGIN, useIsWideLayout } from '../../ui/theme.ts';
import { useSignInTexts } from './texts.ts';

const SERVICE_ILLUSTRATIONS: IllustrationName[][] = [
  ['restaurant', 'shop', 'car'],
  ['package', 'cash', 'phone'],
];

function ServiceTiles({ names, size }: { names: IllustrationName[]; size: number }): ReactNode {
  return (
    <Row gap={size / 4}>
      {names.map((name, index) => (
        <Stack
          key={name}
          flex={1}
          align="center"
          justify="center"
          background="background"
          radius={size > 40 ? 'sheet' : 'control'}
          style={{ aspectRatio: 1, transform: [{ rotate: index % 2 === 0 ? '-4deg' : '4deg' }] }}
        >
          <Illustration name={name} size={size} />
        </Stack>
      ))}
    </Row>
  );
}

function WelcomeHero(): ReactNode {
  const translate = useSignInTexts();
  const isWideLayout = useIsWideLayout();
  const tileRows = isWideLayout ? SERVICE_ILLUSTRATIONS : [SERVICE_ILLUSTRATIONS.flat()];
  return (
    <Stack gap={20} style={isWideLayout && { width: 380 }}>
      {tileRows.map((names, index) => (
        <ServiceTiles key={index} names={names} size={isWideLayout ? 72 : 30} />
      ))}
      <Stack gap={8} style={isWideLayout && { paddingTop: 20 }}>
        <Text variant="display" color="onPrimary">
          {translate('tagline')}
        </Text>
        <Text color="onPrimary">{translate('services')}</Text>
      </Stack>
    </Stack>
  );
}

interface WelcomeFrameProps {
  title: string;
  subtitle: string;
  /** Shows the hero on phones too. The wide layout always has it. */
  hasHero?: boolean;
  onBack?: () => void;
  headerActions?: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

/** The frame of the sign-in and onboarding screens. */
export function WelcomeFrame({
  title,
  subtitle,
  hasHero,
  onBack,
  headerActions,
  footer,
  children,
}: WelcomeFrameProps): ReactNode {
  const translateCommon = useCommonTexts();
  const isWideLayout = useIsWideLayout();
  const header = (
    <Row justify="space-between" wrap paddingX={SCREEN_MARGIN} paddingY={8}>
      {onBack ? (
        <BackButton onPress={onBack} />
      ) : (
        <Row gap={8}>
          <Illustration name="scooter" size={28} />
          <Text variant="heading">{translateCommon('appName')}</Text>
        </Row>
      )}
      {headerActions}
    </Row>
  );
  return (
    <Row flex={1} align="stretch">
      {isWideLayout && (
        <Stack role="complementary" flex={1} align="center" justify="center" background="primary">
          <WelcomeHero />
        </Stack>
      )}
      <Screen title={title} header={header} footer={!isWideLayout && footer}>
        <Stack gap={16} style={isWideLayout && { marginVertical: 'auto', paddingHorizontal: 32, paddingBottom: 48 }}>
          {hasHero && !isWideLayout && (
            <Stack background="primary" radius="sheet" paddingX={20} paddingY={24}>
              <WelcomeHero />
            </Stack>
          )}
          <Stack gap={4} paddingY={4}>
            <Heading variant="title">{title}</Heading>
            <Text color="mutedText">{subtitle}</Text>
          </Stack>
          {children}
          {isWideLayout && footer}
        </Stack>
      </Screen>
    </Row>
  );
}
