import type { PaymentPurposePolicy } from '../../context.ts';
import { createRepaymentEntries } from '../ledger/balances.ts';

export const TOP_UP_POLICY: PaymentPurposePolicy = {
  createCreditEntries: (_transaction, { userId, capturedAmount }) => [
    { account: 'wallet', ownerId: userId, type: 'topup', amount: capturedAmount },
  ],
};

export const OUTSTANDING_BALANCE_POLICY: PaymentPurposePolicy = {
  createCreditEntries: (transaction, { userId, currency, capturedAmount }) =>
    createRepaymentEntries(transaction, userId, currency, capturedAmount),
};
