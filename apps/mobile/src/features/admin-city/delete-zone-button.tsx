import type { AdminZone } from '@superapp/domain/contract/admin-city.ts';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/routes.ts';
import { Button } from '../../ui/button.tsx';
import { useRequestConfirmation } from '../../ui/dialog.tsx';
import { useShowErrorToast } from '../../ui/toast.tsx';
import { useAdminAction } from '../admin/admin-queries.ts';
import { useZoneTexts } from './zone-texts.ts';

export function DeleteZoneButton({ zone }: { zone: AdminZone }): ReactNode {
  const translate = useZoneTexts();
  const navigation = useAppNavigation();
  const requestConfirmation = useRequestConfirmation();
  const deleteZone = useAdminAction('DELETE /admin/zones/{zoneId}', {
    onSuccess: () => navigation.goBack(),
    onError: useShowErrorToast(),
  });
  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: translate('deleteTitle', { name: zone.name }),
      message: translate('deleteMessage'),
      confirmLabel: translate('delete'),
      isDestructive: true,
    });
    if (isConfirmed) deleteZone.mutate({ params: { zoneId: zone.id } });
  }
  return (
    <Button
      variant="dangerLink"
      label={translate('delete')}
      isLoading={deleteZone.isPending}
      onPress={() => void confirmDeletion()}
    />
  );
}
