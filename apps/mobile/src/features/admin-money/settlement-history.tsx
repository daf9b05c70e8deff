import type { AuditEntry } from '@superapp/domain/contract/audit.ts';
import { formatMoney } from '@superapp/domain/money.ts';
import Download from 'lucide-react-native/icons/download';
import { useState, type ReactNode } from 'react';
import { joinDetails } from '../../i18n/formatters.ts';
import { useLanguage } from '../../i18n/i18n.ts';
import { Button } from '../../ui/button.tsx';
import { DateRangePicker, useDateRange } from '../../ui/date-range-picker.tsx';
import { DownloadButton } from '../../ui/file-transfer.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { useAdminAction, useConsoleCountry } from '../admin/admin-queries.ts';
import { AuditTable } from '../admin/audit-table.tsx';
import { useAuditTexts } from '../admin/audit-texts.ts';
import { ReasonSheet } from '../admin/reason-sheet.tsx';
import { useMoneyTexts } from './texts.ts';

export function SettlementHistory(): ReactNode {
  const translate = useMoneyTexts();
  const translateAudit = useAuditTexts();
  const language = useLanguage();
  const [{ code: country, currency }] = useConsoleCountry();
  const [range, setRange] = useDateRange(country, 30);
  const [isExporting, setIsExporting] = useState(false);
  const [entry, setEntry] = useState<AuditEntry>();
  const reverseSettlement = useAdminAction('POST /admin/settlements/{settlementId}/reverse');
  return (
    <>
      <AuditTable isSettlement onReverse={setEntry}>
        <Button
          variant="secondary"
          size="small"
          icon={Download}
          label={translate('exportHistory')}
          onPress={() => setIsExporting(true)}
        />
      </AuditTable>
      {entry && (
        <ReasonSheet
          title={translate('reverseTitle')}
          message={translate('reverseMessage', {
            entry: joinDetails(
              translateAudit(entry.action),
              entry.label,
              entry.userName,
              formatMoney(entry.amount ?? 0, currency),
            ),
          })}
          confirmLabel={translate('confirmReversal')}
          draftKey={`reversal.${entry.id}`}
          onSubmit={(body) => reverseSettlement.mutateAsync({ params: { settlementId: entry.id }, body })}
          onClose={() => setEntry(undefined)}
        />
      )}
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
