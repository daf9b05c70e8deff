import type { Offer } from '@superapp/domain/contract/couriers.ts';
import type { Order } from '@superapp/domain/contract/order-schemas.ts';
import type { UserChannelData } from '@superapp/domain/contract/realtime.ts';
import { calculateDistanceKm, calculateHeading, type Point } from '@superapp/domain/geo.ts';
import { isPurchaseErrand, ORDER_TYPE_TRAITS } from '@superapp/domain/order-types.ts';
import { IDLE_POSITION_INTERVAL_MS } from '@superapp/domain/timeouts.ts';
import sharp from 'sharp';
import { MARKETS } from '../demo/cities.ts';
import type { DemoCourier } from '../demo/roster.ts';
import { createEmojiSvg } from '../emoji-svg.ts';
import { SimulatedUser, type SimulatorEnvironment } from './simulated-user.ts';
import { getNextStop, moveToward } from './travel.ts';

const ACCEPT_DELAY_TICKS = 4;
/** A leg takes this long whatever its length, unless that would be slower than `MIN_DISTANCE_PER_TICK_KM`. */
const LEG_DURATION_TICKS = { toPickup: 28, toDropoff: 48 };
const MIN_DISTANCE_PER_TICK_KM = 0.015;
/** In real time. A sped-up simulation moves on every tick, but does not report every position. */
const MIN_REPORT_INTERVAL_MS = 700;
const STOP_DURATION_TICKS = 6;
const ARRIVAL_RADIUS_KM = 0.001;
/** The part of an errand's maximum that the purchase costs. */
const PURCHASE_FRACTION = 0.85;
const RECEIPT_PHOTO_SIZE_PX = 480;
const CHAT_REPLIES = { en: 'Got it, thanks. See you soon!', es: 'Entendido, gracias. ¡Ya casi llego!' };

interface CourierEnvironment extends SimulatorEnvironment {
  /** False while the courier must stay offline. A job in progress is still completed. */
  canAcceptJobs(): boolean;
  /** Substitutes for the customer saying the code. */
  readDeliveryCode(orderId: string): Promise<string>;
}

export class SimulatedCourier extends SimulatedUser {
  private readonly profile: DemoCourier;
  private readonly environment: CourierEnvironment;
  private position: Point;
  private offers: Offer[] = [];
  private hasChatActivity = false;
  private lastReport: { online: boolean; timeMs: number } | undefined;

  constructor(profile: DemoCourier, environment: CourierEnvironment) {
    super(profile.email, environment);
    this.profile = profile;
    this.environment = environment;
    this.position = profile.idlePoint;
  }

  protected override handleChannelData(data: UserChannelData): void {
    super.handleChannelData(data);
    if (data.kind === 'offers') this.offers = data.offers;
    if (data.kind === 'messages') this.hasChatActivity = true;
  }

  protected override async loadState(): Promise<void> {
    await super.loadState();
    this.offers = (await this.client.request('GET /courier/offers')).items;
    const [order] = this.activeOrders.values();
    if (!order?.courierId) return;
    const params = { courierId: order.courierId };
    const { lat, lng } = await this.client.request('GET /couriers/{courierId}/state', { params });
    if (lat !== null && lng !== null) this.position = { lat, lng };
  }

  protected async performStep(): Promise<void> {
    const [order] = this.activeOrders.values();
    if (order && this.hasChatActivity) await this.answerChat(order);
    if (order) return this.advanceJob(order);

    const online = this.environment.canAcceptJobs();
    const { idlePoint } = this.profile;
    const isReportDue =
      this.lastReport?.online !== online ||
      this.position !== idlePoint ||
      (online && Date.now() - this.lastReport.timeMs >= IDLE_POSITION_INTERVAL_MS);
    if (isReportDue) await this.reportPosition(idlePoint, online);
    await this.answerOffer(online);
  }

  private async reportPosition(position: Point, online = true): Promise<void> {
    const heading = calculateHeading(this.position, position);
    await this.client.request('PUT /courier/state', { body: { online, ...position, heading } });
    this.position = position;
    this.lastReport = { online, timeMs: Date.now() };
  }

  private async moveTo(position: Point): Promise<void> {
    if (Date.now() - (this.lastReport?.timeMs ?? 0) >= MIN_REPORT_INTERVAL_MS) await this.reportPosition(position);
    else this.position = position;
  }

