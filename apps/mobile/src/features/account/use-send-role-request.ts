import { useSetAtom } from 'jotai';
import { useIdempotentMutation, type ApiMutation } from '../../api/mutations.ts';
import { updateUserAtom } from '../../state/session.ts';
import { useShowToast } from '../../ui/toast.tsx';
import { useAccountTexts } from './texts.ts';

export function useSendRoleRequest(onError?: (error: Error) => void): ApiMutation<'POST /me/role-request'> {
  const translate = useAccountTexts();
  const showToast = useShowToast();
  const updateUser = useSetAtom(updateUserAtom);
  return useIdempotentMutation('POST /me/role-request', {
    onSuccess: (user) => {
      updateUser(user);
      showToast(translate('requestSent'));
    },
    onError,
  });
}
