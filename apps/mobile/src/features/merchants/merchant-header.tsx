import type { Merchant } from '@superapp/domain/contract/catalogue.ts';
import Info from 'lucide-react-native/icons/info';
import { useState, type ReactNode } from 'react';
import { formatRating, joinDetails } from '../../i18n/formatters.ts';
import { Badge } from '../../ui/badge.tsx';
import { IconButton } from '../../ui/button.tsx';
import { CatalogueImage } from '../../ui/images.tsx';
import { Row, Stack } from '../../ui/layout.tsx';
import { BackButton } from '../../ui/screen.tsx';
import { Skeleton } from '../../ui/states.tsx';
import { Heading, Text } from '../../ui/text.tsx';
import { RADII, SCREEN_MARGIN, useIsWideLayout } from '../../ui/theme.ts';
import { HoursSheet } from './hours-sheet.tsx';
import { useMerchantTexts } from './texts.ts';
import { useMerchantLabels } from './use-merchant-labels.ts';

function Cover({ searchButton, children }: { searchButton?: ReactNode; children?: ReactNode }): ReactNode {
  const layoutStyle = useIsWideLayout()
    ? { height: 230, marginTop: 8, borderRadius: RADII.sheet }
    : { height: 170, marginHorizontal: -SCREEN_MARGIN };
  return (
    <Stack background="surface" style={[layoutStyle, { overflow: 'hidden' }]}>
      {children}
      <Row justify="space-between" padding={SCREEN_MARGIN} style={{ position: 'absolute', width: '100%' }}>
        <BackButton variant="floating" />
        {searchButton}
      </Row>
    </Stack>
  );
}

export function MerchantHeaderSkeleton(): ReactNode {
  return (
    <Stack gap={16}>
      <Cover />
      <Skeleton width={230} height={30} />
      <Skeleton width={200} height={14} />
      <Skeleton width={140} height={20} />
      <Skeleton width={320} height={32} />
    </Stack>
  );
}

export function MerchantHeader({ merchant, searchButton }: { merchant: Merchant; searchButton: ReactNode }): ReactNode {
  const translate = useMerchantTexts();
  const labels = useMerchantLabels(merchant);
  const [areHoursVisible, setAreHoursVisible] = useState(false);
  const rating = formatRating(merchant.rating);
  return (
    <Stack gap={16}>
      <Cover searchButton={searchButton}>
        <CatalogueImage
          imageUrl={merchant.imageUrl}
          fallback={labels.illustration}
          style={{ flex: 1, borderRadius: 0 }}
        />
      </Cover>
      <Stack gap={8}>
        <Row gap={8}>
          <Stack flex={1} gap={2}>
            <Heading variant="title">{merchant.name}</Heading>
            <Text variant="caption">
              {joinDetails(rating && `${rating} (${merchant.rating.count})`, labels.delivery)}
            </Text>
          </Stack>
          <IconButton icon={Info} label={translate('hoursAndAddress')} onPress={() => setAreHoursVisible(true)} />
        </Row>
        <Row gap={6} wrap>
          <Badge tone={merchant.isOpen ? 'primary' : 'danger'} label={labels.opening} />
          {labels.cashback ? <Badge tone="highlight" label={labels.cashback} /> : null}
        </Row>
      </Stack>
      {areHoursVisible && <HoursSheet merchant={merchant} onClose={() => setAreHoursVisible(false)} />}
    </Stack>
  );
}
