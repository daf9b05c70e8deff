import type { OwnMerchant } from '@superapp/domain/contract/merchant-counter.ts';
import { MINUTE_MS } from '@superapp/domain/timeouts.ts';
import { useApiQuery } from '../../api/queries.ts';
import { useQueuedMutation, useQueuedWrites, type QueuedMutation } from '../../api/queued-mutations.ts';
import type { QueuedWrite } from '../../api/queued-write.ts';
import type { QueryState } from '../../ui/states.tsx';
import { useShowErrorToast } from '../../ui/toast.tsx';
import { applyChanges } from './apply-changes.ts';

function applySettingsWrite(merchant: OwnMerchant, write: QueuedWrite): OwnMerchant {
  return write.routeKey === 'PATCH /merchant' && !write.refusal ? applyChanges(merchant, write.input.body) : merchant;
}

/** Includes unsent changes. Refetched periodically, because `isOpen` and today's totals change with the time. */
export function useOwnMerchant(): QueryState<OwnMerchant> {
  const { data, error, isPaused, refetch } = useApiQuery(
    'GET /merchant',
    {},
    { refetchInterval: MINUTE_MS, isPersisted: true },
  );
  const writes = useQueuedWrites(({ routeKey }) => routeKey === 'PATCH /merchant');
  return { data: data && writes.reduce(applySettingsWrite, data), error, isPaused, refetch };
}

/** `label` names the change in the list of unsent changes. */
export function useUpdateMerchant(label: string, onSuccess?: () => void): QueuedMutation<'PATCH /merchant'> {
  return useQueuedMutation('PATCH /merchant', {
    describe: () => ({ label }),
    invalidates: ['GET /merchant'],
    onSuccess,
    onError: useShowErrorToast(),
  });
}
