import type { Address } from '@superapp/domain/contract/accounts.ts';
import { useAtomValue } from 'jotai';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Clock from 'lucide-react-native/icons/clock';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { formatCoordinates, joinDetails } from '../../i18n/formatters.ts';
import { isSamePoint, recentAddressesAtom, type SelectedAddress } from '../../state/selected-address.ts';
import { IconButton } from '../../ui/button.tsx';
import { Row, Stack } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Heading } from '../../ui/text.tsx';
import { WriteStatusBadge } from '../../ui/write-status-badge.tsx';
import { useAddressTexts } from './texts.ts';
import { useSavedAddresses } from './use-saved-addresses.ts';

interface KnownAddressesProps {
  onSelect: (address: SelectedAddress) => void;
  onEdit?: (address: Address) => void;
}

/** The saved addresses, then the recent ones that are not saved. */
export function KnownAddresses({ onSelect, onEdit }: KnownAddressesProps): ReactNode {
  const translate = useAddressTexts();
  const savedAddresses = useSavedAddresses();
  const recentAddresses = useAtomValue(recentAddressesAtom).filter(
    (recentAddress) => !savedAddresses.some((address) => isSamePoint(address, recentAddress)),
  );
  return (
    <>
      {savedAddresses.length > 0 && (
        <Stack>
          <Heading variant="captionStrong">{translate('saved')}</Heading>
          {savedAddresses.map((address) => (
            <Row key={address.id} gap={8}>
              <Stack flex={1}>
                <ListRow
                  icon={Bookmark}
                  title={address.label}
                  subtitle={joinDetails(address.text, address.note)}
                  trailing={<WriteStatusBadge status={address.writeStatus} />}
                  onPress={() => onSelect(address)}
                />
              </Stack>
              {onEdit && (
                <IconButton
                  icon={Pencil}
                  label={translate('editAddress', { label: address.label })}
                  onPress={() => onEdit(address)}
                />
              )}
            </Row>
          ))}
        </Stack>
      )}
      {recentAddresses.length > 0 && (
        <Stack>
          <Heading variant="captionStrong">{translate('recent')}</Heading>
          {recentAddresses.map((address) => (
            <ListRow
              key={`${address.lat}:${address.lng}`}
              icon={Clock}
              title={address.text}
              subtitle={address.note ?? formatCoordinates(address)}
              onPress={() => onSelect(address)}
            />
          ))}
        </Stack>
      )}
    </>
  );
}
