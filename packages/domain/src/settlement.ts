import { SETTLEMENT_KINDS, type SettlementKind } from './enums.ts';
import { LIMITS } from './limits.ts';

export interface PartnerBalances {
  /** What the platform owes the partner. Negative if the partner owes the platform. */
  balance: number;
  /** The platform's cash that a courier holds. Undefined for a merchant. */
  cashBalance?: number;
}

/** The largest amount that can be recorded. It is 0 if the kind does not apply. */
export function getMaxSettlementAmount(kind: SettlementKind, { balance, cashBalance }: PartnerBalances): number {
  const amountsByKind = {
    payout: balance,
    debt_collection: -balance,
    cash_remittance: cashBalance ?? 0,
    float_issue: cashBalance === undefined ? 0 : LIMITS.amount,
  };
  return Math.min(Math.max(0, amountsByKind[kind]), LIMITS.amount);
}

export function isSettlementKind(action: string): action is SettlementKind {
  return SETTLEMENT_KINDS.some((kind) => kind === action);
}
