import type { AuditEntry } from '@superapp/domain/contract/audit.ts';
import { formatMoney } from '@superapp/domain/money.ts';
import { isSettlementKind } from '@superapp/domain/settlement.ts';
import type { ReactNode } from 'react';
import { usePagedQuery } from '../../api/queries.ts';
import { joinDetails, useTimeFormatters } from '../../i18n/formatters.ts';
import { Button } from '../../ui/button.tsx';
import type { TableColumn } from '../../ui/data-table.tsx';
import { Text } from '../../ui/text.tsx';
import { formatCount } from '../back-office/format-numbers.ts';
import { TitleCell } from '../back-office/title-cell.tsx';
import { useConsoleCountry } from './admin-queries.ts';
import { useAuditTexts } from './audit-texts.ts';
import { useFieldTexts } from './field-texts.ts';
import { SearchTable } from './search-table.tsx';
import { useAdminTexts } from './texts.ts';
import { useListSearch } from './use-list-search.ts';

interface AuditTableProps {
  isSettlement?: boolean;
  /** Adds a button to each settlement that can be reversed. */
  onReverse?: (entry: AuditEntry) => void;
  /** Controls beside the search field. */
  children?: ReactNode;
}

export function AuditTable({ isSettlement, onReverse, children }: AuditTableProps): ReactNode {
  const translate = useAuditTexts();
  const translateAdmin = useAdminTexts();
  const translateField = useFieldTexts();
  const [{ code, currency }] = useConsoleCountry();
  const { formatDayAndTime } = useTimeFormatters(code);
  const search = useListSearch(translate('search'));
  const entries = usePagedQuery(
    'GET /admin/audit-entries',
    { query: { ...search.query, isSettlement } },
    { keepsPreviousData: true },
  );

  const formatName = (name: string | null): string | null => (name === '' ? translate('anonymousUser') : name);
  function renderDetails({ changes, rowCount, note, isReversed }: AuditEntry): ReactNode {
    const details = joinDetails(
      isReversed && translate('reversed'),
      ...changes.map(({ field, description }) => translateField(field) + (description ? `: ${description}` : '')),
      rowCount !== null && translate('placeCount', { count: rowCount, formattedCount: formatCount(rowCount) }),
      note,
    );
    return (
      details && (
        <Text variant="caption" flex={1}>
          {details}
        </Text>
      )
    );
  }
  const columns: TableColumn<AuditEntry>[] = [
    {
      title: translate('action'),
      flex: 2.2,
      renderCell: (entry) => (
        <TitleCell title={translate(entry.action)} detail={joinDetails(entry.label, formatName(entry.userName))} />
      ),
    },
    { title: translate('details'), flex: 2.2, renderCell: renderDetails },
    { title: translate('admin'), renderCell: ({ adminName }) => formatName(adminName) },
    { title: translateAdmin('date'), flex: 1.4, renderCell: ({ createdAt }) => formatDayAndTime(createdAt) },
    {
      title: translateAdmin('amount'),
      isNumeric: true,
      compactPosition: 'trailing',
      renderCell: ({ amount }) => (amount === null ? null : formatMoney(amount, currency)),
    },
  ];
  return (
    <SearchTable<AuditEntry>
      search={search}
      query={entries}
      columns={columns}
      rowActions={
        onReverse && {
          width: 100,
          render: (entry) =>
            isSettlementKind(entry.action) &&
            !entry.isReversed && (
              <Button variant="secondary" size="small" label={translate('reverse')} onPress={() => onReverse(entry)} />
            ),
        }
      }
      emptyState={{
        illustration: 'clipboard',
        title: translate('empty'),
        message: translate(isSettlement ? 'emptySettlementsHint' : 'emptyHint'),
      }}
    >
      {children}
    </SearchTable>
  );
}
