import type { ReactNode } from 'react';
import { CatalogueImage } from '../../ui/images.tsx';
import { Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { useOwnMerchant } from './own-merchant.ts';

export function MerchantSidebarHeader(): ReactNode {
  const merchant = useOwnMerchant().data;
  return (
    <Row gap={12}>
      <CatalogueImage
        imageUrl={merchant?.imageUrl ?? null}
        fallback="store"
        style={{ width: 40, height: 40, borderRadius: 12 }}
      />
      <Text variant="label" flex={1} numberOfLines={2}>
        {merchant?.name}
      </Text>
    </Row>
  );
}
