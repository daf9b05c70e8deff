import { useApiQuery } from '../../api/queries.ts';

/** True until the server reports that it has no SMS provider. */
export function useHasSmsSignIn(): boolean {
  return useApiQuery('GET /capabilities', {}).data?.hasSmsSignIn ?? true;
}
