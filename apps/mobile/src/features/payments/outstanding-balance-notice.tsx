import { formatMoney } from '@superapp/domain/money.ts';
import type { ReactNode } from 'react';
import { useCountry } from '../../state/session.ts';
import { Notice } from '../../ui/notice.tsx';
import { useBalanceCollection } from './balance-collection.ts';
import { useOutstandingCharges } from './payment-queries.ts';
import { usePaymentTexts } from './texts.ts';

interface OutstandingBalanceNoticeProps {
  amount: number;
  /** The order being placed will collect the balance. */
  isCollectedInCash?: boolean;
  /** Offers no payment while an active order collects the whole balance. */
  isPaymentOptional?: boolean;
  onPay: (amount: number) => void;
}

/** Names the order if a single one caused the whole balance. */
export function OutstandingBalanceNotice({
  amount,
  isCollectedInCash,
  isPaymentOptional,
  onPay,
}: OutstandingBalanceNoticeProps): ReactNode {
  const translate = usePaymentTexts();
  const { currency } = useCountry();
  const orderNumbers = new Set(useOutstandingCharges().map(({ orderNumber }) => orderNumber));
  const collection = useBalanceCollection();
  if (isPaymentOptional && collection && collection.amount >= amount)
    return (
      <Notice
        message={translate('outstandingInCollection', { ...collection, amount: formatMoney(amount, currency) })}
      />
    );
  const [orderNumber] = orderNumbers.size === 1 ? orderNumbers : [];
  return (
    <Notice
      tone="highlight"
      message={translate(isCollectedInCash ? 'outstandingCollected' : 'outstandingDue', {
        amount: formatMoney(amount, currency),
        ...(orderNumber && { context: 'order', orderNumber }),
      })}
      action={{ label: translate('payNow'), onPress: () => onPay(amount) }}
    />
  );
}
