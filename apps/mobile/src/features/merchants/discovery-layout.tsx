import { useAtomValue } from 'jotai';
import type { ComponentProps, ReactNode } from 'react';
import { joinDetails } from '../../i18n/formatters.ts';
import { cartAtom } from '../../state/cart.ts';
import { selectedAddressAtom } from '../../state/selected-address.ts';
import { Stack } from '../../ui/layout.tsx';
import { Screen } from '../../ui/screen.tsx';
import { SearchField } from '../../ui/text-field.tsx';
import { SCREEN_MARGIN } from '../../ui/theme.ts';
import { CartButton } from '../cart/cart-button.tsx';

interface DiscoveryLayoutProps {
  title: string;
  searchField: ComponentProps<typeof SearchField>;
  /** A list that scrolls by itself. */
  children: ReactNode;
}

/** The frame of the merchant list and the marketplace: the address, a pinned search field and the cart. */
export function DiscoveryLayout({ title, searchField, children }: DiscoveryLayoutProps): ReactNode {
  const cart = useAtomValue(cartAtom);
  const address = useAtomValue(selectedAddressAtom);
  return (
    <Screen
      title={title}
      subtitle={joinDetails(address?.label, address?.text)}
      width="wide"
      isScrollable={false}
      footer={cart && <CartButton cart={cart} />}
    >
      <Stack paddingX={SCREEN_MARGIN} style={{ paddingBottom: 8 }}>
        <SearchField {...searchField} />
      </Stack>
      {children}
    </Screen>
  );
}
