import { useRepeatingAlert } from '../../ui/use-repeating-alert.ts';
import { useNewOrders } from './board-columns.ts';
import { useMerchantOrderTexts } from './texts.ts';

/** Mounted beside the merchant's screens, so that an unanswered order is audible on every tab. */
export function NewOrderAlert(): null {
  useRepeatingAlert(useNewOrders()[0]?.id, useMerchantOrderTexts()('newOrder'));
  return null;
}
