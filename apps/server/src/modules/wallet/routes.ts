import { assertAmountInRange, getTopUpRange } from '@superapp/domain/amount-rules.ts';
import { getActorCountry } from '../../actor.ts';
import { fetchPageBySequence } from '../../db/pagination.ts';
import type { RouteHandlers } from '../../http/route-handlers.ts';
import { createEmptyWallet, listWallets, lockWallet } from '../ledger/balances.ts';
import { chargeImmediately } from '../payments/charge-immediately.ts';
import { IS_PAYMENT_EFFECTIVE } from '../payments/payment-records.ts';
import { buildPaymentView, selectPaymentRecords } from '../payments/payment-view.ts';
import { listOutstandingCharges } from './outstanding-charges.ts';

export const WALLET_HANDLERS = {
  async 'GET /wallet'({ context, actor }) {
    const { currency } = getActorCountry(actor);
    const wallets = await listWallets(context.db, actor.userId);
    const localWallet =
      wallets.find((wallet) => wallet.currency === currency) ?? createEmptyWallet(actor.userId, currency);
    return {
      ...localWallet,
      outstandingCharges: await listOutstandingCharges(context.db, localWallet),
      otherWallets: wallets.filter(
        (wallet) => wallet.currency !== currency && wallet.balance + wallet.outstandingBalance > 0,
      ),
    };
  },
  'GET /wallet/transactions': ({ context, actor, query }) =>
    fetchPageBySequence(
      context.db
        .selectFrom('walletTransactions')
        .leftJoin('payments', 'payments.id', 'walletTransactions.paymentId')
        .leftJoin('merchants', 'merchants.id', 'payments.merchantId')
        .leftJoin('orders', 'orders.id', 'payments.orderId')
        .selectAll('walletTransactions')
        .select([
          'purpose',
          'payments.merchantId',
          'merchants.name as merchantName',
          'orderId',
          'orders.type as orderType',
        ])
        .where('walletTransactions.userId', '=', actor.userId)
        .where('walletTransactions.currency', '=', query.currency ?? getActorCountry(actor).currency),
      'walletTransactions.sequence',
      query,
      (row) => ({ ...row, createdAt: row.createdAt.toISOString() }),
    ),
  'GET /wallet/payments': ({ context, actor: { userId }, query }) =>
    fetchPageBySequence(
      selectPaymentRecords(context.db)
        .where('userId', '=', userId)
        .where('purpose', 'in', query.purpose ? [query.purpose] : ['merchant_payment', 'outstanding_balance'])
        .where(IS_PAYMENT_EFFECTIVE),
      'sequence',
      query,
      (record) => buildPaymentView(record, 'payer'),
    ),
  'POST /wallet/topups': (request) =>
    chargeImmediately(request, { ...request.body, paymentMethod: 'card' }, () => {
      const { currency } = getActorCountry(request.actor);
      assertAmountInRange('amount', request.body.amount, getTopUpRange(currency), currency);
      return { purpose: 'topup', currency };
    }),
  'POST /wallet/outstanding-payments': (request) =>
    chargeImmediately(request, request.body, async (transaction) => {
      const { currency } = getActorCountry(request.actor);
      const { outstandingBalance } = await lockWallet(transaction, request.actor.userId, currency);
      assertAmountInRange('amount', request.body.amount, { minimum: 1, maximum: outstandingBalance }, currency);
      return { purpose: 'outstanding_balance', currency };
    }),
} satisfies Partial<RouteHandlers>;
