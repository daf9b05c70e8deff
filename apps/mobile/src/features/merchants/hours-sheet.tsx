import type { Merchant } from '@superapp/domain/contract/catalogue.ts';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { formatDistance } from '../../i18n/formatters.ts';
import { ListRow } from '../../ui/list-row.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { Text } from '../../ui/text.tsx';
import { WeeklyHours } from '../opening-hours/weekly-hours.tsx';

export function HoursSheet({ merchant, onClose }: { merchant: Merchant; onClose: () => void }): ReactNode {
  return (
    <Sheet title={merchant.name} onClose={onClose}>
      {merchant.description ? <Text color="mutedText">{merchant.description}</Text> : null}
      <ListRow
        icon={MapPin}
        title={merchant.addressText}
        subtitle={merchant.distanceKm === null ? null : formatDistance(merchant.distanceKm)}
      />
      <WeeklyHours hours={merchant.hours} />
    </Sheet>
  );
}
