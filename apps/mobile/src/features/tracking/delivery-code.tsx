import type { Order } from '@superapp/domain/contract/order-schemas.ts';
import { isOrderActive } from '@superapp/domain/order-transitions.ts';
import { isPassengerOrder } from '@superapp/domain/order-types.ts';
import type { ReactNode } from 'react';
import { Row, Stack } from '../../ui/layout.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Text } from '../../ui/text.tsx';
import { useTrackingTexts } from './texts.ts';

/** Shown from placement until the step that consumes the code. */
export function DeliveryCode({ order }: { order: Order }): ReactNode {
  const translate = useTrackingTexts();
  const { deliveryCode, status, type: context } = order;
  const isConsumed = !isOrderActive(order) || (isPassengerOrder(order) && status === 'picked_up');
  if (!deliveryCode || isConsumed || status === 'payment_pending') return null;
  if (order.isCodeLocked) return <Notice tone="danger" message={translate('codeLocked')} />;
  const label = translate('code', { context });
  const hint = translate('codeHint', { context });
  return (
    <Row
      role="group"
      accessible
      aria-label={`${label}: ${deliveryCode}`}
      accessibilityHint={hint}
      background="surface"
      radius="card"
      padding={14}
      gap={12}
    >
      <Stack flex={1}>
        <Text variant="label">{label}</Text>
        <Text variant="caption">{hint}</Text>
      </Stack>
      <Text variant="title" isNumeric style={{ letterSpacing: 4 }}>
        {deliveryCode}
      </Text>
    </Row>
  );
}
