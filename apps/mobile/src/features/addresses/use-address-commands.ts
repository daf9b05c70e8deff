import type { Place } from '@superapp/domain/contract/primitives.ts';
import { useSetAtom } from 'jotai';
import { useQueuedMutation } from '../../api/queued-mutations.ts';
import { selectedAddressAtom, type SelectedAddress } from '../../state/selected-address.ts';
import { useAddressTexts } from './texts.ts';

type AddressInput = Place & { label: string };

interface AddressCommands {
  createAddress: (body: AddressInput) => Promise<SelectedAddress>;
  updateAddress: (addressId: string, body: AddressInput) => Promise<void>;
  deleteAddress: (addressId: string) => Promise<void>;
}

/** Each command can wait for a connection. The selected address follows it at once. */
export function useAddressCommands(): AddressCommands {
  const translate = useAddressTexts();
  const setSelectedAddress = useSetAtom(selectedAddressAtom);
  const replaceSelectedAddress = (addressId: string, replacement: SelectedAddress | null): void =>
    setSelectedAddress((address) => (address?.id === addressId ? replacement : address));

  const creation = useQueuedMutation('POST /addresses', {
    describe: ({ body: { label } }) => ({ label: translate('savingAddress', { label }) }),
  });
  const update = useQueuedMutation('PUT /addresses/{addressId}', {
    describe: ({ params, body: { label } }) => ({
      label: translate('savingAddress', { label }),
      group: params.addressId,
      correctionPath: `/address/${params.addressId}`,
      replacesRefused: true,
    }),
  });
  const deletion = useQueuedMutation('DELETE /addresses/{addressId}', {
    describe: () => ({ label: translate('deletingAddress') }),
  });
  return {
    createAddress: async (body) => ({ ...body, id: (await creation.mutateAsync({ body })).id }),
    async updateAddress(addressId, body) {
      await update.mutateAsync({ params: { addressId }, body });
      replaceSelectedAddress(addressId, { ...body, id: addressId });
    },
    async deleteAddress(addressId) {
      await deletion.mutateAsync({ params: { addressId } });
      replaceSelectedAddress(addressId, null);
    },
  };
}