  private async answerOffer(isOnline: boolean): Promise<void> {
    const [offer, ...otherOffers] = this.offers;
    if (!offer) return;
    // Cars stay free for rides.
    const isAcceptable = isOnline && (this.profile.vehicle.class === 'motorcycle' || offer.type === 'ride');
    if (isAcceptable && this.countElapsedTicks(offer.orderId) < ACCEPT_DELAY_TICKS) return;
    this.offers = otherOffers;
    const params = { orderId: offer.orderId };
    if (isAcceptable) this.storeOrder(await this.client.request('POST /courier/offers/{orderId}/accept', { params }));
    else await this.client.request('POST /courier/offers/{orderId}/skip', { params });
  }

  private async answerChat({ id: orderId, courierId, country }: Order): Promise<void> {
    this.hasChatActivity = false;
    const params = { orderId };
    const message = (await this.client.request('GET /orders/{orderId}/messages', { params })).items.at(-1);
    if (!courierId || !message || message.senderId === courierId) return;
    await this.client.request('POST /orders/{orderId}/messages/mark-read', { params, body: { messageId: message.id } });
    const body = { courierId, text: CHAT_REPLIES[MARKETS[country].language] };
    await this.client.request('POST /orders/{orderId}/messages', { params, body });
  }

  private async advanceJob(order: Order): Promise<void> {
    const { hasPickupLeg, hasMerchantStep } = ORDER_TYPE_TRAITS[order.type];
    const isPickedUp = order.status === 'picked_up';
    if (!isPickedUp && !hasPickupLeg) return this.confirmPickup(order);
    if (isPickedUp && isPurchaseErrand(order.errandKind) && order.receiptAmount === null)
      return this.recordReceipt(order);
    if (!(isPickedUp ? order.arrivedAtDropoffAt : order.arrivedAtPickupAt)) return this.travelToNextStop(order);

    await this.moveTo(this.position);
    if (this.countElapsedTicks(`${order.id}/${order.status}/stop`) < STOP_DURATION_TICKS) return;
    // After the code of a cash request is verified, the server completes the order when the capture resolves.
    if (isPickedUp && !order.codeVerifiedAt) await this.confirmDelivery(order);
    if (!isPickedUp && (order.readyAt || !hasMerchantStep)) await this.confirmPickup(order);
  }

  private async travelToNextStop(order: Order): Promise<void> {
    const stop = getNextStop(order);
    const remainingKm = calculateDistanceKm(this.position, stop);
    if (remainingKm < ARRIVAL_RADIUS_KM) {
      const params = { orderId: order.id };
      return this.storeOrder(await this.client.request('POST /orders/{orderId}/arrive', { params, body: {} }));
    }
    const durationTicks = LEG_DURATION_TICKS[order.status === 'picked_up' ? 'toDropoff' : 'toPickup'];
    const remainingTicks = Math.max(1, durationTicks - this.countElapsedTicks(`${order.id}/${order.status}/leg`));
    const distanceKm = Math.max(MIN_DISTANCE_PER_TICK_KM, remainingKm / remainingTicks);
    const position = moveToward(this.position, stop, distanceKm);
    await (distanceKm >= remainingKm ? this.reportPosition(position) : this.moveTo(position));
  }

  private async readCodeForStep(order: Order, step: 'pickup' | 'deliver'): Promise<string | undefined> {
    return ORDER_TYPE_TRAITS[order.type].codeStep === step ? this.environment.readDeliveryCode(order.id) : undefined;
  }

  private async confirmPickup(order: Order): Promise<void> {
    const body = { deliveryCode: await this.readCodeForStep(order, 'pickup') };
    this.storeOrder(
      await this.client.request('POST /orders/{orderId}/pickup', { params: { orderId: order.id }, body }),
    );
  }

  private async recordReceipt(order: Order): Promise<void> {
    const image = await sharp(createEmojiSvg('receipt', RECEIPT_PHOTO_SIZE_PX)).png().toBuffer();
    const photo = await this.client.request('POST /photos', { body: image });
    const { priceStep } = MARKETS[order.country];
    const maxPurchase = order.maxPurchase ?? 0;
    const amount = Math.floor((maxPurchase * PURCHASE_FRACTION) / priceStep) * priceStep || maxPurchase;
    const body = { amount, photoId: photo.id };
    this.storeOrder(
      await this.client.request('POST /orders/{orderId}/receipt', { params: { orderId: order.id }, body }),
    );
  }

  private async confirmDelivery(order: Order): Promise<void> {
    const body = { deliveryCode: await this.readCodeForStep(order, 'deliver'), isAgeConfirmed: order.requiresAgeCheck };
    this.storeOrder(
      await this.client.request('POST /orders/{orderId}/deliver', { params: { orderId: order.id }, body }),
    );
  }
}
