import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useServices, type PushPermission } from '../../platform/services.ts';

/** Read again on each return to the foreground. `data` is undefined where push is unavailable. */
export function usePushPermission(): UseQueryResult<PushPermission | undefined> {
  const { push } = useServices();
  return useQuery({
    queryKey: ['pushPermission'],
    queryFn: () => push?.getPermission(),
    enabled: push !== null,
    networkMode: 'always',
    staleTime: 0,
  });
}
