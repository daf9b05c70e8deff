import type { SettlementInput } from '@superapp/domain/contract/admin-money.ts';
import { getCountry, type CountryCode } from '@superapp/domain/countries.ts';
import type { SettlementKind } from '@superapp/domain/enums.ts';
import { DomainError } from '@superapp/domain/errors.ts';
import { sumAmounts } from '@superapp/domain/money.ts';
import { getMaxSettlementAmount, isSettlementKind } from '@superapp/domain/settlement.ts';
import { requireColumn } from '../../../require-field.ts';
import { acquireNamedLock } from '../../../transaction.ts';
import { selectAccountBalance, selectCourierCashBalance } from '../../ledger/balances.ts';
import type { LedgerEntry } from '../../ledger/ledger-entry.ts';
import { postLedgerTransaction } from '../../ledger/post-ledger-transaction.ts';
import { listActiveOrders } from '../../orders/order-queries.ts';
import { ORDER_TYPE_POLICIES } from '../../orders/policies/index.ts';
import type { AdminActions, AdminTransaction, AuditRecord } from '../admin-action.ts';
import { selectAuditRows } from '../audit-log.ts';
import { getMerchant, lockCourier } from '../partners/partner-queries.ts';

/** `sign` is that of the partner's entry. The bank account takes the opposite entry. */
const POSTING_RULES: Record<SettlementKind, { sign: 1 | -1; account?: 'courier_cash' }> = {
  payout: { sign: -1 },
  debt_collection: { sign: 1 },
  float_issue: { sign: -1, account: 'courier_cash' },
  cash_remittance: { sign: 1, account: 'courier_cash' },
};

interface LockedPartner {
  account: 'merchant' | 'courier';
  ownerId: string;
  country: CountryCode;
  /** Cash that a courier's current job needs, and that cannot be remitted. */
  reservedCash?: number;
}

function createBankTransferEntries(
  account: LockedPartner['account'] | 'courier_cash',
  ownerId: string,
  amount: number,
): LedgerEntry[] {
  return [
    { account, ownerId, amount },
    { account: 'bank', amount: -amount },
  ];
}

async function recordSettlement(
  transaction: AdminTransaction,
  { account, ownerId, country, reservedCash = 0 }: LockedPartner,
  { kind, amount, reference }: SettlementInput,
): Promise<AuditRecord> {
  const { currency } = getCountry(country);
  const { balance, cashBalance } = await transaction.db
    .selectNoFrom([
      selectAccountBalance(account, ownerId, currency).as('balance'),
      selectCourierCashBalance(ownerId, currency).as('cashBalance'),
    ])
    .executeTakeFirstOrThrow();
  const maxAmount = getMaxSettlementAmount(kind, {
    balance,
    cashBalance: account === 'courier' ? cashBalance - reservedCash : undefined,
  });
  if (amount > maxAmount) {
    throw new DomainError(
      'settlement_exceeds_balance',
      `amount=${amount} exceeds maxAmount=${maxAmount} for kind=${kind}`,
      {
        field: 'amount',
        currency,
        amount: maxAmount,
      },
    );
  }
  const rule = POSTING_RULES[kind];
  await postLedgerTransaction(transaction, {
    kind,
    referenceId: transaction.auditEntryId,
    currency,
    entries: createBankTransferEntries(rule.account ?? account, ownerId, rule.sign * amount),
  });
  return { action: kind, country, amount, note: reference };
}

/** Posts the opposite entries. No balance limits it, because it records that the money never moved. */
async function reverseSettlement(
  transaction: AdminTransaction,
  settlementId: string,
  reason: string,
): Promise<AuditRecord> {
  const { db } = transaction;
  await acquireNamedLock(transaction, `settlement:${settlementId}`);
  const settlement = await selectAuditRows(db).where('id', '=', settlementId).executeTakeFirst();
  if (!settlement || !isSettlementKind(settlement.action))
    throw new DomainError('not_found', `settlementId=${settlementId} is not a settlement`);
  if (settlement.isReversed)
    throw new DomainError('already_processed', `settlementId=${settlementId} is already reversed`);

  const { country, userId, merchantId, label, amount } = settlement;
  const isCourierDeleted = userId !== null && (await lockCourier(transaction, userId)).deleted;
  const rule = POSTING_RULES[settlement.action];
  await postLedgerTransaction(transaction, {
    kind: 'settlement_reversal',
    referenceId: settlementId,
    currency: getCountry(country).currency,
    entries: createBankTransferEntries(
      rule.account ?? (merchantId ? 'merchant' : 'courier'),
      merchantId ?? requireColumn(settlement, 'userId'),
      -rule.sign * requireColumn(settlement, 'amount'),
    ),
  });
  const note = isCourierDeleted ? null : reason;
  return {
    action: `${settlement.action}_reversed`,
    country,
    userId,
    merchantId,
    label,
    amount,
    recordId: settlementId,
    note,
  };
}

export const SETTLEMENT_ACTIONS = {
  async 'POST /admin/merchants/{merchantId}/settlements'(transaction, { params: { merchantId }, body }) {
    const { country, name } = await getMerchant(transaction.db, merchantId);
    const record = await recordSettlement(transaction, { account: 'merchant', ownerId: merchantId, country }, body);
    return { ...record, merchantId, label: name };
  },

  async 'POST /admin/couriers/{courierId}/settlements'(transaction, { params: { courierId }, body }) {
    const { country, deleted } = await lockCourier(transaction, courierId);
    const jobs = await listActiveOrders(transaction.db, { courierId });
    const reservedCash = sumAmounts(jobs.map((job) => ORDER_TYPE_POLICIES[job.type].getCourierCashOutlay(job)));
    const record = await recordSettlement(
      transaction,
      { account: 'courier', ownerId: courierId, country, reservedCash },
      body,
    );
    return { ...record, userId: courierId, note: deleted ? null : record.note };
  },

  'POST /admin/settlements/{settlementId}/reverse': (transaction, { params, body }) =>
    reverseSettlement(transaction, params.settlementId, body.reason),
} satisfies Partial<AdminActions>;
