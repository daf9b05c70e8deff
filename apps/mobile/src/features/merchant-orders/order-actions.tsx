import type { Order } from '@superapp/domain/contract/order-schemas.ts';
import { formatMoney } from '@superapp/domain/money.ts';
import { isOrderActionAllowed } from '@superapp/domain/order-transitions.ts';
import { useState, type ReactNode } from 'react';
import { useOrderCommand } from '../../api/orders.ts';
import { useCommonTexts } from '../../i18n/common-texts.ts';
import { Button } from '../../ui/button.tsx';
import { Row, Stack } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { useShowErrorToast } from '../../ui/toast.tsx';
import { ReasonSheet } from '../back-office/reason-sheet.tsx';
import { PreparationTimePicker } from './preparation-time-picker.tsx';
import { RemoveLineSheet } from './remove-line-sheet.tsx';
import { useMerchantOrderTexts } from './texts.ts';

const COMMON_REASON_KEYS = ['reasonOutOfStock', 'reasonBusy', 'reasonClosing'] as const;

function RejectButton({ order }: { order: Order }): ReactNode {
  const translate = useMerchantOrderTexts();
  const [isOpen, setIsOpen] = useState(false);
  const rejectOrder = useOrderCommand('POST /orders/{orderId}/reject');
  return (
    <>
      <Button variant="secondary" size="small" label={translate('reject')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ReasonSheet
          title={translate('rejectTitle', { number: order.number })}
          message={translate('rejectMessage')}
          confirmLabel={translate('rejectConfirm')}
          draftKey={`rejection.${order.id}`}
          commonReasons={COMMON_REASON_KEYS.map((key) => translate(key))}
          onSubmit={(body) => rejectOrder.mutateAsync({ params: { orderId: order.id }, body })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function ResponseActions({ order }: { order: Order }): ReactNode {
  const translate = useMerchantOrderTexts();
  const translateCommon = useCommonTexts();
  const [preparationMinutes, setPreparationMinutes] = useState(order.preparationMinutes);
  const acceptOrder = useOrderCommand('POST /orders/{orderId}/accept', { onError: useShowErrorToast() });
  return (
    <>
      <Row justify="space-between" gap={8}>
        <Text variant="caption">{translateCommon(`paymentMethod.${order.paymentMethod}`)}</Text>
        <Text variant="label" isNumeric>
          {formatMoney(order.subtotal, order.currency)}
        </Text>
      </Row>
      <PreparationTimePicker
        usualMinutes={order.preparationMinutes}
        value={preparationMinutes}
        onChange={setPreparationMinutes}
      />
      <Row gap={8} wrap>
        <Stack style={{ flexGrow: 1 }}>
          <RejectButton order={order} />
        </Stack>
        <Stack style={{ flexGrow: 6 }}>
          <Button
            size="small"
            label={translate('accept')}
            isLoading={acceptOrder.isPending}
            onPress={() => acceptOrder.mutate({ params: { orderId: order.id }, body: { preparationMinutes } })}
          />
        </Stack>
      </Row>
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

export function RemoveLineButton({ order }: { order: Order }): ReactNode {
  const translate = useMerchantOrderTexts();
  const [isOpen, setIsOpen] = useState(false);
  if (order.items.length < 2 || !isOrderActionAllowed(order, 'remove_line', 'merchant')) return null;
  return (
    <>
      <Button variant="link" size="small" label={translate('removeLine')} onPress={() => setIsOpen(true)} />
      {isOpen && <RemoveLineSheet order={order} onClose={() => setIsOpen(false)} />}
    </>
  );
}
