import type { AdminCourier } from '@superapp/domain/contract/admin-partners.ts';
import { useState, type ReactNode } from 'react';
import { formatRating } from '../../i18n/formatters.ts';
import { CourierSearchTable } from '../admin/partner-tables.tsx';
import { useAdminTexts } from '../admin/texts.ts';
import { CourierSheet } from './courier-sheet.tsx';
import { useFormatVehicle } from './format-partner.ts';
import { PartnerStatusBadge } from './partner-status-badge.tsx';
import { usePartnerTexts } from './texts.ts';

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
