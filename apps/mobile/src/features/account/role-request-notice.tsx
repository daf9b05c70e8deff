import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { useUser } from '../../state/session.ts';
import { Notice } from '../../ui/notice.tsx';
import { useAccountSummaryTexts } from './summary-texts.ts';

/** Renders nothing unless the user's role request is pending or, with `showsRejection`, rejected. */
export function RoleRequestNotice({ showsRejection }: { showsRejection?: boolean }): ReactNode {
  const translate = useAccountSummaryTexts();
  const { roleRequest } = useUser();
  if (roleRequest?.status === 'pending')
    return <Notice tone="highlight" icon={Hourglass} message={translate(`pending.${roleRequest.role}`)} />;
  if (roleRequest?.status !== 'rejected' || !showsRejection) return null;
  return <Notice tone="danger" message={translate('rejected', { reason: roleRequest.rejectionReason ?? '' })} />;
}
