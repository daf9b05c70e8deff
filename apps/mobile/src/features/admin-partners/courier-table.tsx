import type { AdminCourier } from '@superapp/domain/contract/admin-partners.ts';
import { getCountry } from '@superapp/domain/countries.ts';
import { formatMoney } from '@superapp/domain/money.ts';
import { useState, type ReactNode } from 'react';
import { formatRating } from '../../i18n/formatters.ts';
import { Button } from '../../ui/button.tsx';
import { Avatar } from '../../ui/images.tsx';
import { ListRow, ValueRow } from '../../ui/list-row.tsx';
import { ErrorNotice } from '../../ui/notice.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { useAdminAction } from '../admin/admin-queries.ts';
import { formatContactDetails, useFormatContactName } from '../admin/console-parts.tsx';
import { CourierSearchTable } from '../admin/partner-tables.tsx';
import { ReasonSheet } from '../admin/reason-sheet.tsx';
import { useAdminTexts } from '../admin/texts.ts';
import { PartnerStatusBadge, useFormatVehicle } from './partner-labels.tsx';
import { usePartnerTexts } from './texts.ts';

function CourierSheet({ courier, onClose }: { courier: AdminCourier; onClose: () => void }): ReactNode {
  const translate = usePartnerTexts();
  const translateAdmin = useAdminTexts();
  const formatVehicle = useFormatVehicle();
  const name = useFormatContactName()(courier);
  const [isSuspending, setIsSuspending] = useState(false);
  const suspendCourier = useAdminAction('POST /admin/couriers/{courierId}/suspend');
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
        onClose={onClose}
      />
    );
  }
  const actionButton = courier.isSuspended ? (
    <Button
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
        trailing={<PartnerStatusBadge partner={courier} />}
      />
      {courier.vehicle && <ValueRow label={translate('vehicle')} value={formatVehicle(courier.vehicle)} />}
      <ValueRow label={translate('rating')} value={formatRating(courier.rating) ?? '–'} />
      <ValueRow label={translateAdmin('balance')} value={formatMoney(courier.balance, currency)} />
      <ValueRow label={translateAdmin('cashBalance')} value={formatMoney(courier.cashBalance, currency)} />
      <ErrorNotice error={reinstateCourier.error} />
    </Sheet>
  );
}

export function CourierTable(): ReactNode {
  const translate = usePartnerTexts();
  const translateAdmin = useAdminTexts();
  const formatVehicle = useFormatVehicle();
  const [openCourier, setOpenCourier] = useState<AdminCourier>();
  return (
    <>
      <CourierSearchTable
        columns={[
          { title: translate('vehicle'), flex: 3, renderCell: ({ vehicle }) => formatVehicle(vehicle) },
          {
            title: translate('rating'),
            flex: 0.8,
            compactPosition: 'hidden',
            renderCell: ({ rating }) => formatRating(rating) ?? '–',
          },
          {
            title: translateAdmin('status'),
            compactPosition: 'trailing',
            renderCell: (courier) => <PartnerStatusBadge partner={courier} />,
          },
        ]}
        onRowPress={setOpenCourier}
      />
      {openCourier && <CourierSheet courier={openCourier} onClose={() => setOpenCourier(undefined)} />}
    </>
  );
}
