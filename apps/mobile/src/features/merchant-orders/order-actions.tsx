import type { Order } from '@superapp/domain/contract/order-schemas.ts';
import { LIMITS } from '@superapp/domain/limits.ts';
import { formatMoney } from '@superapp/domain/money.ts';
import { isOrderActionAllowed } from '@superapp/domain/order-transitions.ts';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useOrderCommand } from '../../api/orders.ts';
import { useCommonTexts } from '../../i18n/common-texts.ts';
import { Button, IconButton } from '../../ui/button.tsx';
import { Chip } from '../../ui/chips.tsx';
import { Row, Stack } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { useShowErrorToast } from '../../ui/toast.tsx';
import { RejectSheet } from './reject-sheet.tsx';
import { RemoveLineSheet } from './remove-line-sheet.tsx';
import { useMerchantOrderTexts } from './texts.ts';

const SHORTER_STEP_MINUTES = 5;
const LONGER_STEP_MINUTES = 10;

interface PreparationTimePickerProps {
  usualMinutes: number;
  value: number;
  onChange: (minutes: number) => void;
}

/** Offers a shorter, the usual and a longer time. The button extends the longer one. */
function PreparationTimePicker({ usualMinutes, value, onChange }: PreparationTimePickerProps): ReactNode {
  const label = useMerchantOrderTexts()('preparationTime');
  const translateCommon = useCommonTexts();
  const longerMinutes = Math.max(value, usualMinutes + LONGER_STEP_MINUTES);
  const extendedMinutes = longerMinutes + LONGER_STEP_MINUTES;
  const choices = [usualMinutes - SHORTER_STEP_MINUTES, usualMinutes, longerMinutes].filter(
    (minutes) => minutes >= 0 && minutes <= LIMITS.preparationMinutes,
  );
  return (
    <Row role="radiogroup" aria-label={label} wrap style={{ columnGap: 4 }}>
      {choices.map((minutes) => (
        <Chip
          key={minutes}
          label={translateCommon('minutes', { minutes })}
          isSelected={minutes === value}
          onPress={() => onChange(minutes)}
        />
      ))}
      <IconButton
        icon={Plus}
        variant="plain"
        label={translateCommon('increase', { label })}
        isDisabled={extendedMinutes > LIMITS.preparationMinutes}
        onPress={() => onChange(extendedMinutes)}
      />
    </Row>
  );
}

export function ResponseActions({ order }: { order: Order }): ReactNode {
  const translate = useMerchantOrderTexts();
  const translateCommon = useCommonTexts();
  const [preparationMinutes, setPreparationMinutes] = useState(order.preparationMinutes);
  const [isRejecting, setIsRejecting] = useState(false);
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
          <Button variant="secondary" size="small" label={translate('reject')} onPress={() => setIsRejecting(true)} />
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
