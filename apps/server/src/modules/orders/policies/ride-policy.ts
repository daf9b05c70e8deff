import { DomainError } from '@superapp/domain/errors.ts';
import { calculateDistanceKm } from '@superapp/domain/geo.ts';
import { calculateDistanceFee } from '@superapp/domain/pricing.ts';
import { requireField } from '../../../require-field.ts';
import type { OrderTypePolicy } from './order-type-policy.ts';

const MIN_RIDE_DISTANCE_KM = 0.05;

export const RIDE_POLICY: OrderTypePolicy = {
  specifyOrder(_db, _actor, request) {
    const pickup = requireField(request, 'pickup');
    const vehicleClass = requireField(request, 'vehicleClass');
    if (calculateDistanceKm(pickup, request.dropoff) < MIN_RIDE_DISTANCE_KM) {
      throw new DomainError('trip_too_short', `dropoff is less than ${MIN_RIDE_DISTANCE_KM} km from pickup`, {
        field: 'dropoff',
      });
    }
    return {
      pickup,
      columns: { type: 'ride', vehicleClass },
      calculateCharges({ tariffs, roundingStep }, distanceMeters) {
        const { base, perKm, serviceFee } = tariffs[vehicleClass];
        return {
          subtotal: calculateDistanceFee({ base: 0, perKm }, distanceMeters, roundingStep),
          deliveryFee: calculateDistanceFee({ base, perKm }, 0, roundingStep),
          serviceFee,
        };
      },
    };
  },
  getCourierShareBase: (order) => order.subtotal + order.deliveryFee,
  getCourierCashOutlay: () => 0,
  isVehicleSuitable: (order, vehicleClass) => vehicleClass === order.vehicleClass,
};
