import { useRepeatingAlert } from '../../ui/use-repeating-alert.ts';
import { useOffers } from './courier-queries.ts';
import { useCourierTexts } from './texts.ts';

/** Mounted beside the courier's screens, so that an offer is audible on every tab. */
export function OfferAlert(): null {
  useRepeatingAlert(useOffers()[0]?.orderId, useCourierTexts()('newOffer'));
  return null;
}
