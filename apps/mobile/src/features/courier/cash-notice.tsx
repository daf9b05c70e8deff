import type { Order } from '@superapp/domain/contract/order-schemas.ts';
import { formatMoney } from '@superapp/domain/money.ts';
import Banknote from 'lucide-react-native/icons/banknote';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { Icon } from '../../ui/icon.tsx';
import { Row } from '../../ui/layout.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Text } from '../../ui/text.tsx';
import { useJobTexts } from './job-texts.ts';

/** What the courier must do about money at the drop-off. */
export function CashNotice({ order }: { order: Order }): ReactNode {
  const translate = useJobTexts();
  const cashAmount = order.cashAmount ?? order.cashToCollect;
  if (!cashAmount) return <Notice icon={CircleCheck} message={translate('prepaid')} />;
  const amount = formatMoney(cashAmount, order.currency);
  if (order.cashAmount) return <Notice tone="highlight" icon={Banknote} message={translate('carryCash', { amount })} />;
  return (
    <Row role="status" accessible background="highlightTint" radius="control" paddingX={12} paddingY={8} gap={10}>
      <Icon icon={Banknote} color="highlight" size={18} />
      <Text variant="captionStrong" color="highlight" flex={1}>
        {translate('collectCash')}
      </Text>
      <Text variant="title" color="highlight" isNumeric style={{ maxWidth: '60%' }}>
        {amount}
      </Text>
    </Row>
  );
}
