import type { ReactNode } from 'react';
import { useConsoleWorkload } from '../admin/admin-queries.ts';
import { ConsoleScreen } from '../admin/console-screen.tsx';
import { useAdminTexts } from '../admin/texts.ts';
import { ApplicationTable } from './application-table.tsx';
import { CourierTable } from './courier-table.tsx';
import { MerchantTable } from './merchant-table.tsx';
import { usePartnerTexts } from './texts.ts';

export function PartnersScreen(): ReactNode {
  const translate = usePartnerTexts();
  const translateAdmin = useAdminTexts();
  const sections = [
    {
      label: translate('applications'),
      component: ApplicationTable,
      badgeCount: useConsoleWorkload().applicationCount,
    },
    { label: translateAdmin('merchants'), component: MerchantTable },
    { label: translateAdmin('couriers'), component: CourierTable },
  ];
  return <ConsoleScreen name="partners" title={translate('title')} sections={sections} />;
}
