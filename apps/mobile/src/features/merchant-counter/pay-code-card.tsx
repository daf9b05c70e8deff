import type { ReactNode } from 'react';
import QRCode from 'react-native-qrcode-svg';
import { Card, Stack } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { useColors } from '../../ui/theme.ts';
import { useCounterTexts } from './texts.ts';

const QR_CODE_SIZE = 216;
/** At least four modules wide, as the QR standard requires. */
const QUIET_ZONE_WIDTH = 20;

interface PayCodeCardProps {
  payCode: string;
  shortCode: string;
  title: string;
  children: ReactNode;
}

export function PayCodeCard({ payCode, shortCode, title, children }: PayCodeCardProps): ReactNode {
  const translate = useCounterTexts();
  const colors = useColors();
  const middleIndex = Math.ceil(shortCode.length / 2);
  return (
    <Card align="center" background="primaryTint" border="primaryTint" radius="sheet" padding={20}>
      <Text variant="title" align="center" isNumeric>
        {title}
      </Text>
      <Stack
        role="img"
        accessible
        aria-label={translate('qrLabel')}
        background="codeBackground"
        radius="card"
        padding={QUIET_ZONE_WIDTH}
      >
        <QRCode
          value={payCode}
          size={QR_CODE_SIZE}
          color={colors.codeForeground}
          backgroundColor={colors.codeBackground}
        />
      </Stack>
      <Stack role="group" accessible aria-label={`${translate('shortCode')}: ${shortCode}`} align="center">
        <Text variant="caption">{translate('shortCode')}</Text>
        <Text variant="title" selectable style={{ letterSpacing: 3 }}>
          {`${shortCode.slice(0, middleIndex)} ${shortCode.slice(middleIndex)}`}
        </Text>
      </Stack>
      {children}
    </Card>
  );
}
