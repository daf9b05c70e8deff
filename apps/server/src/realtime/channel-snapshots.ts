import type { ChannelDataByPrefix, ChannelPrefix } from '@superapp/domain/contract/realtime.ts';
import { DomainError } from '@superapp/domain/errors.ts';
import { UUID_PATTERN } from '@superapp/domain/protocol.ts';
import type { Actor } from '../context.ts';
import type { Database } from '../db/database.ts';
import { getCourierState } from '../modules/couriers/courier-state.ts';
import { getOrderView } from '../modules/orders/order-queries.ts';
import { getUserView } from '../modules/users/user-queries.ts';

const SNAPSHOT_LOADERS: {
  [Prefix in ChannelPrefix]: (db: Database, actor: Actor, id: string) => Promise<ChannelDataByPrefix[Prefix]>;
} = {
  orders: getOrderView,
  courierStates: getCourierState,
  async users(db, actor, userId) {
    if (userId !== actor.userId) throw new DomainError('forbidden', `userId=${userId} is not the caller`);
    return { kind: 'account', user: await getUserView(db, userId) };
  },
};

const CHANNEL_PATTERN = new RegExp(`^(${Object.keys(SNAPSHOT_LOADERS).join('|')})/(${UUID_PATTERN})$`);

/** Returns the channel's current record as the actor may see it, by the same rules as the REST API, or throws. */
export async function loadChannelSnapshot(
  db: Database,
  actor: Actor,
  channel: string,
): Promise<ChannelDataByPrefix[ChannelPrefix]> {
  const [, prefix, id] = CHANNEL_PATTERN.exec(channel) ?? [];
  if (!id) throw new DomainError('invalid_input', `channel=${channel} is not a known channel`);
  return SNAPSHOT_LOADERS[prefix as ChannelPrefix](db, actor, id);
}
