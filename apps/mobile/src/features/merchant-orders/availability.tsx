import type { OwnMerchant } from '@superapp/domain/contract/merchant-counter.ts';
import { getOpeningState } from '@superapp/domain/opening-hours.ts';
import { MINUTE_MS } from '@superapp/domain/timeouts.ts';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { useServerTimeMs } from '../../api/connection.ts';
import { useTimeFormatters } from '../../i18n/formatters.ts';
import { Button } from '../../ui/button.tsx';
import { Stack } from '../../ui/layout.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Text } from '../../ui/text.tsx';
import { TONES } from '../../ui/theme.ts';
import { useUpdateMerchant } from '../own-merchant/own-merchant.ts';
import { useMerchantOrderTexts } from './texts.ts';

const AVAILABILITY_TONES = { open: TONES.primary, paused: TONES.highlight, closed: TONES.neutral };

export function AvailabilityControls({ merchant }: { merchant: OwnMerchant }): ReactNode {
  const translate = useMerchantOrderTexts();
  const { paused, hours, country } = merchant;
  const label = translate(paused ? 'resume' : 'pause');
  const setPaused = useUpdateMerchant(label);
  const { isOpen } = getOpeningState(hours, country, new Date(useServerTimeMs(MINUTE_MS)));
  const scheduledAvailability = isOpen ? 'open' : 'closed';
  const availability = paused ? 'paused' : scheduledAvailability;
  const { background, color } = AVAILABILITY_TONES[availability];
  return (
    <>
      <Stack background={background} radius="pill" paddingX={14} paddingY={8}>
        <Text role="status" variant="captionStrong" color={color}>
          {translate(availability)}
        </Text>
      </Stack>
      <Button
        variant={paused ? 'primary' : 'secondary'}
        size="small"
        icon={paused ? Play : Pause}
        label={label}
        onPress={() => setPaused.mutate({ body: { paused: !paused } })}
      />
    </>
  );
}

/** Explains why no orders can arrive. Renders nothing while the merchant is open. */
export function AvailabilityNotice({ merchant }: { merchant: OwnMerchant }): ReactNode {
  const translate = useMerchantOrderTexts();
  const { formatUpcomingTime } = useTimeFormatters(merchant.country);
  if (merchant.status !== 'active') return <Notice tone="danger" message={translate('inactiveNotice')} />;
  if (merchant.paused) return <Notice tone="highlight" icon={Pause} message={translate('pausedNotice')} />;
  if (merchant.isOpen || !merchant.opensAt) return null;
  return <Notice message={translate('closedNotice', { time: formatUpcomingTime(merchant.opensAt) })} />;
}
