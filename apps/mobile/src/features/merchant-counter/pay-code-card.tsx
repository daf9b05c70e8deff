import Download from 'lucide-react-native/icons/download';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import type Svg from 'react-native-svg';
import { decodeBase64 } from '../../platform/decode-base64.ts';
import { useServices } from '../../platform/services.ts';
import { Button } from '../../ui/button.tsx';
import { Card, Stack } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { useColors } from '../../ui/theme.ts';
import { useShowErrorToast } from '../../ui/toast.tsx';
import { useCounterTexts } from './texts.ts';

const QR_CODE_SIZE = 256;
/** On iOS the length is in points, and react-native-svg enlarges the canvas without scaling the drawing. */
const SAVED_IMAGE_LENGTH = Platform.OS === 'ios' ? QR_CODE_SIZE : 1024;
const SAVED_IMAGE_SIZE = { width: SAVED_IMAGE_LENGTH, height: SAVED_IMAGE_LENGTH };
/** At least four modules wide, as the QR standard requires. */
const QUIET_ZONE_WIDTH = 24;

interface PayCodeCardProps {
  payCode: string;
  shortCode: string;
  title: string;
  /** Adds a button that saves the QR code as a PNG file. */
  canSaveImage?: boolean;
  children: ReactNode;
}

export function PayCodeCard({ payCode, shortCode, title, canSaveImage, children }: PayCodeCardProps): ReactNode {
  const translate = useCounterTexts();
  const colors = useColors();
  const services = useServices();
  const showErrorToast = useShowErrorToast();
  const [svg, setSvg] = useState<Svg | null>(null);
  const middleIndex = Math.ceil(shortCode.length / 2);

  function saveImage(base64: string): void {
    services.saveFile({ name: `qr-${shortCode}.png`, bytes: decodeBase64(base64) }).catch(showErrorToast);
  }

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
        style={{ overflow: 'hidden' }}
      >
        <QRCode
          value={payCode}
          size={QR_CODE_SIZE}
          quietZone={QUIET_ZONE_WIDTH}
          getRef={setSvg}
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
      {canSaveImage && (
        <Button
          size="small"
          icon={Download}
          label={translate('saveImage')}
          onPress={() => svg?.toDataURL(saveImage, SAVED_IMAGE_SIZE)}
        />
      )}
    </Card>
  );
}
