import type { Order } from '@superapp/domain/contract/order-schemas.ts';
import type { OrderType } from '@superapp/domain/enums.ts';
import { useSetAtom } from 'jotai';
import { useAppNavigation } from '../../navigation/routes.ts';
import type { CartMerchant } from '../../state/cart.ts';
import { selectedAddressAtom } from '../../state/selected-address.ts';
import { useFillCart } from '../cart/use-fill-cart.ts';
import { useCashAmount } from '../cash/use-cash-amount.ts';
import { useErrandDraft } from '../errands/use-errand-draft.ts';
import { useRideDraft } from '../rides/use-ride-draft.ts';

/** The returned function fills the form of the order's type and opens its last step, which checks current prices and stock. */
export function useReorder(order: Order): () => void {
  const navigation = useAppNavigation();
  const fillCart = useFillCart();
  const setSelectedAddress = useSetAtom(selectedAddressAtom);
  const [, setRide] = useRideDraft();
  const [, setErrand] = useErrandDraft();
  const [, setCashAmount] = useCashAmount();
  const { merchantId, merchant, currency, items, pickup, dropoff, vehicleClass, errandKind, description } = order;

  async function reorderItems(orderType: CartMerchant['orderType']): Promise<void> {
    if (!merchantId || !merchant) return;
    const isFilled = await fillCart({ orderType, merchantId, merchantName: merchant.name, currency }, () => items);
    if (isFilled) navigation.navigate('Checkout');
  }

  const reorderByType: Record<OrderType, () => void> = {
    delivery: () => void reorderItems('delivery'),
    shop: () => void reorderItems('shop'),
    ride: () => {
      if (vehicleClass) setRide({ pickup, dropoff, vehicleClass });
      navigation.navigate('Ride');
    },
    errand: () => {
      if (errandKind && pickup && dropoff && description) {
        setErrand({ errandKind, pickup, dropoff, description, maxPurchase: order.maxPurchase ?? undefined });
      }
      navigation.navigate('ErrandCheckout');
    },
    cash: () => {
      setCashAmount(order.cashAmount ?? undefined);
      navigation.navigate('Cash');
    },
  };

  return () => {
    setSelectedAddress((address) => address ?? dropoff);
    reorderByType[order.type]();
  };
}
