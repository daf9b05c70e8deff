import type { MerchantCategory } from '@superapp/domain/enums.ts';
import type { CartMerchant } from '../../state/cart.ts';
import type { IllustrationName } from '../../ui/images.tsx';

export function getCategoryIllustration(category: MerchantCategory): IllustrationName {
  return category === 'other' ? 'store' : category;
}

export function getCategoryOrderType(category: MerchantCategory | undefined): CartMerchant['orderType'] {
  return category === 'shop' ? 'shop' : 'delivery';
}
