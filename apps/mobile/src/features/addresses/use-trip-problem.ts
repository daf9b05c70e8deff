import type { OrderType } from '@superapp/domain/enums.ts';
import type { Point } from '@superapp/domain/geo.ts';
import type { StopName } from './stops-map.tsx';
import { useAddressTexts } from './texts.ts';
import { useServiceArea, useServiceProblem } from './use-service-area.ts';

/** Like `useServiceProblem`, for both stops of a trip. `stopName` is the stop that the user must change. */
export function useTripProblem(
  { pickup, dropoff }: Record<StopName, Point | null>,
  orderType: OrderType,
): { stopName: StopName; message: string } | undefined {
  const translate = useAddressTexts();
  const areas = { pickup: useServiceArea(pickup).data, dropoff: useServiceArea(dropoff).data };
  const serviceProblem = useServiceProblem(pickup ?? dropoff, orderType);
  const stopName = (['pickup', 'dropoff'] as const).find((name) => areas[name]?.isCovered === false);
  if (stopName) return { stopName, message: translate(`outsideArea.${stopName}`) };
  return serviceProblem ? { stopName: 'pickup', message: serviceProblem } : undefined;
}
