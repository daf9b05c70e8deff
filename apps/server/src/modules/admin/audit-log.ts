import type { AuditEntry } from '@superapp/domain/contract/audit.ts';
import type { RouteQuery } from '@superapp/domain/contract/index.ts';
import type { Page } from '@superapp/domain/contract/primitives.ts';
import { SETTLEMENT_AUDIT_ACTIONS } from '@superapp/domain/enums.ts';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database, Row } from '../../db/database.ts';
import type { DB } from '../../db/generated/schema.ts';
import { fetchPageBySequence } from '../../db/pagination.ts';
import { buildSearchCondition } from '../../db/text-search.ts';
import { selectUserName } from './contacts.ts';

type AuditRow = Row<'auditEntries'> & Pick<AuditEntry, 'adminName' | 'userName' | 'isReversed'>;

const ADMIN_NAME = selectUserName('auditEntries.adminId');
/** Staff who have not signed in have no name yet. A deleted account has none of the three columns. */
const USER_NAME = sql<string | null>`(
  SELECT coalesce(nullif(name, ''), phone, email, '') FROM users WHERE users.id = audit_entries.user_id)`;
const IS_REVERSED = sql<boolean>`(
  SELECT count(*) > 0 FROM ledger_entries WHERE reference_id = audit_entries.id AND kind = 'settlement_reversal')`;
const SEARCH_TEXT = sql`normalize_search_text(concat_ws(' ', label, note, ${ADMIN_NAME}, ${USER_NAME}))`;

export function selectAuditRows(db: Database): SelectQueryBuilder<DB, 'auditEntries', AuditRow> {
  return db
    .selectFrom('auditEntries')
    .selectAll()
    .select([ADMIN_NAME.$notNull().as('adminName'), USER_NAME.as('userName'), IS_REVERSED.as('isReversed')]);
}

function buildAuditEntry(row: AuditRow): AuditEntry {
  return { ...row, createdAt: row.createdAt.toISOString() };
}

export async function getAuditEntry(db: Database, entryId: string): Promise<AuditEntry> {
  return buildAuditEntry(await selectAuditRows(db).where('id', '=', entryId).executeTakeFirstOrThrow());
}

export function listAuditEntries(
  db: Database,
  query: RouteQuery<'GET /admin/audit-entries'>,
): Promise<Page<AuditEntry>> {
  const entries = selectAuditRows(db)
    .where('country', '=', query.country)
    .where(buildSearchCondition(SEARCH_TEXT, query.search))
    .$if(query.isSettlement === true, (builder) => builder.where('action', 'in', SETTLEMENT_AUDIT_ACTIONS));
  return fetchPageBySequence(entries, 'sequence', query, buildAuditEntry);
}
