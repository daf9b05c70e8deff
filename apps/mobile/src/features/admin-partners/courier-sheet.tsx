import type { AdminCourier } from '@superapp/domain/contract/admin-partners.ts';
import { getCountry } from '@superapp/domain/countries.ts';
import { formatMoney } from '@superapp/domain/money.ts';
import { useState, type ReactNode } from 'react';
import { formatRating } from '../../i18n/formatters.ts';
import { Button, IrreversibleButton } from '../../ui/button.tsx';
import { Avatar } from '../../ui/images.tsx';
import { Row } from '../../ui/layout.tsx';
import { ListRow, ValueRow } from '../../ui/list-row.tsx';
import { ErrorNotice } from '../../ui/notice.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { Text } from '../../ui/text.tsx';
import { useAdminAction } from '../admin/admin-queries.ts';
import { CallButton } from '../admin/call-button.tsx';
import { formatContactDetails, useFormatContactName } from '../admin/format-contact.ts';
import { useAdminTexts } from '../admin/texts.ts';
import { ReasonSheet } from '../back-office/reason-sheet.tsx';
import { useFormatVehicle } from './format-partner.ts';
import { PartnerStatusBadge } from './partner-status-badge.tsx';
import { usePartnerTexts } from './texts.ts';

export function CourierSheet({ courier, onClose }: { courier: AdminCourier; onClose: () => void }): ReactNode {
  const translate = usePartnerTexts();
  const translateAdmin = useAdminTexts();
  const formatVehicle = useFormatVehicle();
  const name = useFormatContactName()(courier);
  const [isSuspending, setIsSuspending] = useState(false);
  const suspendCourier = useAdminAction('POST /admin/couriers/{courierId}/suspend', { onSuccess: onClose });
  const reinstateCourier = useAdminAction('POST /admin/couriers/{courierId}/reinstate', { onSuccess: onClose });
  const params = { courierId: courier.id };
  const { currency } = getCountry(courier.country);
  if (isSuspending) {
    return (
      <ReasonSheet
        title={translate('suspendTitle', { name })}
        message={translate('suspendCourierMessage')}
        confirmLabel={translate('suspend')}
        draftKey={`suspensionReason.${courier.id}`}
        onSubmit={(body) => suspendCourier.mutateAsync({ params, body })}
        onClose={() => setIsSuspending(false)}
      />
    );
  }
  const actionButton = courier.isSuspended ? (
    <IrreversibleButton
      label={translate('reinstate')}
      isLoading={reinstateCourier.isPending}
      onPress={() => reinstateCourier.mutate({ params })}
    />
  ) : (
    <Button variant="danger" label={translate('suspend')} onPress={() => setIsSuspending(true)} />
  );
  return (
    <Sheet title={translateAdmin('courier')} onClose={onClose} footer={courier.vehicle && actionButton}>
      <ListRow
        leading={<Avatar name={name} />}
        title={name}
        subtitle={formatContactDetails(courier)}
        trailing={<CallButton contact={courier} />}
      />
      <Row justify="space-between">
        <Text color="mutedText">{translateAdmin('status')}</Text>
        <PartnerStatusBadge partner={courier} />
      </Row>
      {courier.vehicle && <ValueRow label={translate('vehicle')} value={formatVehicle(courier.vehicle)} />}
      <ValueRow label={translate('rating')} value={formatRating(courier.rating) ?? '–'} />
      <ValueRow label={translateAdmin('balance')} value={formatMoney(courier.balance, currency)} />
      <ValueRow label={translateAdmin('cashBalance')} value={formatMoney(courier.cashBalance, currency)} />
      <ErrorNotice error={reinstateCourier.error} />
    </Sheet>
  );
}
