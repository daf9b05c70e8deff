import type { Order } from '@superapp/domain/contract/order-schemas.ts';
import type { OrderType } from '@superapp/domain/enums.ts';
import { useCommonTexts } from '../../i18n/common-texts.ts';
import { joinDetails } from '../../i18n/formatters.ts';
import type { IllustrationName } from '../../ui/images.tsx';

export const ORDER_TYPE_ILLUSTRATIONS: Record<OrderType, IllustrationName> = {
  delivery: 'scooter',
  shop: 'shop',
  ride: 'car',
  errand: 'package',
  cash: 'cash',
};

/** The merchant's name, or the service with its kind or destination. */
export function useOrderTitle({ type, merchant, errandKind, dropoffArea }: Order): string {
  const translate = useCommonTexts();
  return (
    merchant?.name ??
    joinDetails(translate(`orderType.${type}`), errandKind ? translate(`errandKind.${errandKind}`) : dropoffArea)
  );
}
