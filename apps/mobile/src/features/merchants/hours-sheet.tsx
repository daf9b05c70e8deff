import type { Merchant } from '@superapp/domain/contract/catalogue.ts';
import { convertWallClockToDate } from '@superapp/domain/local-time.ts';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { formatDistance, useTimeFormatters } from '../../i18n/formatters.ts';
import { Stack } from '../../ui/layout.tsx';
import { ListRow, ValueRow } from '../../ui/list-row.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { Heading, Text } from '../../ui/text.tsx';
import { useMerchantTexts } from './texts.ts';

const DAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0] as const;
/** Only the time of day is displayed, so any date serves. */
const REFERENCE_DATE = '2000-01-01';

export function HoursSheet({ merchant, onClose }: { merchant: Merchant; onClose: () => void }): ReactNode {
  const translate = useMerchantTexts();
  const { formatTime } = useTimeFormatters(merchant.country);
  const formatTimeOfDay = (time: string): string =>
    formatTime(convertWallClockToDate(`${REFERENCE_DATE}T${time}`, merchant.country));

  function describeDay(day: number): string {
    const intervals = merchant.hours
      .filter((interval) => interval.day === day)
      .sort((first, second) => first.open.localeCompare(second.open))
      .map(({ open, close }) =>
        open === '00:00' && close === open
          ? translate('allDay')
          : `${formatTimeOfDay(open)} – ${formatTimeOfDay(close)}`,
      );
    return intervals.join('\n') || translate('closed');
  }

  return (
    <Sheet title={merchant.name} onClose={onClose}>
      {merchant.description ? <Text color="mutedText">{merchant.description}</Text> : null}
      <ListRow
        icon={MapPin}
        title={merchant.addressText}
        subtitle={merchant.distanceKm === null ? null : formatDistance(merchant.distanceKm)}
      />
      <Stack gap={10}>
        <Heading>{translate('hours')}</Heading>
        {DAYS_FROM_MONDAY.map((day) => (
          <ValueRow key={day} label={translate(`day.${day}`)} value={describeDay(day)} />
        ))}
      </Stack>
    </Sheet>
  );
}
