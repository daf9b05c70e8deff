import type { ReactNode } from 'react';
import { AuditTable } from '../admin/audit-table.tsx';
import { ConsoleScreen } from '../admin/console-screen.tsx';
import { PlaceTable } from './place-table.tsx';
import { PromotionTable } from './promotion-table.tsx';
import { useCityTexts } from './texts.ts';
import { ZoneOverview } from './zone-overview.tsx';

export function CityScreen(): ReactNode {
  const translate = useCityTexts();
  const sections = [
    { label: translate('zones'), component: ZoneOverview },
    { label: translate('promotions'), component: PromotionTable },
    { label: translate('places'), component: PlaceTable },
    { label: translate('auditLog'), component: AuditTable },
  ];
  return <ConsoleScreen name="city" title={translate('title')} sections={sections} />;
}
