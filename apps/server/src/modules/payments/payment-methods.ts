import type { PaymentMethod } from '@superapp/domain/enums.ts';
import type { AccountReference, LedgerEntry } from '../ledger/ledger-entry.ts';

/** What distinguishes card, wallet and cash. Everything else about a payment is common to them. */
interface PaymentMethodPolicy {
  /** If true, each step needs the gateway and therefore happens after the commit. */
  usesGateway: boolean;
  /** Entries that reserve `amount`, or return it to the payer if it is negative. */
  createHoldEntries(userId: string, amount: number): LedgerEntry[];
  /** The account that a capture debits. Undefined if there are no funds to take. */
  getFundingAccount(userId: string, cashCollectorId: string | null): AccountReference | undefined;
}

export const PAYMENT_METHOD_POLICIES: Record<PaymentMethod, PaymentMethodPolicy> = {
  card: { usesGateway: true, createHoldEntries: () => [], getFundingAccount: () => ({ account: 'gateway' }) },
  wallet: {
    usesGateway: false,
    createHoldEntries: (ownerId, amount) => [
      { account: 'wallet', ownerId, type: amount > 0 ? 'payment' : 'refund', amount: -amount },
      { account: 'wallet_hold', ownerId, amount },
    ],
    getFundingAccount: (ownerId) => ({ account: 'wallet_hold', ownerId }),
  },
  cash: {
    usesGateway: false,
    createHoldEntries: () => [],
    getFundingAccount: (_userId, cashCollectorId) =>
      cashCollectorId ? { account: 'courier_cash', ownerId: cashCollectorId } : undefined,
  },
};

/** An amount of 0 never reaches the gateway. */
export function requiresGateway({ method, amount }: { method: PaymentMethod; amount: number }): boolean {
  return PAYMENT_METHOD_POLICIES[method].usesGateway && amount > 0;
}
