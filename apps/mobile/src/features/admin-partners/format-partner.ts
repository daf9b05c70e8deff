import type { Vehicle } from '@superapp/domain/contract/accounts.ts';
import type { Application } from '@superapp/domain/contract/admin-partners.ts';
import { useCommonTexts } from '../../i18n/common-texts.ts';
import { joinDetails } from '../../i18n/formatters.ts';

export function useFormatVehicle(): (vehicle: Vehicle | null) => string {
  const translate = useCommonTexts();
  return (vehicle) =>
    vehicle
      ? joinDetails(translate(`vehicleClass.${vehicle.class}`), vehicle.model, vehicle.plate.replaceAll(' ', '\u00a0'))
      : '';
}

export function useSummarizeApplication(): (application: Application) => string {
  const translate = useCommonTexts();
  const formatVehicle = useFormatVehicle();
  return ({ business, vehicle }) =>
    business
      ? joinDetails(
          business.name,
          translate(business.shopCategory ? `shopCategory.${business.shopCategory}` : `category.${business.category}`),
        )
      : formatVehicle(vehicle);
}
