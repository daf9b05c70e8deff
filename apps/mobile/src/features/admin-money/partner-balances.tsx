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
import { CourierSearchTable, MerchantSearchTable } from '../admin/partner-tables.tsx';
import { useAdminTexts } from '../admin/texts.ts';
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

export function MerchantBalances(): ReactNode {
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

export function CourierBalances(): ReactNode {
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
