import type { Order } from '@superapp/domain/contract/order-schemas.ts';
import { formatMoney } from '@superapp/domain/money.ts';
import Banknote from 'lucide-react-native/icons/banknote';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { Notice } from '../../ui/notice.tsx';
import { useJobTexts } from './job-texts.ts';

/** What the courier must do about money at the drop-off. */
export function CashNotice({ order }: { order: Order }): ReactNode {
  const translate = useJobTexts();
  const cashAmount = order.cashAmount ?? order.cashToCollect;
  if (!cashAmount) return <Notice icon={CircleCheck} message={translate('prepaid')} />;
  const amount = formatMoney(cashAmount, order.currency);
  return (
    <Notice
      tone="highlight"
      icon={Banknote}
      message={translate(order.cashAmount ? 'carryCash' : 'collectCash', { amount })}
    />
  );
}
