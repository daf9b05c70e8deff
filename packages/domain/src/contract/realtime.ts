import type { ErrorCode } from '../errors.ts';
import type { User } from './accounts.ts';
import type { CourierState, Offer, PositionReport } from './couriers.ts';
import type { Order } from './order-schemas.ts';
import type { Payment } from './payments.ts';

/** Messages of the channel `users/{id}`. Its snapshot is an `account` message. */
export type UserChannelData =
  | { kind: 'account'; user: User }
  | { kind: 'order'; order: Order }
  | { kind: 'order_unassigned'; orderId: string }
  | { kind: 'messages'; orderId: string }
  | { kind: 'offers'; offers: Offer[] }
  | { kind: 'payment'; payment: Payment }
  | { kind: 'wallet' }
  | { kind: 'merchant' };

export interface ChannelDataByPrefix {
  orders: Order;
  courierStates: CourierState;
  users: UserChannelData;
}

export type ChannelPrefix = keyof ChannelDataByPrefix;

export type ClientMessage =
  | { type: 'auth'; token: string }
  | { type: 'subscribe' | 'unsubscribe'; channel: string }
  | ({ type: 'position' } & PositionReport)
  | { type: 'ping' };

export type ServerMessage =
  | { type: 'event'; channel: string; data: ChannelDataByPrefix[ChannelPrefix] }
  | { type: 'error'; channel: string | null; code: ErrorCode }
  | { type: 'pong' };
