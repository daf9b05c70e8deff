import type { Vehicle } from '@superapp/domain/contract/accounts.ts';
import type { AdminCourier, AdminMerchant } from '@superapp/domain/contract/admin-partners.ts';
import type { ReactNode } from 'react';
import { useCommonTexts } from '../../i18n/common-texts.ts';
import { joinDetails } from '../../i18n/formatters.ts';
import { Badge } from '../../ui/badge.tsx';
import { usePartnerTexts } from './texts.ts';

export function useFormatVehicle(): (vehicle: Vehicle | null) => string {
  const translate = useCommonTexts();
  return (vehicle) =>
    vehicle ? joinDetails(translate(`vehicleClass.${vehicle.class}`), vehicle.model, vehicle.plate) : '';
}

export function PartnerStatusBadge({ partner }: { partner: AdminMerchant | AdminCourier }): ReactNode {
  const translate = usePartnerTexts();
  if (partner.isSuspended) return <Badge tone="danger" label={translate('suspended')} />;
  if ('isOpen' in partner)
    return (
      <Badge tone={partner.isOpen ? 'primary' : 'neutral'} label={translate(partner.isOpen ? 'open' : 'closed')} />
    );
  return (
    <Badge tone={partner.isOnline ? 'primary' : 'neutral'} label={translate(partner.isOnline ? 'online' : 'offline')} />
  );
}
