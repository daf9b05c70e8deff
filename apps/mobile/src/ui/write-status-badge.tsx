import type { ReactNode } from 'react';
import type { QueuedWrite } from '../api/queued-write.ts';
import { useCommonTexts } from '../i18n/common-texts.ts';
import { Badge } from './badge.tsx';

/** Marks a change that the server has not applied. Renders nothing while a response is still expected. */
export function WriteStatusBadge({ status }: { status: QueuedWrite['status'] | undefined }): ReactNode {
  const translate = useCommonTexts();
  if (status === undefined || status === 'sending') return null;
  return <Badge tone={status === 'refused' ? 'danger' : 'highlight'} label={translate(`writeStatus.${status}`)} />;
}
