import { useAtomValue } from 'jotai';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { joinDetails } from '../../i18n/formatters.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { selectedAddressAtom } from '../../state/selected-address.ts';
import { Icon } from '../../ui/icon.tsx';
import { Illustration } from '../../ui/images.tsx';
import { Row, Stack, Touchable } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Text } from '../../ui/text.tsx';
import { TOUCH_TARGET_SIZE } from '../../ui/theme.ts';
import { getPlaceName } from './place-name.ts';
import { useAddressTexts } from './texts.ts';

/** The selected address as a screen header. */
export function AddressSelector(): ReactNode {
  const translate = useAddressTexts();
  const navigation = useAppNavigation();
  const address = useAtomValue(selectedAddressAtom);
  return (
    <Touchable onPress={() => navigation.navigate('Address')} style={{ flexShrink: 1, minHeight: TOUCH_TARGET_SIZE }}>
      <Text variant="caption">{translate('deliverTo')}</Text>
      <Row gap={4}>
        <Text variant="heading" numberOfLines={1} style={{ flexShrink: 1 }}>
          {address ? joinDetails(address.label, getPlaceName(address)) : translate('chooseAddress')}
        </Text>
        <Icon icon={ChevronDown} />
      </Row>
    </Touchable>
  );
}

/** Renders nothing once an address is selected. */
export function AddressPrompt(): ReactNode {
  const translate = useAddressTexts();
  const navigation = useAppNavigation();
  if (useAtomValue(selectedAddressAtom)) return null;
  return (
    <Stack background="primaryTint" radius="card" paddingX={14} paddingY={4}>
      <ListRow
        leading={<Illustration name="pin" size={32} />}
        title={translate('promptTitle')}
        subtitle={translate('promptMessage')}
        onPress={() => navigation.navigate('Address')}
      />
    </Stack>
  );
}

/** The selected address as a row of an order form. */
export function DeliveryAddressRow(): ReactNode {
  const navigation = useAppNavigation();
  const address = useAtomValue(selectedAddressAtom);
  if (!address) return <AddressPrompt />;
  return (
    <Stack background="surface" radius="control" paddingX={14}>
      <ListRow
        icon={MapPin}
        title={address.label ?? address.text}
        subtitle={joinDetails(address.label && address.text, address.note)}
        onPress={() => navigation.navigate('Address')}
      />
    </Stack>
  );
}
