import type { ServiceArea } from '@superapp/domain/contract/catalogue.ts';
import type { OrderType } from '@superapp/domain/enums.ts';
import type { Point } from '@superapp/domain/geo.ts';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiQuery } from '../../api/queries.ts';
import { useErrorTexts } from '../../i18n/error-texts.ts';

export function useServiceArea(point: Point | null | undefined): UseQueryResult<ServiceArea> {
  return useApiQuery('GET /service-area', point ? { query: { lat: point.lat, lng: point.lng } } : null);
}

/**
 * A translated sentence if `point` is outside every zone, or if its zone has `orderType` switched off. Undefined
 * otherwise, and while the answer is unknown.
 */
export function useServiceProblem(point: Point | null | undefined, orderType?: OrderType): string | undefined {
  const translate = useErrorTexts();
  const area = useServiceArea(point).data;
  if (!area) return undefined;
  if (!area.isCovered) return translate('outside_service_area');
  return orderType && !area.services.includes(orderType) ? translate('service_disabled') : undefined;
}
