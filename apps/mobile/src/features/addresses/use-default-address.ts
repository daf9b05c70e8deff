import { useAtom } from 'jotai';
import { useEffect } from 'react';
import { selectedAddressAtom } from '../../state/selected-address.ts';
import { useCountry } from '../../state/session.ts';
import { useSavedAddresses } from './use-saved-addresses.ts';
import { useServiceArea } from './use-service-area.ts';

/** While no address is selected, selects the newest saved one if a zone of the user's country covers it. */
export function useDefaultAddress(): void {
  const { currency } = useCountry();
  const [selectedAddress, setSelectedAddress] = useAtom(selectedAddressAtom);
  const newestAddress = useSavedAddresses()[0];
  const candidate = selectedAddress ? undefined : newestAddress;
  const { data: area } = useServiceArea(candidate);
  // After a change of country, the cache can still hold the previous country's answer.
  const isCovered = area?.isCovered === true && area.currency === currency;
  useEffect(() => {
    if (candidate && isCovered) setSelectedAddress(candidate);
  }, [candidate, isCovered, setSelectedAddress]);
}
