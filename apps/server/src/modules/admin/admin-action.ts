import type { AuditChange, AuditEntry } from '@superapp/domain/contract/audit.ts';
import type { RouteKey } from '@superapp/domain/contract/index.ts';
import { trimToNull } from '@superapp/domain/text.ts';
import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { runCommand, type Command } from '../../command.ts';
import type { Transaction } from '../../context.ts';
import { encodeJson, type Row } from '../../db/database.ts';
import type { RouteHandlers, RouteRequest } from '../../http/route-handlers.ts';
import type { OrderActor } from '../orders/transition-order.ts';
import { getAuditEntry } from './audit-log.ts';

type AdminWriteRouteKey = Extract<RouteKey, `${'POST' | 'PUT' | 'PATCH' | 'DELETE'} /admin/${string}`>;

export interface AdminTransaction extends Transaction {
  admin: OrderActor & { userId: string };
  auditEntryId: string;
}

/** `label` and `changes` are permanent, so they must hold no personal data. `note` needs `userId` or `orderId` if it may. */
export type AuditRecord = Pick<Row<'auditEntries'>, 'action' | 'country'> &
  Partial<Omit<Row<'auditEntries'>, 'id' | 'sequence' | 'adminId' | 'createdAt'>>;

type AdminAction<Request> = (transaction: AdminTransaction, request: Request) => Promise<AuditRecord>;

/** One action per admin write route. A route without one, or an action that returns no record, does not compile. */
export type AdminActions = { [Key in AdminWriteRouteKey]: AdminAction<RouteRequest<Key>> };

async function runAdminAction(performAction: AdminAction<Command>, request: Command): Promise<AuditEntry> {
  const auditEntryId = randomUUID();
  const { userId } = request.actor;
  const { resourceId } = await runCommand(request, auditEntryId, async (transaction) => {
    const record = await performAction({ ...transaction, auditEntryId, admin: { role: 'admin', userId } }, request);
    await transaction.db
      .insertInto('auditEntries')
      .values({
        ...record,
        id: auditEntryId,
        adminId: userId,
        changes: encodeJson(record.changes ?? []),
        note: trimToNull(record.note),
        createdAt: transaction.now,
      })
      .execute();
  });
  return getAuditEntry(request.context.db, resourceId);
}

/** Each handler runs its action as an idempotent command, and commits the audit entry with the action's effect. */
export function createAuditedHandlers(actions: AdminActions): Pick<RouteHandlers, AdminWriteRouteKey> {
  const handlers = Object.entries(actions).map(([routeKey, performAction]) => [
    routeKey,
    (request: Command) => runAdminAction(performAction as AdminAction<Command>, request),
  ]);
  return Object.fromEntries(handlers) as Pick<RouteHandlers, AdminWriteRouteKey>;
}

/** Lists the fields of `current` that differ from `previous`, with both values where `formatters` has the field. */
export function listChanges<Values extends Partial<Record<AuditChange['field'], unknown>>>(
  previous: NoInfer<Values>,
  current: Values,
  formatters: { [Field in keyof Values]?: (value: NonNullable<Values[Field]>, values: Values) => string },
): AuditChange[] {
  return (Object.keys(current) as AuditChange['field'][])
    .filter((field) => !isDeepStrictEqual(previous[field], current[field]))
    .map((field) => {
      const formatValue = formatters[field];
      if (!formatValue) return { field, description: null };
      const texts = [previous, current].map((values) => {
        const value = values[field];
        return value === null || value === undefined ? '—' : formatValue(value, values);
      });
      return { field, description: texts.join(' → ') };
    });
}
