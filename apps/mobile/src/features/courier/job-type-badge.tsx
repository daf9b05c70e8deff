import type { Offer } from '@superapp/domain/contract/couriers.ts';
import type { ReactNode } from 'react';
import { useCommonTexts } from '../../i18n/common-texts.ts';
import { joinDetails } from '../../i18n/formatters.ts';
import { Badge } from '../../ui/badge.tsx';

export function JobTypeBadge({ job }: { job: Pick<Offer, 'type' | 'errandKind'> }): ReactNode {
  const translate = useCommonTexts();
  const kindLabel = job.errandKind && translate(`errandKind.${job.errandKind}`);
  return <Badge tone="primary" label={joinDetails(translate(`orderType.${job.type}`), kindLabel)} />;
}
