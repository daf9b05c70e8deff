import type { Address } from '@superapp/domain/contract/accounts.ts';
import type { Place } from '@superapp/domain/contract/primitives.ts';
import { useQueryClient } from '@tanstack/react-query';
import { useSetAtom } from 'jotai';
import { useIdempotentMutation, useApiMutation } from '../../api/mutations.ts';
import { createQueryKey } from '../../api/queries.ts';
import { selectedAddressAtom } from '../../state/selected-address.ts';

type AddressInput = Place & { label: string };

interface AddressCommands {
  createAddress: (body: AddressInput) => Promise<Address>;
  updateAddress: (addressId: string, body: AddressInput) => Promise<unknown>;
  deleteAddress: (addressId: string) => Promise<unknown>;
}

/** Each command also updates the cached list and the selected address. */
export function useAddressCommands(): AddressCommands {
  const queryClient = useQueryClient();
  const setSelectedAddress = useSetAtom(selectedAddressAtom);

  function replaceAddress(addressId: string, replacement: Address | null): void {
    queryClient.setQueryData(
      createQueryKey('GET /addresses', {}),
      (page) =>
        page && { ...page, items: page.items.flatMap((item) => (item.id === addressId ? (replacement ?? []) : item)) },
    );
    setSelectedAddress((address) => (address?.id === addressId ? replacement : address));
  }

  const creation = useIdempotentMutation('POST /addresses', { invalidates: ['GET /addresses'] });
  const update = useApiMutation('PUT /addresses/{addressId}', {
    onSuccess: (address) => replaceAddress(address.id, address),
  });
  const deletion = useIdempotentMutation('DELETE /addresses/{addressId}', {
    onSuccess: (_result, { params }) => replaceAddress(params.addressId, null),
  });
  return {
    createAddress: (body) => creation.mutateAsync({ body }),
    updateAddress: (addressId, body) => update.mutateAsync({ params: { addressId }, body }),
    deleteAddress: (addressId) => deletion.mutateAsync({ params: { addressId } }),
  };
}
