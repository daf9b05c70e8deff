import type { OwnMerchant } from '@superapp/domain/contract/merchant-counter.ts';
import { MINUTE_MS } from '@superapp/domain/timeouts.ts';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../api/queries.ts';
import { CatalogueImage } from '../../ui/images.tsx';
import { Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';

/** Refetched periodically, because `isOpen` and today's totals change with the time. */
export function useOwnMerchant(): UseQueryResult<OwnMerchant> {
  return useApiQuery('GET /merchant', {}, { refetchInterval: MINUTE_MS, isPersisted: true });
}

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
