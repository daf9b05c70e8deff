import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { cartAtom, type Cart } from '../../state/cart.ts';
import { Card, Stack } from '../../ui/layout.tsx';
import { EmptyState } from '../../ui/states.tsx';
import { Heading, Text } from '../../ui/text.tsx';
import { SCREEN_MARGIN, SIDE_PANEL_WIDTH, useIsWideLayout } from '../../ui/theme.ts';
import { CartButton } from './cart-button.tsx';
import { CartLines } from './cart-lines.tsx';
import { useCartTexts } from './texts.ts';
import { useCheckedLines } from './use-checked-lines.ts';
import { useLineEditor, type EditLine } from './use-line-editor.tsx';

function CartContent({ cart, onEdit }: { cart: Cart; onEdit: EditLine }): ReactNode {
  const translate = useCartTexts();
  const checkedLines = useCheckedLines(cart);
  return (
    <>
      <Stack>
        <Heading>{translate('title')}</Heading>
        <Text variant="caption">{cart.merchantName}</Text>
      </Stack>
      <ScrollView>
        <CartLines checkedLines={checkedLines} currency={cart.currency} onEdit={onEdit} />
      </ScrollView>
      <CartButton cart={cart} label={translate('goToCheckout')} />
    </>
  );
}

/** The cart beside the menu in the wide layout. A line's sheet stays open when a rotation removes the panel. */
export function CartPanel(): ReactNode {
  const translate = useCartTexts();
  const cart = useAtomValue(cartAtom);
  const isWideLayout = useIsWideLayout();
  const { editLine, sheet } = useLineEditor();
  return (
    <>
      {isWideLayout && (
        <Stack paddingX={SCREEN_MARGIN} paddingY={8} style={{ width: SIDE_PANEL_WIDTH }}>
          <Card gap={16} radius="sheet" style={{ flexShrink: 1 }}>
            {cart ? (
              <CartContent cart={cart} onEdit={editLine} />
            ) : (
              <EmptyState
                illustration="supermarket"
                title={translate('emptyTitle')}
                message={translate('emptyMessage')}
              />
            )}
          </Card>
        </Stack>
      )}
      {sheet}
    </>
  );
}
