import type { WalletTransactionType } from '@superapp/domain/enums.ts';
import type { LedgerAccount } from '../../db/generated/schema.ts';

type SharedAccount = 'gateway' | 'platform' | 'bank';

/** Accounts and their signs are listed in docs/money.md. */
export type AccountReference =
  | { account: SharedAccount; ownerId?: undefined; type?: undefined }
  /** `type` is shown in the user's wallet history. */
  | { account: 'wallet'; ownerId: string; type: WalletTransactionType }
  /** `type` marks reversed cashback that the wallet could not cover. */
  | { account: 'outstanding'; ownerId: string; type?: 'cashback' }
  | { account: Exclude<LedgerAccount, SharedAccount | 'wallet' | 'outstanding'>; ownerId: string; type?: undefined };

/** A positive amount credits the account: the platform owes its owner more. */
export type LedgerEntry = AccountReference & { amount: number };
