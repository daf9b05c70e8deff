import type { AdminCourier, AdminMerchant } from '@superapp/domain/contract/admin-partners.ts';
import type { ReactNode } from 'react';
import { Badge } from '../../ui/badge.tsx';
import { usePartnerTexts } from './texts.ts';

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
