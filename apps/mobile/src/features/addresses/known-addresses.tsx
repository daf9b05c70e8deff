import type { Address } from '@superapp/domain/contract/accounts.ts';
import type { Point } from '@superapp/domain/geo.ts';
import { useAtomValue } from 'jotai';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { formatCoordinates } from '../../i18n/formatters.ts';
import {
  convertToPlace,
  isSamePoint,
  recentAddressesAtom,
  selectedAddressAtom,
  type SelectedAddress,
} from '../../state/selected-address.ts';
import { Button, IconButton } from '../../ui/button.tsx';
import { Carousel } from '../../ui/card-layout.tsx';
import { Row, Stack, Touchable } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Heading } from '../../ui/text.tsx';
import { WriteStatusBadge } from '../../ui/write-status-badge.tsx';
import { useAddressTexts } from './texts.ts';
import { useSavedAddresses } from './use-saved-addresses.ts';

interface AddressListProps {
  onSelect: (address: SelectedAddress) => void;
}

export function SavedAddresses({
  onSelect,
  onEdit,
}: AddressListProps & { onEdit: (address: Address) => void }): ReactNode {
  const translate = useAddressTexts();
  const addresses = useSavedAddresses();
  const selectedId = useAtomValue(selectedAddressAtom)?.id;
  if (addresses.length === 0) return null;
  return (
    <Stack gap={6}>
      <Heading variant="captionStrong">{translate('saved')}</Heading>
      {addresses.map((address) => {
        const isSelected = address.id === selectedId;
        return (
          <Row
            key={address.id}
            background={isSelected ? 'primaryTint' : undefined}
            border={isSelected ? 'primaryTint' : 'border'}
            radius="control"
          >
            <Touchable aria-current={isSelected} onPress={() => onSelect(address)} flex={1} style={{ paddingLeft: 12 }}>
              <ListRow
                icon={isSelected ? Check : Bookmark}
                color={isSelected ? 'primary' : undefined}
                title={address.label}
                subtitle={address.text}
                trailing={<WriteStatusBadge status={address.writeStatus} />}
              />
            </Touchable>
            <IconButton
              icon={Pencil}
              variant="plain"
              size="medium"
              label={translate('editAddress', { label: address.label })}
              onPress={() => onEdit(address)}
            />
          </Row>
        );
      })}
    </Stack>
  );
}

/** One button per saved address, except an address at `excludedPoint`. */
export function SavedAddressShortcuts({
  onSelect,
  excludedPoint,
}: AddressListProps & { excludedPoint?: Point | null }): ReactNode {
  const addresses = useSavedAddresses().filter((address) => !excludedPoint || !isSamePoint(address, excludedPoint));
  if (addresses.length === 0) return null;
  return (
    <Carousel gap={8}>
      {addresses.map((address) => (
        <Button
          key={address.id}
          variant="tinted"
          size="small"
          icon={Bookmark}
          label={address.label}
          onPress={() => onSelect(convertToPlace(address))}
        />
      ))}
    </Carousel>
  );
}

/** Omits the places that are also saved. */
export function RecentAddresses({ onSelect }: AddressListProps): ReactNode {
  const translate = useAddressTexts();
  const savedAddresses = useSavedAddresses();
  const addresses = useAtomValue(recentAddressesAtom).filter(
    (address) => !savedAddresses.some((savedAddress) => isSamePoint(savedAddress, address)),
  );
  if (addresses.length === 0) return null;
  return (
    <Stack>
      <Heading variant="captionStrong">{translate('recent')}</Heading>
      {addresses.map((address) => (
        <ListRow
          key={formatCoordinates(address)}
          icon={Clock}
          title={address.text}
          subtitle={address.note ?? formatCoordinates(address)}
          onPress={() => onSelect(address)}
        />
      ))}
    </Stack>
  );
}
