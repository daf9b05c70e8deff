import type { Order } from '@superapp/domain/contract/order-schemas.ts';
import { LIMITS } from '@superapp/domain/limits.ts';
import { formatMoney } from '@superapp/domain/money.ts';
import { useState, type ReactNode } from 'react';
import { useOrderCommand } from '../../api/orders.ts';
import { useCommonTexts } from '../../i18n/common-texts.ts';
import { Button } from '../../ui/button.tsx';
import { ChipGroup } from '../../ui/chips.tsx';
import { Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { useShowErrorToast } from '../../ui/toast.tsx';
import { RejectSheet } from './reject-sheet.tsx';
import { useMerchantOrderTexts } from './texts.ts';

/** Added to the merchant's usual preparation time to form the choices. */
const PREPARATION_OFFSETS_MINUTES = [-5, 0, 10, 25];

export function ResponseActions({ order }: { order: Order }): ReactNode {
  const translate = useMerchantOrderTexts();
  const translateCommon = useCommonTexts();
  const [preparationMinutes, setPreparationMinutes] = useState(order.preparationMinutes);
  const [isRejecting, setIsRejecting] = useState(false);
  const acceptOrder = useOrderCommand('POST /orders/{orderId}/accept', { onError: useShowErrorToast() });
  const choices = PREPARATION_OFFSETS_MINUTES.map((offset) => order.preparationMinutes + offset)
    .filter((minutes) => minutes >= 0 && minutes <= LIMITS.preparationMinutes)
    .map((minutes) => ({ value: minutes, label: translateCommon('minutes', { minutes }) }));
  return (
    <>
      <Row justify="space-between" gap={8}>
        <Text variant="caption">{translateCommon(`paymentMethod.${order.paymentMethod}`)}</Text>
        <Text variant="label" isNumeric>
          {formatMoney(order.subtotal, order.currency)}
        </Text>
      </Row>
      <ChipGroup
        label={translate('preparationTime')}
        choices={choices}
        value={preparationMinutes}
        onChange={setPreparationMinutes}
      />
      <Row gap={8}>
        <Button variant="secondary" size="small" label={translate('reject')} onPress={() => setIsRejecting(true)} />
        <Button
          flex={1}
          size="small"
          label={translate('accept')}
          isLoading={acceptOrder.isPending}
          onPress={() => acceptOrder.mutate({ params: { orderId: order.id }, body: { preparationMinutes } })}
        />
      </Row>
      {isRejecting && <RejectSheet order={order} onClose={() => setIsRejecting(false)} />}
    </>
  );
}

export function MarkReadyButton({ orderId }: { orderId: string }): ReactNode {
  const translate = useMerchantOrderTexts();
  const markReady = useOrderCommand('POST /orders/{orderId}/mark-ready', { onError: useShowErrorToast() });
  return (
    <Button
      variant="secondary"
      size="small"
      label={translate('markReady')}
      isLoading={markReady.isPending}
      onPress={() => markReady.mutate({ params: { orderId } })}
    />
  );
}
