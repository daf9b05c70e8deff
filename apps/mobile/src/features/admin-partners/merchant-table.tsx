import { formatRate } from '@superapp/domain/money.ts';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/routes.ts';
import { useFieldTexts } from '../admin/field-texts.ts';
import { MerchantSearchTable } from '../admin/partner-tables.tsx';
import { useAdminTexts } from '../admin/texts.ts';
import { PartnerStatusBadge } from './partner-status-badge.tsx';

const TERM_COLUMN = { isNumeric: true, compactPosition: 'hidden' } as const;

export function MerchantTable(): ReactNode {
  const translate = useAdminTexts();
  const translateField = useFieldTexts();
  const navigation = useAppNavigation();
  return (
    <MerchantSearchTable
      columns={[
        {
          ...TERM_COLUMN,
          title: translateField('commissionBps'),
          renderCell: ({ commissionBps }) => formatRate(commissionBps),
        },
        {
          ...TERM_COLUMN,
          title: translateField('cashbackBps'),
          renderCell: ({ cashbackBps }) => formatRate(cashbackBps),
        },
        {
          ...TERM_COLUMN,
          title: translateField('deliveryRadiusKm'),
          renderCell: ({ deliveryRadiusKm }) => `${deliveryRadiusKm} km`,
        },
        {
          title: translate('status'),
          isNumeric: true,
          compactPosition: 'trailing',
          renderCell: (merchant) => <PartnerStatusBadge partner={merchant} />,
        },
      ]}
      onRowPress={({ id }) => navigation.navigate('AdminMerchant', { merchantId: id })}
    />
  );
}
