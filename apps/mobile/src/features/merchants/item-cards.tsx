import type { Item, ItemSearchResult } from '@superapp/domain/contract/catalogue.ts';
import { MINIMUM_PURCHASE_AGE } from '@superapp/domain/limits.ts';
import { formatMoney } from '@superapp/domain/money.ts';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/routes.ts';
import { Badge } from '../../ui/badge.tsx';
import { CatalogueImage } from '../../ui/images.tsx';
import { Row, Stack, Touchable } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { useMerchantTexts } from './texts.ts';

export const PRODUCT_TILE_WIDTH = 190;
const ROW_IMAGE_SIZE = 88;

interface ItemCardProps {
  item: Item;
  /** `tile` has the image above the text, `row` beside it. */
  layout: 'tile' | 'row';
  caption?: string;
  onPress: () => void;
}

export function ItemCard({ item, layout, caption = item.description, onPress }: ItemCardProps): ReactNode {
  const translate = useMerchantTexts();
  const isTile = layout === 'tile';
  const color = item.inStock ? 'text' : 'mutedText';
  return (
    <Touchable
      disabled={!item.inStock}
      onPress={onPress}
      gap={isTile ? 8 : 12}
      style={!isTile && { flexDirection: 'row-reverse', alignItems: 'center' }}
    >
      <CatalogueImage
        imageUrl={item.imageUrl}
        fallback="package"
        style={{ aspectRatio: 1, width: isTile ? '100%' : ROW_IMAGE_SIZE, opacity: item.inStock ? 1 : 0.45 }}
      />
      <Stack flex={isTile ? undefined : 1} gap={2}>
        <Text variant="label" color={color} numberOfLines={2}>
          {item.name}
        </Text>
        {caption ? (
          <Text variant="caption" numberOfLines={isTile ? 1 : 2}>
            {caption}
          </Text>
        ) : null}
        <Row gap={6} wrap>
          <Text variant="label" color={color} isNumeric>
            {formatMoney(item.price, item.currency)}
          </Text>
          {item.ageRestricted && <Badge tone="highlight" label={`${MINIMUM_PURCHASE_AGE}+`} />}
          {!item.inStock && <Badge label={translate('outOfStock')} />}
        </Row>
      </Stack>
    </Touchable>
  );
}

/** A result of a search across merchants. It opens the item on its merchant's page. */
export function ProductTile({ item }: { item: ItemSearchResult }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <ItemCard
      item={item}
      layout="tile"
      caption={item.merchantName}
      onPress={() => navigation.navigate('Merchant', { merchantId: item.merchantId, itemId: item.id })}
    />
  );
}
