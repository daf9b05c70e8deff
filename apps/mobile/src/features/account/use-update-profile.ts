import { useSetAtom } from 'jotai';
import { useIdempotentMutation, type ApiMutation } from '../../api/mutations.ts';
import { useQueuedMutation, type QueuedMutation } from '../../api/queued-mutations.ts';
import { joinDetails } from '../../i18n/formatters.ts';
import { updateUserAtom } from '../../state/session.ts';
import { useAccountTexts } from './texts.ts';

/** For changes that include the country. They cannot wait, because every list and the wallet depend on it. */
export function useUpdateProfile(onError?: (error: Error) => void): ApiMutation<'PATCH /me'> {
  const updateUser = useSetAtom(updateUserAtom);
  return useIdempotentMutation('PATCH /me', { onSuccess: (user) => updateUser(user), onError });
}

export function useQueuedProfileUpdate(
  field: 'name' | 'language',
  onError?: (error: Error) => void,
): QueuedMutation<'PATCH /me'> {
  const translate = useAccountTexts();
  return useQueuedMutation('PATCH /me', {
    describe: ({ body }) => ({
      label: joinDetails(translate(field), body?.name),
      group: `profile.${field}`,
      replacesRefused: true,
    }),
    onError,
  });
}
