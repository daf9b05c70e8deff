import type { Order } from '@superapp/domain/contract/order-schemas.ts';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/routes.ts';
import { useCountry } from '../../state/session.ts';
import { Button } from '../../ui/button.tsx';
import { Row } from '../../ui/layout.tsx';
import { isRatingAllowed, isTipAllowed } from '../orders/rating-rules.ts';
import { useOrderHistoryTexts } from './texts.ts';
import { useReorder } from './use-reorder.ts';

/** `isPrimary` styles them as a screen's footer, and adds the tip action. */
export function PastOrderActions({ order, isPrimary }: { order: Order; isPrimary?: boolean }): ReactNode {
  const translate = useOrderHistoryTexts();
  const navigation = useAppNavigation();
  const reorder = useReorder(order);
  const isInCurrentCountry = order.country === useCountry().code;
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
          label={translate(isUnrated ? 'rate' : 'addTip')}
          onPress={() => navigation.navigate('Rating', { orderId: order.id })}
        />
      )}
      {isInCurrentCountry && (
        <Button
          variant={isPrimary ? 'primary' : 'tinted'}
          size={size}
          flex={1}
          icon={RotateCcw}
          label={translate('reorder')}
          onPress={reorder}
        />
      )}
    </Row>
  );
}
