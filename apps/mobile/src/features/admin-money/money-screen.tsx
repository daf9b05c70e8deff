import type { AdminCourier, AdminMerchant } from '@superapp/domain/contract/admin-partners.ts';
import { formatMoney } from '@superapp/domain/money.ts';
import type { PartnerBalances } from '@superapp/domain/settlement.ts';
import { useState, type ReactNode } from 'react';
import { useLanguage } from '../../i18n/i18n.ts';
import { useDraft } from '../../state/drafts.ts';
import { Chip } from '../../ui/chips.tsx';
import type { TableColumn } from '../../ui/data-table.tsx';
import { DownloadButton } from '../../ui/file-transfer.tsx';
import { useConsoleCountry } from '../admin/admin-queries.ts';
import { ConsoleScreen } from '../admin/console-screen.tsx';
import { CourierSearchTable, MerchantSearchTable } from '../admin/partner-tables.tsx';
import { useAdminTexts } from '../admin/texts.ts';
import { CounterPaymentTable } from './counter-payment-table.tsx';
import { DailyReport } from './daily-report.tsx';
import { SettlementHistory } from './settlement-history.tsx';
import { SettlementSheet } from './settlement-sheet.tsx';
import { useMoneyTexts } from './texts.ts';

function useBalanceColumn(field: keyof PartnerBalances): TableColumn<PartnerBalances> {
  const translate = useAdminTexts();
  const [{ currency }] = useConsoleCountry();
  return {
    title: translate(field),
    isNumeric: true,
    renderCell: (partner) => formatMoney(partner[field] ?? 0, currency),
  };
}

function useBalanceControls(): { isUnsettled: boolean; controls: ReactNode } {
  const translate = useMoneyTexts();
  const translateAdmin = useAdminTexts();
  const language = useLanguage();
  const [{ code: country }] = useConsoleCountry();
  const [isUnsettled, setIsUnsettled] = useDraft('showsOnlyUnsettledPartners', false);
  const controls = (
    <>
      <Chip
        role="checkbox"
        label={translateAdmin('onlyUnsettled')}
        isSelected={isUnsettled}
        onPress={() => setIsUnsettled(!isUnsettled)}
      />
      <DownloadButton
        routeKey="GET /admin/balances/export"
        input={{ query: { country, language } }}
        fileName={translate('balancesFile', { country })}
      />
    </>
  );
  return { isUnsettled, controls };
}

function MerchantBalances(): ReactNode {
  const { isUnsettled, controls } = useBalanceControls();
  const [merchant, setMerchant] = useState<AdminMerchant>();
  return (
    <>
      <MerchantSearchTable
        columns={[{ ...useBalanceColumn('balance'), compactPosition: 'trailing' }]}
        onRowPress={setMerchant}
        isUnsettled={isUnsettled}
      >
        {controls}
      </MerchantSearchTable>
      {merchant && <SettlementSheet partner={merchant} onClose={() => setMerchant(undefined)} />}
    </>
  );
}

function CourierBalances(): ReactNode {
  const { isUnsettled, controls } = useBalanceControls();
  const [courier, setCourier] = useState<AdminCourier>();
  return (
    <>
      <CourierSearchTable
        columns={[useBalanceColumn('cashBalance'), useBalanceColumn('balance')]}
        onRowPress={setCourier}
        isUnsettled={isUnsettled}
      >
        {controls}
      </CourierSearchTable>
      {courier && <SettlementSheet partner={courier} onClose={() => setCourier(undefined)} />}
    </>
  );
}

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
