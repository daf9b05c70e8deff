import type { Currency } from '@superapp/domain/countries.ts';
import { formatMoney } from '@superapp/domain/money.ts';
import Coins from 'lucide-react-native/icons/coins';
import type { ReactNode } from 'react';
import { Notice } from '../../ui/notice.tsx';
import { usePaymentTexts } from './texts.ts';

interface CashbackNoticeProps {
  /** `ineligible` means that the selected payment method earns no cashback. */
  status: 'ineligible' | 'expected' | 'earned';
  amount: number;
  currency: Currency;
}

/** Renders nothing if `amount` is 0. */
export function CashbackNotice({ status, amount, currency }: CashbackNoticeProps): ReactNode {
  const translate = usePaymentTexts();
  if (amount === 0) return null;
  const message = translate(`cashback.${status}`, { amount: formatMoney(amount, currency) });
  return <Notice tone="highlight" icon={Coins} message={message} />;
}
