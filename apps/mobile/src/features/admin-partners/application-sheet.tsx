import type { Application } from '@superapp/domain/contract/admin-partners.ts';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/routes.ts';
import { useServices } from '../../platform/services.ts';
import { Button, IrreversibleButton } from '../../ui/button.tsx';
import { Avatar } from '../../ui/images.tsx';
import { Row, Stack } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { ErrorNotice } from '../../ui/notice.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { Text } from '../../ui/text.tsx';
import { useAdminAction } from '../admin/admin-queries.ts';
import { CallButton } from '../admin/call-button.tsx';
import { formatContactDetails } from '../admin/format-contact.ts';
import { ReasonSheet } from '../back-office/reason-sheet.tsx';
import { useSummarizeApplication } from './format-partner.ts';
import { usePartnerTexts } from './texts.ts';

export function ApplicationSheet({
  application,
  onClose,
}: {
  application: Application;
  onClose: () => void;
}): ReactNode {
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
            <IrreversibleButton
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
        trailing={<CallButton contact={applicant} />}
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
