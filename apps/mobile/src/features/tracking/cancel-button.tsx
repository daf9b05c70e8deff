import type { Order } from '@superapp/domain/contract/order-schemas.ts';
import { formatMoney } from '@superapp/domain/money.ts';
import { calculateCancellationFee } from '@superapp/domain/pricing.ts';
import type { ReactNode } from 'react';
import { hasErrorCode } from '../../api/api-error.ts';
import { useOrderCommand } from '../../api/orders.ts';
import { Button } from '../../ui/button.tsx';
import { useRequestConfirmation } from '../../ui/dialog.tsx';
import { useShowErrorToast, useShowToast } from '../../ui/toast.tsx';
import { useTrackingTexts } from './texts.ts';

export function CancelButton({ order }: { order: Order }): ReactNode {
  const translate = useTrackingTexts();
  const requestConfirmation = useRequestConfirmation();
  const showToast = useShowToast();
  const showErrorToast = useShowErrorToast();
  const command = useOrderCommand('POST /orders/{orderId}/cancel', { invalidates: ['GET /wallet'] });
  const context = order.type;

  /** Sends the fee that the dialog showed. If the server's fee differs, the user confirms that one instead. */
  async function confirmCancellation(fee: number): Promise<void> {
    const amount = formatMoney(fee, order.currency);
    const collection = translate(`feeCollection.${order.paymentMethod}`);
    const isConfirmed = await requestConfirmation({
      title: translate('cancelTitle'),
      message: translate(fee > 0 ? 'cancelFee' : 'cancelFree', { amount, collection, context }),
      confirmLabel: translate(fee > 0 ? 'confirmFee' : 'confirmFree', { amount }),
      cancelLabel: translate('keep'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    try {
      await command.mutateAsync({ params: { orderId: order.id }, body: { expectedCancellationFee: fee } });
    } catch (error) {
      if (hasErrorCode(error, 'cancellation_fee_changed')) await confirmCancellation(error.details.amount ?? 0);
      else if (hasErrorCode(error, 'invalid_transition')) showToast(translate('tooLateToCancel'));
      else showErrorToast(error);
    }
  }

  return (
    <Button
      variant="floating"
      size="small"
      label={translate('cancel', { context })}
      isLoading={command.isPending}
      onPress={() => void confirmCancellation(calculateCancellationFee(order))}
    />
  );
}
