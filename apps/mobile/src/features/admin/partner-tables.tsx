import type { AdminCourier, AdminMerchant } from '@superapp/domain/contract/admin-partners.ts';
import type { ReactNode } from 'react';
import { usePagedQuery } from '../../api/queries.ts';
import { useCommonTexts } from '../../i18n/common-texts.ts';
import { joinDetails } from '../../i18n/formatters.ts';
import type { TableColumn } from '../../ui/data-table.tsx';
import { TitleCell } from '../back-office/title-cell.tsx';
import { formatContactDetails, useFormatContactName } from './format-contact.ts';
import { SearchTable } from './search-table.tsx';
import { useAdminTexts } from './texts.ts';
import { useListSearch } from './use-list-search.ts';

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
  const search = useListSearch(translate('searchMerchants'));
  const renderCell = ({ name, category, addressText }: AdminMerchant): ReactNode => (
    <TitleCell hasAvatar title={name} detail={joinDetails(translateCommon(`category.${category}`), addressText)} />
  );
  return (
    <SearchTable
      search={search}
      query={usePagedQuery('GET /admin/merchants', { query: { ...search.query, isUnsettled } }, QUERY_OPTIONS)}
      columns={[{ title: translate('merchant'), flex: 4, renderCell }, ...columns]}
      onRowPress={onRowPress}
      emptyState={{
        illustration: 'store',
        title: translate(isUnsettled ? 'allSettled' : 'noMerchants'),
        message: isUnsettled ? undefined : translate('noPartnersHint'),
      }}
    >
      {children}
    </SearchTable>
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
  const search = useListSearch(translate('searchCouriers'));
  const renderCell = (courier: AdminCourier): ReactNode => (
    <TitleCell hasAvatar title={formatContactName(courier)} detail={formatContactDetails(courier)} />
  );
  return (
    <SearchTable
      search={search}
      query={usePagedQuery('GET /admin/couriers', { query: { ...search.query, isUnsettled } }, QUERY_OPTIONS)}
      columns={[{ title: translate('courier'), flex: 3, renderCell }, ...columns]}
      onRowPress={onRowPress}
      emptyState={{
        illustration: 'scooter',
        title: translate(isUnsettled ? 'allSettled' : 'noCouriers'),
        message: isUnsettled ? undefined : translate('noPartnersHint'),
      }}
    >
      {children}
    </SearchTable>
  );
}
