import { isOrderActionAllowed } from '@superapp/domain/order-transitions.ts';
import { SimulatedUser, type SimulatorEnvironment } from './simulated-user.ts';

const ACCEPT_DELAY_TICKS = 6;
const READY_DELAY_TICKS = 30;

export class SimulatedMerchant extends SimulatedUser {
  private readonly isEnabled: () => boolean;

  constructor(email: string, environment: SimulatorEnvironment, isEnabled: () => boolean) {
    super(email, environment);
    this.isEnabled = isEnabled;
  }

  protected async performStep(): Promise<void> {
    for (const order of this.activeOrders.values()) {
      if (!this.isEnabled()) return;
      const params = { orderId: order.id };
      const elapsedTicks = this.countElapsedTicks(order.id);
      if (elapsedTicks >= ACCEPT_DELAY_TICKS && isOrderActionAllowed(order, 'accept', 'merchant')) {
        const body = { preparationMinutes: 1 };
        this.storeOrder(await this.client.request('POST /orders/{orderId}/accept', { params, body }));
      } else if (
        elapsedTicks >= READY_DELAY_TICKS &&
        !order.readyAt &&
        isOrderActionAllowed(order, 'mark_ready', 'merchant')
      ) {
        this.storeOrder(await this.client.request('POST /orders/{orderId}/mark-ready', { params }));
      }
    }
  }
}
