import type { AdminCourier, AdminMerchant } from '@superapp/domain/contract/admin-partners.ts';
import { formatMoney } from '@superapp/domain/money.ts';
import type { PartnerBalances } from '@superapp/domain/settlement.ts';
import Download from 'lucide-react-native/icons/download';
import { useState, type ReactNode } from 'react';
import { useLanguage } from '../../i18n/i18n.ts';
import { useDraft } from '../../state/drafts.ts';
import { Button } from '../../ui/button.tsx';
import { Chip } from '../../ui/chips.tsx';
import type { TableColumn } from '../../ui/data-table.tsx';
import { DateRangePicker, useDateRange } from '../../ui/date-range-picker.tsx';
import { DownloadButton } from '../../ui/file-transfer.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { useConsoleCountry } from '../admin/admin-queries.ts';
import { AuditTable } from '../admin/audit-table.tsx';
import { ConsoleScreen } from '../admin/console-screen.tsx';
import { CourierSearchTable, MerchantSearchTable } from '../admin/partner-tables.tsx';
import { useAdminTexts } from '../admin/texts.ts';
import { DailyReport } from './daily-report.tsx';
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

function SettlementHistory(): ReactNode {
  const translate = useMoneyTexts();
  const language = useLanguage();
  const [{ code: country }] = useConsoleCountry();
  const [range, setRange] = useDateRange(country, 30);
  const [isExporting, setIsExporting] = useState(false);
  return (
    <>
      <AuditTable isSettlement>
        <Button
          variant="secondary"
          size="small"
          icon={Download}
          label={translate('exportHistory')}
          onPress={() => setIsExporting(true)}
        />
      </AuditTable>
      {isExporting && (
        <Sheet title={translate('exportHistory')} onClose={() => setIsExporting(false)}>
          <DateRangePicker country={country} value={range} onChange={setRange} />
          <DownloadButton
            variant="primary"
            routeKey="GET /admin/settlements/export"
            input={{ query: { country, language, ...range } }}
            fileName={translate('historyFile', { country, ...range })}
          />
        </Sheet>
      )}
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
  ];
  return <ConsoleScreen name="money" title={translate('title')} sections={sections} />;
}
