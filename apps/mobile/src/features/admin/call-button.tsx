import type { Contact } from '@superapp/domain/contract/admin-partners.ts';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useServices } from '../../platform/services.ts';
import { IconButton } from '../../ui/button.tsx';
import { useShowToast } from '../../ui/toast.tsx';
import { useAdminTexts } from './texts.ts';

/** Renders nothing if `contact` has no phone number. */
export function CallButton({ contact: { name, phone } }: { contact: Contact }): ReactNode {
  const translate = useAdminTexts();
  const services = useServices();
  const showToast = useShowToast();
  if (!phone) return null;
  return (
    <IconButton
      icon={Phone}
      label={translate('call', { name: name || phone })}
      onPress={() => void services.openUrl(`tel:${phone}`).catch(() => showToast(translate('callFailed')))}
    />
  );
}
