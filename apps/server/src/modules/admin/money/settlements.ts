import type { SettlementInput } from '@superapp/domain/contract/admin-money.ts';
import { getCountry, type CountryCode } from '@superapp/domain/countries.ts';
import type { SettlementKind } from '@superapp/domain/enums.ts';
import { DomainError } from '@superapp/domain/errors.ts';
import { sumAmounts } from '@superapp/domain/money.ts';
import { getMaxSettlementAmount } from '@superapp/domain/settlement.ts';
import { selectAccountBalance, selectCourierCashBalance } from '../../ledger/balances.ts';
import { postLedgerTransaction } from '../../ledger/post-ledger-transaction.ts';
import { ORDER_TYPE_POLICIES } from '../../orders/policies/index.ts';
import type { AdminActions, AdminTransaction, AuditRecord } from '../admin-action.ts';
import { getMerchant, lockCourier } from '../partners/partner-queries.ts';
import { lockActiveOrders } from '../partners/suspension.ts';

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
    entries: [
      { account: rule.account ?? account, ownerId, amount: rule.sign * amount },
      { account: 'bank', amount: -rule.sign * amount },
    ],
  });
  return { action: kind, country, amount, note: reference };
}

export const SETTLEMENT_ACTIONS = {
  async 'POST /admin/merchants/{merchantId}/settlements'(transaction, { params: { merchantId }, body }) {
    const { country, name } = await getMerchant(transaction.db, merchantId);
    const record = await recordSettlement(transaction, { account: 'merchant', ownerId: merchantId, country }, body);
    return { ...record, merchantId, label: name };
  },

  async 'POST /admin/couriers/{courierId}/settlements'(transaction, { params: { courierId }, body }) {
    const { country, deleted } = await lockCourier(transaction, courierId);
    const jobs = await lockActiveOrders(transaction, { courierId });
    const reservedCash = sumAmounts(jobs.map((job) => ORDER_TYPE_POLICIES[job.type].getCourierCashOutlay(job)));
    const record = await recordSettlement(
      transaction,
      { account: 'courier', ownerId: courierId, country, reservedCash },
      body,
    );
    return { ...record, userId: courierId, note: deleted ? null : record.note };
  },
} satisfies Partial<AdminActions>;
