import { ORDER_TYPES, type OrderType } from '@superapp/domain/enums.ts';

/** The result is in the order of `ORDER_TYPES`, so that toggling twice is not recorded as a change. */
export function toggleOrderType(selectedTypes: readonly OrderType[], toggledType: OrderType): OrderType[] {
  return ORDER_TYPES.filter((type) => selectedTypes.includes(type) !== (type === toggledType));
}
