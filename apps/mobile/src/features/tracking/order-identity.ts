import type { Order } from '@superapp/domain/contract/order-schemas.ts';
import type { OrderType } from '@superapp/domain/enums.ts';
import { formatMoney } from '@superapp/domain/money.ts';
import { useCommonTexts } from '../../i18n/common-texts.ts';
import { joinDetails } from '../../i18n/formatters.ts';
import type { IllustrationName } from '../../ui/images.tsx';
import { getPlaceName } from '../addresses/place-name.ts';

export const ORDER_TYPE_ILLUSTRATIONS: Record<OrderType, IllustrationName> = {
  delivery: 'scooter',
  shop: 'shop',
  ride: 'car',
  errand: 'package',
  cash: 'cash',
};

/** The merchant's name, or the service with its errand kind, cash amount or destination. */
export function useOrderTitle({ type, merchant, errandKind, cashAmount, currency, dropoff }: Order): string {
  const translate = useCommonTexts();
  if (merchant) return merchant.name;
  const serviceName = translate(`orderType.${type}`);
  if (errandKind) return joinDetails(serviceName, translate(`errandKind.${errandKind}`));
  return joinDetails(serviceName, cashAmount ? formatMoney(cashAmount, currency) : dropoff && getPlaceName(dropoff));
}
