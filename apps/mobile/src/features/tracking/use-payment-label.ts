import type { Order } from '@superapp/domain/contract/order-schemas.ts';
import { useCommonTexts } from '../../i18n/common-texts.ts';
import { formatCard } from '../payments/card-format.ts';

/** `Visa 4242`, or the name of the payment method. */
export function usePaymentLabel({ card, paymentMethod }: Order): string {
  const translate = useCommonTexts();
  return card ? formatCard(card) : translate(`paymentMethod.${paymentMethod}`);
}
