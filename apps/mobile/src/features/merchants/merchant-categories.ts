import type { MerchantCategory } from '@superapp/domain/enums.ts';
import type { IllustrationName } from '../../ui/images.tsx';

export function getCategoryIllustration(category: MerchantCategory): IllustrationName {
  return category === 'other' ? 'store' : category;
}
