import { useSetAtom } from 'jotai';
import { useApiMutation, type ApiMutation } from '../../api/mutations.ts';
import { updateUserAtom } from '../../state/session.ts';

export function useUpdateProfile(onError?: (error: Error) => void): ApiMutation<'PATCH /me'> {
  const updateUser = useSetAtom(updateUserAtom);
  return useApiMutation('PATCH /me', { onSuccess: (user) => updateUser(user), onError });
}
