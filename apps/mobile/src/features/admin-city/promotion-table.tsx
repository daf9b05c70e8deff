import type { AdminPromotion } from '@superapp/domain/contract/admin-city.ts';
import { formatMoney, formatRate } from '@superapp/domain/money.ts';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { usePagedQuery } from '../../api/queries.ts';
import { useLanguage } from '../../i18n/i18n.ts';
import { Badge } from '../../ui/badge.tsx';
import { Button } from '../../ui/button.tsx';
import type { TableColumn } from '../../ui/data-table.tsx';
import { useFormatRange } from '../../i18n/date-formatters.ts';
import { useConsoleCountry } from '../admin/admin-queries.ts';
import { useFieldTexts } from '../admin/field-texts.ts';
import { SearchTable } from '../admin/search-table.tsx';
import { useAdminTexts } from '../admin/texts.ts';
import { useListSearch } from '../admin/use-list-search.ts';
import { TitleCell } from '../back-office/title-cell.tsx';
import { PromotionSheet } from './promotion-sheet.tsx';
import { usePromotionTexts } from './promotion-texts.ts';

const STATUS_TONES = { scheduled: 'highlight', active: 'primary', exhausted: 'neutral', ended: 'neutral' } as const;

export function PromotionTable(): ReactNode {
  const translate = usePromotionTexts();
  const translateAdmin = useAdminTexts();
  const translateField = useFieldTexts();
  const language = useLanguage();
  const formatRange = useFormatRange('withYear');
  const [{ currency }] = useConsoleCountry();
  const search = useListSearch(translate('search'));
  const promotions = usePagedQuery(
    'GET /admin/promotions',
    { query: search.query },
    { keepsPreviousData: true, staleTime: 0 },
  );
  const [editor, setEditor] = useState<{ promotion?: AdminPromotion }>();
  const columns: TableColumn<AdminPromotion>[] = [
    {
      title: translateField('code'),
      flex: 1.6,
      renderCell: ({ code, title }) => <TitleCell title={code} detail={title[language]} />,
    },
    {
      title: translateField('value'),
      compactPosition: 'trailing',
      renderCell: ({ kind, value }) =>
        ({
          percent: formatRate(value),
          fixed: formatMoney(value, currency),
          free_delivery: translate('kind.free_delivery'),
        })[kind],
    },
    {
      title: translate('period'),
      flex: 2,
      renderCell: ({ startsOn, endsOn }) => formatRange({ from: startsOn, to: endsOn }),
    },
    {
      title: translate('uses'),
      flex: 0.8,
      isNumeric: true,
      renderCell: ({ useCount, maxTotalUses }) => (maxTotalUses ? `${useCount} / ${maxTotalUses}` : String(useCount)),
    },
    {
      title: translate('customers'),
      flex: 0.7,
      isNumeric: true,
      compactPosition: 'hidden',
      renderCell: ({ customerCount }) => String(customerCount),
    },
    {
      title: translate('cost'),
      isNumeric: true,
      renderCell: ({ totalDiscount }) => formatMoney(totalDiscount, currency),
    },
    {
      title: translateAdmin('status'),
      isNumeric: true,
      compactPosition: 'trailing',
      renderCell: ({ status }) => <Badge tone={STATUS_TONES[status]} label={translate(`status.${status}`)} />,
    },
  ];
  return (
    <>
      <SearchTable
        search={search}
        query={promotions}
        columns={columns}
        onRowPress={(promotion) => setEditor({ promotion })}
        emptyState={{ illustration: 'ticket', title: translate('empty'), message: translate('emptyHint') }}
      >
        <Button size="small" icon={Plus} label={translate('newPromotion')} onPress={() => setEditor({})} />
      </SearchTable>
      {editor && <PromotionSheet promotion={editor.promotion} onClose={() => setEditor(undefined)} />}
    </>
  );
}
