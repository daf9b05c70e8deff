import { formatMoney } from '@superapp/domain/money.ts';
import type { ReactNode } from 'react';
import { useCountry } from '../../state/session.ts';
import { Notice } from '../../ui/notice.tsx';
import { usePaymentTexts } from './texts.ts';

interface OutstandingBalanceNoticeProps {
  amount: number;
  isCollectedInCash?: boolean;
  onPay: (amount: number) => void;
}

/** Renders nothing if `amount` is 0. */
export function OutstandingBalanceNotice({
  amount,
  isCollectedInCash,
  onPay,
}: OutstandingBalanceNoticeProps): ReactNode {
  const translate = usePaymentTexts();
  const { currency } = useCountry();
  if (amount === 0) return null;
  return (
    <Notice
      tone="highlight"
      message={translate(isCollectedInCash ? 'outstandingCollected' : 'outstandingDue', {
        amount: formatMoney(amount, currency),
      })}
      action={{ label: translate('payNow'), onPress: () => onPay(amount) }}
    />
  );
}
