import type { ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/routes.ts';
import { EmptyState } from '../../ui/states.tsx';
import { useAddressTexts } from '../addresses/texts.ts';
import { useMerchantTexts } from './texts.ts';

/** Pass `onClearFilters` if a filter is active. */
export function NoMerchants({ onClearFilters }: { onClearFilters?: () => void }): ReactNode {
  const translate = useMerchantTexts();
  const translateAddress = useAddressTexts();
  const navigation = useAppNavigation();
  return (
    <EmptyState
      illustration={onClearFilters ? 'search' : 'store'}
      title={translate('emptyTitle')}
      message={translate(onClearFilters ? 'emptyFilteredMessage' : 'emptyMessage')}
      action={{
        label: onClearFilters ? translate('clearFilters') : translateAddress('changeAddress'),
        onPress: onClearFilters ?? (() => navigation.navigate('Address')),
      }}
    />
  );
}
