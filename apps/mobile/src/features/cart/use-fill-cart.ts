import { LIMITS } from '@superapp/domain/limits.ts';
import { useStore } from 'jotai';
import { cartAtom, mergeLines, type CartLine, type CartMerchant } from '../../state/cart.ts';
import { useRequestConfirmation } from '../../ui/dialog.tsx';
import { useShowToast } from '../../ui/toast.tsx';
import { useCartTexts } from './texts.ts';

/** `updateLines` receives the cart's lines if they are from `merchant`. Resolves to whether the cart changed. */
type FillCart = (merchant: CartMerchant, updateLines: (lines: CartLine[]) => CartLine[]) => Promise<boolean>;

/** The returned function asks before it discards another merchant's cart. */
export function useFillCart(): FillCart {
  const translate = useCartTexts();
  const store = useStore();
  const requestConfirmation = useRequestConfirmation();
  const showToast = useShowToast();

  return async (merchant, updateLines) => {
    const cart = store.get(cartAtom);
    const retainedCart = cart?.merchantId === merchant.merchantId ? cart : null;
    if (cart && !retainedCart) {
      const isConfirmed = await requestConfirmation({
        title: translate('replaceTitle'),
        message: translate('replaceMessage', { currentName: cart.merchantName, nextName: merchant.merchantName }),
        confirmLabel: translate('replace'),
        cancelLabel: translate('keep'),
      });
      if (!isConfirmed) return false;
    }
    const lines = mergeLines(updateLines(retainedCart?.lines ?? []));
    if (lines.length > LIMITS.orderLines) {
      showToast(translate('cartFull', { count: LIMITS.orderLines }));
      return false;
    }
    store.set(cartAtom, { ...retainedCart, ...merchant, lines });
    return true;
  };
}
