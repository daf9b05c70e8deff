import type { AdminCourier, AdminMerchant } from '@superapp/domain/contract/admin-partners.ts';
import type { ReactNode } from 'react';
import { usePagedQuery } from '../../api/queries.ts';
import { useCommonTexts } from '../../i18n/common-texts.ts';
import { joinDetails } from '../../i18n/formatters.ts';
import { DataTable, FilterBar, type TableColumn } from '../../ui/data-table.tsx';
import { useListSearch } from './admin-queries.ts';
import { formatContactDetails, ListEmptyState, TitleCell, useFormatContactName } from './console-parts.tsx';
import { useAdminTexts } from './texts.ts';

const QUERY_OPTIONS = { keepsPreviousData: true, staleTime: 0 };

interface PartnerTableProps<Partner> {
  /** They follow the column that names the partner. */
  columns: TableColumn<Partner>[];
  onRowPress: (partner: Partner) => void;
  /** Lists only partners with a non-zero balance. */
  isUnsettled?: boolean;
  /** Controls beside the search field. */
  children?: ReactNode;
}

export function MerchantSearchTable({
  columns,
  onRowPress,
  isUnsettled,
  children,
}: PartnerTableProps<AdminMerchant>): ReactNode {
  const translate = useAdminTexts();
  const translateCommon = useCommonTexts();
  const { searchField, query } = useListSearch(translate('searchMerchants'));
  const renderCell = ({ name, category, addressText }: AdminMerchant): ReactNode => (
    <TitleCell title={name} detail={joinDetails(translateCommon(`category.${category}`), addressText)} />
  );
  return (
    <>
      <FilterBar search={searchField}>{children}</FilterBar>
      <DataTable
        query={usePagedQuery('GET /admin/merchants', { query: { ...query, isUnsettled } }, QUERY_OPTIONS)}
        columns={[{ title: translate('merchant'), flex: 4, renderCell }, ...columns]}
        getRowKey={({ id }) => id}
        onRowPress={onRowPress}
        emptyState={
          <ListEmptyState
            search={query.search}
            illustration="store"
            title={translate(isUnsettled ? 'allSettled' : 'noMerchants')}
            message={isUnsettled ? undefined : translate('noPartnersHint')}
          />
        }
      />
    </>
  );
}

export function CourierSearchTable({
  columns,
  onRowPress,
  isUnsettled,
  children,
}: PartnerTableProps<AdminCourier>): ReactNode {
  const translate = useAdminTexts();
  const formatContactName = useFormatContactName();
  const { searchField, query } = useListSearch(translate('searchCouriers'));
  const renderCell = (courier: AdminCourier): ReactNode => (
    <TitleCell title={formatContactName(courier)} detail={formatContactDetails(courier)} />
  );
  return (
    <>
      <FilterBar search={searchField}>{children}</FilterBar>
      <DataTable
        query={usePagedQuery('GET /admin/couriers', { query: { ...query, isUnsettled } }, QUERY_OPTIONS)}
        columns={[{ title: translate('courier'), flex: 3, renderCell }, ...columns]}
        getRowKey={({ id }) => id}
        onRowPress={onRowPress}
        emptyState={
          <ListEmptyState
            search={query.search}
            illustration="scooter"
            title={translate(isUnsettled ? 'allSettled' : 'noCouriers')}
            message={isUnsettled ? undefined : translate('noPartnersHint')}
          />
        }
      />
    </>
  );
}
