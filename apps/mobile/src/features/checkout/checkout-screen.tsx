import { LIMITS } from '@superapp/domain/limits.ts';
import { useAtomValue, useSetAtom } from 'jotai';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes.ts';
import { cartAtom, listOptionIds, type Cart } from '../../state/cart.ts';
import { selectedPlaceAtom } from '../../state/selected-address.ts';
import { Button } from '../../ui/button.tsx';
import { Row } from '../../ui/layout.tsx';
import { Screen } from '../../ui/screen.tsx';
import { EmptyState } from '../../ui/states.tsx';
import { TextField } from '../../ui/text-field.tsx';
import { Heading } from '../../ui/text.tsx';
import { DeliveryAddressRow } from '../addresses/address-selector.tsx';
import { CartLines } from '../cart/cart-lines.tsx';
import { useCartTexts } from '../cart/texts.ts';
import { useCheckedLines } from '../cart/use-checked-lines.ts';
import { useLineEditor } from '../cart/use-line-editor.tsx';
import { useOrderTexts } from '../orders/texts.ts';
import { CheckoutLayout } from './checkout-layout.tsx';
import { useCheckoutTexts } from './texts.ts';
import { useOrderPlacement } from './use-order-placement.ts';

function CartCheckout({ cart }: { cart: Cart }): ReactNode {
  const translate = useCheckoutTexts();
  const navigation = useAppNavigation();
  const dropoff = useAtomValue(selectedPlaceAtom);
  const setCart = useSetAtom(cartAtom);
  const checkedLines = useCheckedLines(cart);
  const { merchantId, note = '' } = cart;
  const items = cart.lines.map((line) => ({ itemId: line.itemId, qty: line.qty, options: listOptionIds(line) }));
  const { editLine, sheet } = useLineEditor();
  const placement = useOrderPlacement({
    type: cart.orderType,
    request: dropoff && { merchantId, items, dropoff },
    attachments: { note: note.trim() || undefined },
    onPlaced: () => setCart(null),
  });
  const lineProblem = checkedLines.some(({ problem }) => problem) ? translate('fixLines') : undefined;

  return (
    <CheckoutLayout
      subtitle={cart.merchantName}
      placement={placement}
      incompleteReason={dropoff ? lineProblem : translate('addressRequired')}
    >
      <DeliveryAddressRow />
      <Row justify="space-between" wrap>
        <Heading>{translate('items')}</Heading>
        <Button
          variant="tinted"
          size="small"
          icon={Plus}
          label={translate('addItems')}
          onPress={() => navigation.navigate('Merchant', { merchantId }, { pop: true })}
        />
      </Row>
      <CartLines checkedLines={checkedLines} currency={cart.currency} onEdit={editLine} />
      {sheet}
      <TextField
        label={translate('note')}
        placeholder={translate('notePlaceholder')}
        value={note}
        onChangeText={(text) => setCart({ ...cart, note: text })}
        maxLength={LIMITS.noteLength}
      />
    </CheckoutLayout>
  );
}

export function CheckoutScreen({ navigation }: ScreenProps<'Checkout'>): ReactNode {
  const translate = useCheckoutTexts();
  const translateCart = useCartTexts();
  const translateOrder = useOrderTexts();
  const cart = useAtomValue(cartAtom);
  if (cart) return <CartCheckout cart={cart} />;
  return (
    <Screen title={translate('title')}>
      <EmptyState
        illustration="supermarket"
        title={translateCart('emptyTitle')}
        message={translate('emptyMessage')}
        action={{ label: translateOrder('browse'), onPress: () => navigation.popTo('Merchants') }}
      />
    </Screen>
  );
}
