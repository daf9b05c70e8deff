import { useAtom } from 'jotai';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { ReactNode } from 'react';
import { useApiMutation } from '../../api/mutations.ts';
import { sessionAtom } from '../../state/session.ts';
import { Button } from '../../ui/button.tsx';
import { useShowErrorToast } from '../../ui/toast.tsx';
import { useAccountTexts } from './texts.ts';

/** Switches between a role's screens and the customer's. A courier goes offline first, since offers would go unseen. */
export function ModeSwitchButton({ role }: { role: 'courier' | 'merchant_staff' }): ReactNode {
  const translate = useAccountTexts();
  const [session, setSession] = useAtom(sessionAtom);
  const isCustomerMode = session?.isCustomerMode ?? false;
  const switchMode = (): void => setSession((current) => current && { ...current, isCustomerMode: !isCustomerMode });
  const goOffline = useApiMutation('PUT /courier/state', {
    invalidates: ['GET /couriers/{courierId}/state'],
    onSuccess: switchMode,
    onError: useShowErrorToast(),
  });
  return (
    <Button
      variant="tinted"
      size="large"
      icon={ArrowLeftRight}
      label={translate(`switchTo.${isCustomerMode ? role : 'customer'}`)}
      isLoading={goOffline.isPending}
      onPress={role === 'courier' && !isCustomerMode ? () => goOffline.mutate({ body: { online: false } }) : switchMode}
    />
  );
}
