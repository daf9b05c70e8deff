import { formatMoney } from '@superapp/domain/money.ts';
import { calculateSubtotal } from '@superapp/domain/pricing.ts';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/routes.ts';
import type { Cart } from '../../state/cart.ts';
import { Button } from '../../ui/button.tsx';
import { countUnits } from './cart-line.ts';
import { useCartTexts } from './texts.ts';

export function CartButton({ cart, label }: { cart: Cart; label?: string }): ReactNode {
  const translate = useCartTexts();
  const navigation = useAppNavigation();
  return (
    <Button
      label={label ?? translate('viewCart', { count: countUnits(cart.lines) })}
      detail={formatMoney(calculateSubtotal(cart.lines), cart.currency)}
      onPress={() => navigation.navigate('Checkout', undefined, { pop: true })}
    />
  );
}
