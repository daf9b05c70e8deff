import type { Merchant } from '@superapp/domain/contract/catalogue.ts';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../api/queries.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { selectedPointAtom } from '../../state/selected-address.ts';
import { Button } from '../../ui/button.tsx';
import { CardCollection, CardSkeletons, useColumnCount } from '../../ui/card-layout.tsx';
import { Row, Stack } from '../../ui/layout.tsx';
import { QueryContent } from '../../ui/states.tsx';
import { Heading } from '../../ui/text.tsx';
import { MERCHANT_CARD_WIDTH, MerchantCard } from '../merchants/merchant-card.tsx';
import { NoMerchants } from '../merchants/no-merchants.tsx';
import { useHomeTexts } from './texts.ts';

const NEARBY_MERCHANT_COUNT = 12;
const MIN_COLUMN_WIDTH = 300;

export function NearbyMerchants(): ReactNode {
  const translate = useHomeTexts();
  const navigation = useAppNavigation();
  const columnCount = Math.max(2, useColumnCount(MIN_COLUMN_WIDTH));
  const query = useApiQuery(
    'GET /merchants',
    { query: { ...useAtomValue(selectedPointAtom), limit: NEARBY_MERCHANT_COUNT } },
    { isPersisted: true },
  );

  function renderMerchants(merchants: Merchant[]): ReactNode {
    if (merchants.length === 0) return <NoMerchants />;
    return (
      <CardCollection cardWidth={MERCHANT_CARD_WIDTH} columnCount={columnCount}>
        {merchants.map((merchant) => (
          <MerchantCard key={merchant.id} merchant={merchant} />
        ))}
      </CardCollection>
    );
  }

  return (
    <Stack>
      <Row justify="space-between" style={{ marginTop: -8, marginRight: -14 }}>
        <Heading flex={1}>{translate('nearby')}</Heading>
        <Button
          variant="link"
          size="small"
          label={translate('seeAll')}
          onPress={() => navigation.navigate('Merchants')}
        />
      </Row>
      <QueryContent query={query} skeleton={<CardSkeletons columnCount={columnCount} rowCount={1} />}>
        {({ items }) => renderMerchants(items)}
      </QueryContent>
    </Stack>
  );
}
