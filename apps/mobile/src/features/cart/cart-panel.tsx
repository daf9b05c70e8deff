import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { cartAtom, type Cart } from '../../state/cart.ts';
import { Card, Stack } from '../../ui/layout.tsx';
import { EmptyState } from '../../ui/states.tsx';
import { Heading, Text } from '../../ui/text.tsx';
import { SCREEN_MARGIN, SIDE_PANEL_WIDTH } from '../../ui/theme.ts';
import { CartButton } from './cart-button.tsx';
import { CartLines } from './cart-lines.tsx';
import { useCartTexts } from './texts.ts';
import { useCheckedLines } from './use-checked-lines.ts';

function CartContent({ cart }: { cart: Cart }): ReactNode {
  const translate = useCartTexts();
  const checkedLines = useCheckedLines(cart);
  return (
    <>
      <Stack>
        <Heading>{translate('title')}</Heading>
        <Text variant="caption">{cart.merchantName}</Text>
      </Stack>
      <ScrollView>
        <CartLines checkedLines={checkedLines} currency={cart.currency} />
      </ScrollView>
      <CartButton cart={cart} label={translate('goToCheckout')} />
    </>
  );
}

/** The cart beside the menu in the wide layout. */
export function CartPanel(): ReactNode {
  const translate = useCartTexts();
  const cart = useAtomValue(cartAtom);
  return (
    <Stack paddingX={SCREEN_MARGIN} paddingY={8} style={{ width: SIDE_PANEL_WIDTH }}>
      <Card gap={16} radius="sheet" style={{ flexShrink: 1 }}>
        {cart ? (
          <CartContent cart={cart} />
        ) : (
          <EmptyState illustration="supermarket" title={translate('emptyTitle')} message={translate('emptyMessage')} />
        )}
      </Card>
    </Stack>
  );
}
