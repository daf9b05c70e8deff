import type { Application } from '@superapp/domain/contract/admin-partners.ts';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactNode } from 'react';
import { usePagedQuery } from '../../api/queries.ts';
import { useCommonTexts } from '../../i18n/common-texts.ts';
import { joinDetails, useTimeFormatters } from '../../i18n/formatters.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { useServices } from '../../platform/services.ts';
import { Badge } from '../../ui/badge.tsx';
import { Button } from '../../ui/button.tsx';
import { DataTable, FilterBar, type TableColumn } from '../../ui/data-table.tsx';
import { Avatar } from '../../ui/images.tsx';
import { Row, Stack } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { ErrorNotice } from '../../ui/notice.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { Text } from '../../ui/text.tsx';
import { useAdminAction, useListSearch, usePollingOptions } from '../admin/admin-queries.ts';
import { formatContactDetails, ListEmptyState, TitleCell } from '../admin/console-parts.tsx';
import { ReasonSheet } from '../admin/reason-sheet.tsx';
import { useAdminTexts } from '../admin/texts.ts';
import { useFormatVehicle } from './partner-labels.tsx';
import { usePartnerTexts } from './texts.ts';

function useSummarizeApplication(): (application: Application) => string {
  const translate = useCommonTexts();
  const formatVehicle = useFormatVehicle();
  return ({ business, vehicle }) =>
    business
      ? joinDetails(
          business.name,
          translate(business.shopCategory ? `shopCategory.${business.shopCategory}` : `category.${business.category}`),
        )
      : formatVehicle(vehicle);
}

function ApplicationSheet({ application, onClose }: { application: Application; onClose: () => void }): ReactNode {
  const translate = usePartnerTexts();
  const summarizeApplication = useSummarizeApplication();
  const navigation = useAppNavigation();
  const { MapView } = useServices();
  const [isRejecting, setIsRejecting] = useState(false);
  const rejectApplication = useAdminAction('POST /admin/applications/{applicationId}/reject', { onSuccess: onClose });
  const approveApplication = useAdminAction('POST /admin/applications/{applicationId}/approve', {
    onSuccess: ({ merchantId }) => {
      onClose();
      if (merchantId) navigation.navigate('AdminMerchant', { merchantId });
    },
  });
  const { applicant, business, role } = application;
  const params = { applicationId: application.id };
  if (isRejecting) {
    return (
      <ReasonSheet
        title={translate('rejectTitle', { name: applicant.name })}
        message={translate('rejectMessage')}
        confirmLabel={translate('reject')}
        draftKey={`rejectionReason.${application.id}`}
        onSubmit={(body) => rejectApplication.mutateAsync({ params, body })}
        onClose={() => setIsRejecting(false)}
      />
    );
  }
  return (
    <Sheet
      title={translate(`application.${role}`)}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={approveApplication.error} />
          <Row gap={8}>
            <Button variant="secondary" label={translate('reject')} onPress={() => setIsRejecting(true)} />
            <Button
              flex={1}
              label={translate('approve')}
              isLoading={approveApplication.isPending}
              onPress={() => approveApplication.mutate({ params })}
            />
          </Row>
        </>
      }
    >
      <ListRow
        leading={<Avatar name={applicant.name} />}
        title={applicant.name}
        subtitle={formatContactDetails(applicant)}
      />
      <Text variant="label">{summarizeApplication(application)}</Text>
      {business && (
        <Stack>
          <Stack radius="control" style={{ height: 180, overflow: 'hidden' }}>
            <MapView
              accessibilityLabel={business.address.text}
              framedPoints={[business.address]}
              markers={[{ id: application.id, kind: 'pickup', point: business.address, label: business.name }]}
            />
          </Stack>
          <ListRow icon={MapPin} title={business.address.text} subtitle={business.address.note} />
        </Stack>
      )}
      <Text variant="caption">{translate(`approvalHint.${role}`)}</Text>
    </Sheet>
  );
}

export function ApplicationTable(): ReactNode {
  const translate = usePartnerTexts();
  const translateAdmin = useAdminTexts();
  const { searchField, query } = useListSearch(translate('searchApplications'));
  const { formatDayAndTime } = useTimeFormatters(query.country);
  const applications = usePagedQuery(
    'GET /admin/applications',
    { query },
    { ...usePollingOptions(), keepsPreviousData: true },
  );
  const [openApplication, setOpenApplication] = useState<Application>();
  const columns: TableColumn<Application>[] = [
    {
      title: translate('applicant'),
      flex: 2,
      renderCell: ({ applicant }) => <TitleCell title={applicant.name} detail={formatContactDetails(applicant)} />,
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
      <FilterBar search={searchField} />
      <DataTable
        query={applications}
        columns={columns}
        getRowKey={({ id }) => id}
        onRowPress={setOpenApplication}
        emptyState={
          <ListEmptyState
            search={query.search}
            illustration="inbox"
            title={translate('noApplications')}
            message={translateAdmin('noPartnersHint')}
          />
        }
      />
      {openApplication && (
        <ApplicationSheet application={openApplication} onClose={() => setOpenApplication(undefined)} />
      )}
    </>
  );
}
