import type { Merchant } from '@superapp/domain/contract/catalogue.ts';
import type { ReactNode } from 'react';
import { formatRating } from '../../i18n/formatters.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { Badge } from '../../ui/badge.tsx';
import { CatalogueImage } from '../../ui/images.tsx';
import { Row, Stack, Touchable } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { useMerchantLabels } from './use-merchant-labels.ts';

/** The width of a card in a carousel. */
export const MERCHANT_CARD_WIDTH = 220;

export function MerchantCard({ merchant, width }: { merchant: Merchant; width?: number }): ReactNode {
  const navigation = useAppNavigation();
  const labels = useMerchantLabels(merchant);
  const rating = formatRating(merchant.rating);
  return (
    <Touchable onPress={() => navigation.navigate('Merchant', { merchantId: merchant.id })} gap={8} style={{ width }}>
      <CatalogueImage
        imageUrl={merchant.imageUrl}
        fallback={labels.illustration}
        style={{ aspectRatio: 2.2, opacity: merchant.isOpen ? 1 : 0.45 }}
      />
      <Stack>
        <Row gap={8}>
          <Text variant="label" numberOfLines={1} flex={1}>
            {merchant.name}
          </Text>
          {rating ? <Text variant="captionStrong">{rating}</Text> : null}
        </Row>
        <Text variant="caption" color={merchant.isOpen ? 'mutedText' : 'danger'}>
          {merchant.isOpen ? labels.delivery : labels.opening}
        </Text>
      </Stack>
      {labels.cashback ? (
        <Row style={{ position: 'absolute', top: 8, left: 8 }}>
          <Badge tone="highlight" label={labels.cashback} />
        </Row>
      ) : null}
    </Touchable>
  );
}
