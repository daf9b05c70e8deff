import type { AuditEntry } from '@superapp/domain/contract/audit.ts';
import { formatMoney } from '@superapp/domain/money.ts';
import { useState, type ReactNode } from 'react';
import { joinDetails } from '../../i18n/formatters.ts';
import { useAdminAction, useConsoleCountry } from '../admin/admin-queries.ts';
import { AuditTable } from '../admin/audit-table.tsx';
import { useAuditTexts } from '../admin/audit-texts.ts';
import { ReasonSheet } from '../back-office/reason-sheet.tsx';
import { HistoryExportButton } from './history-export-button.tsx';
import { useMoneyTexts } from './texts.ts';

export function SettlementHistory(): ReactNode {
  const translate = useMoneyTexts();
  const translateAudit = useAuditTexts();
  const [{ currency }] = useConsoleCountry();
  const [entry, setEntry] = useState<AuditEntry>();
  const reverseSettlement = useAdminAction('POST /admin/settlements/{settlementId}/reverse');
  return (
    <>
      <AuditTable isSettlement onReverse={setEntry}>
        <HistoryExportButton />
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
    </>
  );
}
