import type { Merchant } from '@superapp/domain/contract/catalogue.ts';
import { convertFractionToPercent, formatMoney } from '@superapp/domain/money.ts';
import { useCommonTexts } from '../../i18n/common-texts.ts';
import { formatDistance, joinDetails, useTimeFormatters } from '../../i18n/formatters.ts';
import type { IllustrationName } from '../../ui/images.tsx';
import { getCategoryIllustration } from './merchant-categories.ts';
import { useMerchantTexts } from './texts.ts';

interface MerchantLabels {
  illustration: IllustrationName;
  /** Time and fee for the selected address, or the category while there is none. */
  delivery: string;
  opening: string;
  cashback: string | undefined;
}

export function useMerchantLabels(merchant: Merchant): MerchantLabels {
  const translate = useMerchantTexts();
  const translateCommon = useCommonTexts();
  const { formatTime, formatUpcomingTime } = useTimeFormatters(merchant.country);
  const { category, shopCategory, deliveryFee, etaMinutes, distanceKm, opensAt, closesAt, cashbackRate } = merchant;

  function describeDelivery(): string {
    if (distanceKm === null)
      return translateCommon(shopCategory ? `shopCategory.${shopCategory}` : `category.${category}`);
    if (deliveryFee === null || etaMinutes === null)
      return joinDetails(formatDistance(distanceKm), translate('outOfRange'));
    return joinDetails(
      translateCommon('minutes', { minutes: etaMinutes }),
      deliveryFee > 0
        ? translate('deliveryFee', { fee: formatMoney(deliveryFee, merchant.currency) })
        : translate('freeDelivery'),
    );
  }

  function describeOpening(): string {
    if (merchant.paused) return translate('paused');
    if (merchant.isOpen) return closesAt ? translate('openUntil', { time: formatTime(closesAt) }) : translate('open');
    return opensAt ? translate('opensAt', { time: formatUpcomingTime(opensAt) }) : translate('closed');
  }

  return {
    illustration: shopCategory ?? getCategoryIllustration(category),
    delivery: describeDelivery(),
    opening: describeOpening(),
    cashback: cashbackRate > 0 ? translate('cashback', { percent: convertFractionToPercent(cashbackRate) }) : undefined,
  };
}
