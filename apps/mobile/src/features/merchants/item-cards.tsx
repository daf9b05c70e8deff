import type { Item, ItemSearchResult } from '@superapp/domain/contract/catalogue.ts';
import { MINIMUM_PURCHASE_AGE } from '@superapp/domain/limits.ts';
import { formatMoney } from '@superapp/domain/money.ts';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/routes.ts';
import { Badge } from '../../ui/badge.tsx';
import { GridRow } from '../../ui/card-layout.tsx';
import { CatalogueImage } from '../../ui/images.tsx';
import { Row, Stack, Touchable } from '../../ui/layout.tsx';
import { Skeleton, SkeletonGroup } from '../../ui/states.tsx';
import { Text } from '../../ui/text.tsx';
import { useMerchantTexts } from './texts.ts';

export const PRODUCT_TILE_WIDTH = 190;

/** `tile` has the image above the text, `row` beside it. */
export type ItemLayout = 'tile' | 'row';

const LAYOUT_STYLES = {
  tile: { card: { gap: 8 }, image: { aspectRatio: 1, width: '100%' }, text: {} },
  row: {
    card: { gap: 12, flexDirection: 'row-reverse', alignItems: 'center' },
    image: { aspectRatio: 1, width: 88 },
    text: { flex: 1 },
  },
} as const;

interface ItemCardProps {
  item: Item;
  layout: ItemLayout;
  caption?: string;
  onPress: () => void;
}

export function ItemCard({ item, layout, caption = item.description, onPress }: ItemCardProps): ReactNode {
  const translate = useMerchantTexts();
  const styles = LAYOUT_STYLES[layout];
  const color = item.inStock ? 'text' : 'mutedText';
  return (
    <Touchable disabled={!item.inStock} onPress={onPress} style={styles.card}>
      <CatalogueImage
        imageUrl={item.imageUrl}
        fallback="package"
        style={[styles.image, { opacity: item.inStock ? 1 : 0.45 }]}
      />
      <Stack gap={2} style={styles.text}>
        <Text variant="label" color={color} numberOfLines={2}>
          {item.name}
        </Text>
        {caption ? (
          <Text variant="caption" numberOfLines={layout === 'tile' ? 1 : 2}>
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

export function ItemSkeletons({ layout, columnCount }: { layout: ItemLayout; columnCount: number }): ReactNode {
  const styles = LAYOUT_STYLES[layout];
  const cards = Array.from({ length: columnCount }, (_, columnIndex) => (
    <Stack key={columnIndex} style={styles.card}>
      <Stack background="surface" radius="card" style={styles.image} />
      <Stack gap={8} style={styles.text}>
        <Skeleton width="60%" height={16} />
        <Skeleton width="85%" height={12} />
        <Skeleton width={64} height={16} />
      </Stack>
    </Stack>
  ));
  return (
    <SkeletonGroup paddingY={8}>
      {[0, 1, 2].map((rowIndex) => (
        <GridRow key={rowIndex} columnCount={columnCount}>
          {cards}
        </GridRow>
      ))}
    </SkeletonGroup>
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
