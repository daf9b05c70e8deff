import type { Order } from '@superapp/domain/contract/order-schemas.ts';
import { formatMoney } from '@superapp/domain/money.ts';
import { calculateSubtotal } from '@superapp/domain/pricing.ts';
import { useState, type ReactNode } from 'react';
import { useOrderCommand } from '../../api/orders.ts';
import { Button } from '../../ui/button.tsx';
import { Divider, Stack } from '../../ui/layout.tsx';
import { ChoiceRow } from '../../ui/list-row.tsx';
import { ErrorNotice } from '../../ui/notice.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { Text } from '../../ui/text.tsx';
import { useShowToast } from '../../ui/toast.tsx';
import { useSetInStock } from '../merchant-catalogue/catalogue-commands.ts';
import { useMerchantOrderTexts } from './texts.ts';

export function RemoveLineSheet({ order, onClose }: { order: Order; onClose: () => void }): ReactNode {
  const translate = useMerchantOrderTexts();
  const showToast = useShowToast();
  const [selection, setSelection] = useState<{ lineIndex: number; expectedLineCount: number }>();
  const [marksSoldOut, setMarksSoldOut] = useState(true);
  const setInStock = useSetInStock();
  const removeLine = useOrderCommand('POST /orders/{orderId}/remove-line');
  // A removal on another device shifts the indexes, which cancels the selection.
  const selectedLine =
    selection?.expectedLineCount === order.items.length ? order.items[selection.lineIndex] : undefined;

  async function removeSelectedLine(): Promise<void> {
    if (!selection || !selectedLine) return;
    const { itemId, name } = selectedLine;
    // A failure is shown from the mutation's state.
    const updatedOrder = await removeLine
      .mutateAsync({ params: { orderId: order.id }, body: selection })
      .catch(() => null);
    if (!updatedOrder) return;
    if (marksSoldOut) setInStock({ id: itemId, name }, false);
    showToast(translate('lineRemoved', { name }));
    onClose();
  }

  return (
    <Sheet
      title={translate('removeLineTitle', { number: order.number })}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={removeLine.error} />
          <Button
            variant="danger"
            label={translate(selectedLine ? 'removeLineConfirm' : 'chooseLine')}
            detail={selectedLine && formatMoney(-calculateSubtotal([selectedLine]), order.currency)}
            isDisabled={!selectedLine}
            isLoading={removeLine.isPending}
            onPress={() => void removeSelectedLine()}
          />
        </>
      }
    >
      <Text color="mutedText">{translate('removeLineHint')}</Text>
      <Stack role="radiogroup" aria-label={translate('chooseLine')}>
        {order.items.map((line, lineIndex) => (
          <ChoiceRow
            key={lineIndex}
            role="radio"
            title={`${line.qty} × ${line.name}`}
            subtitle={line.options.map(({ name }) => name).join(', ')}
            isSelected={line === selectedLine}
            onPress={() => setSelection({ lineIndex, expectedLineCount: order.items.length })}
          />
        ))}
      </Stack>
      <Divider />
      <ChoiceRow
        role="switch"
        title={translate('markSoldOut')}
        isSelected={marksSoldOut}
        onPress={() => setMarksSoldOut(!marksSoldOut)}
      />
    </Sheet>
  );
}
