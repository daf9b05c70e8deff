import type { ComponentProps, ReactNode } from 'react';
import { EmptyState } from '../../ui/states.tsx';
import { useAdminTexts } from './texts.ts';

/** With `search`, it says that nothing matches instead. */
export function ListEmptyState({
  search,
  ...props
}: ComponentProps<typeof EmptyState> & { search: string | undefined }): ReactNode {
  const translate = useAdminTexts();
  if (!search) return <EmptyState {...props} />;
  return (
    <EmptyState illustration="search" title={translate('noMatches', { search })} message={translate('noMatchesHint')} />
  );
}
