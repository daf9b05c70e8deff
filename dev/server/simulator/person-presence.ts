import type { VehicleClass } from '@superapp/domain/enums.ts';
import { calculateDistanceKm } from '@superapp/domain/geo.ts';
import type { ServerContext } from '@superapp/server/context.ts';
import type { Row } from '@superapp/server/db/database.ts';
import { getBearerToken } from '@superapp/server/http/bearer-token.ts';
import { buildOnlineCondition } from '@superapp/server/modules/couriers/online-couriers.ts';
import type { FastifyInstance } from 'fastify';
import type { WebSocket } from 'ws';
import type { DemoCity } from '../demo/cities.ts';
import { ZONE_RADIUS_KM } from '../demo/seed-markets.ts';

/** Spans a page reload, and the pauses of a person who uses the API without a socket. */
const PRESENCE_TIMEOUT_TICKS = 30;
const SOCKET_TOKEN_PATTERN = /"token":\s*"([^"]+)"/;

/**
 * Tracks the merchants and couriers that people control. A person is present while they have an open socket or a
 * recent request. A session alone does not count, because closing a tab does not end it.
 */
export class PersonPresence {
  private readonly context: ServerContext;
  private readonly simulatedUserIds: ReadonlySet<string>;
  private readonly socketTokens = new Map<WebSocket, string | undefined>();
  private readonly remainingTicksByUserId = new Map<string, number>();
  private merchantIds: (string | null)[] = [];
  private onlineCouriers: Row<'courierStates'>[] = [];

  constructor(app: FastifyInstance, context: ServerContext, simulatedUserIds: ReadonlySet<string>) {
    this.context = context;
    this.simulatedUserIds = simulatedUserIds;
    app.addHook('onResponse', async (request) => this.recordActivity(getBearerToken(request)));
    app.websocketServer.on('connection', (socket) => {
      socket.once('message', (text) => this.socketTokens.set(socket, String(text).match(SOCKET_TOKEN_PATTERN)?.[1]));
      socket.once('close', () => this.socketTokens.delete(socket));
    });
  }

  runTick(): void {
    this.socketTokens.forEach((token) => this.recordActivity(token));
    for (const [userId, remainingTicks] of this.remainingTicksByUserId) {
      if (remainingTicks === 0) this.remainingTicksByUserId.delete(userId);
      else this.remainingTicksByUserId.set(userId, remainingTicks - 1);
    }
  }

  /** Reads which of the present users are merchant staff or online couriers. */
  async loadRoles(): Promise<void> {
    const userIds = [...this.remainingTicksByUserId.keys()];
    if (userIds.length === 0) {
      [this.merchantIds, this.onlineCouriers] = [[], []];
      return;
    }
    const { db } = this.context;
    const users = await db.selectFrom('users').select('merchantId').where('id', 'in', userIds).execute();
    this.merchantIds = users.map(({ merchantId }) => merchantId);
    this.onlineCouriers = await db
      .selectFrom('courierStates')
      .selectAll()
      .where('courierId', 'in', userIds)
      .where(buildOnlineCondition(this.context.clock.getNow()))
      .execute();
  }

  hasMerchantStaff(merchantId: string): boolean {
    return this.merchantIds.includes(merchantId);
  }

  hasOnlineCourier(city: DemoCity, vehicleClass: VehicleClass): boolean {
    return this.onlineCouriers.some(
      ({ vehicle, lat, lng }) =>
        vehicle.class === vehicleClass &&
        lat !== null &&
        lng !== null &&
        calculateDistanceKm({ lat, lng }, city.center) < ZONE_RADIUS_KM,
    );
  }

  private recordActivity(token: string | undefined): void {
    const claims = this.context.sessionTokenCodec.verifyToken(token);
    if (claims && !this.simulatedUserIds.has(claims.userId))
      this.remainingTicksByUserId.set(claims.userId, PRESENCE_TIMEOUT_TICKS);
  }
}
