import type { Application } from '@superapp/domain/contract/admin-partners.ts';
import { useState, type ReactNode } from 'react';
import { usePagedQuery } from '../../api/queries.ts';
import { useTimeFormatters } from '../../i18n/formatters.ts';
import { Badge } from '../../ui/badge.tsx';
import type { TableColumn } from '../../ui/data-table.tsx';
import { usePollingOptions } from '../admin/admin-queries.ts';
import { formatContactDetails } from '../admin/format-contact.ts';
import { SearchTable } from '../admin/search-table.tsx';
import { useAdminTexts } from '../admin/texts.ts';
import { useListSearch } from '../admin/use-list-search.ts';
import { TitleCell } from '../back-office/title-cell.tsx';
import { ApplicationSheet } from './application-sheet.tsx';
import { useSummarizeApplication } from './format-partner.ts';
import { usePartnerTexts } from './texts.ts';

export function ApplicationTable(): ReactNode {
  const translate = usePartnerTexts();
  const translateAdmin = useAdminTexts();
  const search = useListSearch(translate('searchApplications'));
  const { formatDayAndTime } = useTimeFormatters(search.query.country);
  const applications = usePagedQuery(
    'GET /admin/applications',
    { query: search.query },
    { ...usePollingOptions(), keepsPreviousData: true },
  );
  const [openApplication, setOpenApplication] = useState<Application>();
  const columns: TableColumn<Application>[] = [
    {
      title: translate('applicant'),
      flex: 2,
      renderCell: ({ applicant }) => (
        <TitleCell hasAvatar title={applicant.name} detail={formatContactDetails(applicant)} />
      ),
    },
    { title: translate('businessOrVehicle'), flex: 2.5, renderCell: useSummarizeApplication() },
    { title: translateAdmin('date'), flex: 1.4, renderCell: ({ createdAt }) => formatDayAndTime(createdAt) },
    {
      title: translate('appliesAs'),
      compactPosition: 'trailing',
      renderCell: ({ business }) => (
        <Badge tone={business ? 'primary' : 'highlight'} label={translateAdmin(business ? 'merchant' : 'courier')} />
      ),
    },
  ];
  return (
    <>
      <SearchTable
        search={search}
        query={applications}
        columns={columns}
        onRowPress={setOpenApplication}
        emptyState={{
          illustration: 'inbox',
          title: translate('noApplications'),
          message: translateAdmin('noPartnersHint'),
        }}
      />
      {openApplication && (
        <ApplicationSheet application={openApplication} onClose={() => setOpenApplication(undefined)} />
      )}
    </>
  );
}
