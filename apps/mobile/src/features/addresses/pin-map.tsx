import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '../../platform/services.ts';
import { Button } from '../../ui/button.tsx';
import { Stack } from '../../ui/layout.tsx';
import { useAddressTexts } from './texts.ts';
import type { MapPin } from './use-map-pin.ts';

const PIN_HEAD_SIZE = 30;
const PIN_STEM_HEIGHT = 16;

/** Fills its parent. The pin's tip marks the map's centre. */
export function PinMap({ pin }: { pin: MapPin }): ReactNode {
  const translate = useAddressTexts();
  const { MapView } = useServices();
  const { point, resetCount } = pin.camera;
  const framedPoints = useMemo(() => [{ lat: point.lat, lng: point.lng }], [point]);
  return (
    <>
      <MapView
        key={resetCount}
        accessibilityLabel={translate('map')}
        framedPoints={framedPoints}
        onCenterChange={pin.followCenter}
        onPress={pin.moveTo}
      />
      <Stack aria-hidden align="center" justify="center" style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }]}>
        <Stack align="center" style={{ marginBottom: PIN_HEAD_SIZE + PIN_STEM_HEIGHT }}>
          <Stack
            background="primary"
            radius="pill"
            padding={10}
            hasShadow
            style={{ width: PIN_HEAD_SIZE, height: PIN_HEAD_SIZE }}
          >
            <Stack flex={1} background="onPrimary" radius="pill" />
          </Stack>
          <Stack background="primary" style={{ width: 3, height: PIN_STEM_HEIGHT }} />
        </Stack>
      </Stack>
    </>
  );
}

export function LocateButton({ pin }: { pin: MapPin }): ReactNode {
  const translate = useAddressTexts();
  return (
    <Button
      variant="floating"
      size="small"
      icon={LocateFixed}
      label={translate('useLocation')}
      isLoading={pin.locationStatus === 'locating'}
      onPress={() => void pin.moveToDevicePosition()}
    />
  );
}
