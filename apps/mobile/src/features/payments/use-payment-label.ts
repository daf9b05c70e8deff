import type { Payment } from '@superapp/domain/contract/payments.ts';
import { useCommonTexts } from '../../i18n/common-texts.ts';
import { formatCard } from './card-format.ts';

/** `Visa 4242`, or the name of the payment method. */
export function usePaymentLabel({
  card,
  paymentMethod,
}: Pick<Payment, 'paymentMethod'> & Partial<Pick<Payment, 'card'>>): string {
  const translate = useCommonTexts();
  return card ? formatCard(card) : translate(`paymentMethod.${paymentMethod}`);
}
