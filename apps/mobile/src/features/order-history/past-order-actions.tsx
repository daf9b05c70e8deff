import type { Order } from '@superapp/domain/contract/order-schemas.ts';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/routes.ts';
import { Button } from '../../ui/button.tsx';
import { Row } from '../../ui/layout.tsx';
import { isRatingAllowed, isTipAllowed } from '../orders/rating-rules.ts';
import { useOrderTexts } from '../orders/texts.ts';
import { ReorderButton } from '../tracking/reorder-button.tsx';
import { useOrderHistoryTexts } from './texts.ts';

/** `isPrimary` styles them as a screen's footer, and adds the tip action. */
export function PastOrderActions({ order, isPrimary }: { order: Order; isPrimary?: boolean }): ReactNode {
  const translate = useOrderHistoryTexts();
  const translateOrder = useOrderTexts();
  const navigation = useAppNavigation();
  const isUnrated = isRatingAllowed(order);
  const size = isPrimary ? 'medium' : 'small';
  return (
    <Row gap={8}>
      {(isUnrated || (isPrimary && isTipAllowed(order))) && (
        <Button
          variant="secondary"
          size={size}
          flex={1}
          icon={isUnrated ? Star : undefined}
          label={isUnrated ? translateOrder('rate') : translate('addTip')}
          onPress={() => navigation.navigate('Rating', { orderId: order.id })}
        />
      )}
      <ReorderButton order={order} variant={isPrimary ? 'primary' : 'tinted'} size={size} flex={1} />
    </Row>
  );
}
