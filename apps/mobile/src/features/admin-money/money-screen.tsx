import type { ReactNode } from 'react';
import { ConsoleScreen } from '../admin/console-screen.tsx';
import { useAdminTexts } from '../admin/texts.ts';
import { CounterPaymentTable } from './counter-payment-table.tsx';
import { DailyReport } from './daily-report.tsx';
import { CourierBalances, MerchantBalances } from './partner-balances.tsx';
import { SettlementHistory } from './settlement-history.tsx';
import { useMoneyTexts } from './texts.ts';

export function MoneyScreen(): ReactNode {
  const translate = useMoneyTexts();
  const translateAdmin = useAdminTexts();
  const sections = [
    { label: translate('overview'), component: DailyReport },
    { label: translateAdmin('merchants'), component: MerchantBalances },
    { label: translateAdmin('couriers'), component: CourierBalances },
    { label: translate('history'), component: SettlementHistory },
    { label: translate('counterPayments'), component: CounterPaymentTable },
  ];
  return <ConsoleScreen name="money" title={translate('title')} sections={sections} />;
}
