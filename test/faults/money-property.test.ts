import { sumAmounts } from '@superapp/domain/money.ts';
import { HOUR_MS } from '@superapp/domain/timeouts.ts';
import { findInvariantViolations } from '@superapp/server/modules/ledger/invariants.ts';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { expectGatewayToMatchLedger } from '../support/gateway-reconciliation.ts';
import { runConcurrently, setUpServer } from '../support/set-up-server.ts';

const server = await setUpServer();
const { call, gateway } = server;
const INITIAL_BALANCE = 20_000;
const observedCodes = new Set();

/** Sends the request twice at once with one key, as a client that retries would. */
async function sendTwice(user, routeKey, input) {
  const idempotencyKey = randomUUID();
  const responses = await runConcurrently(2, () => server.send(user, routeKey, { ...input, idempotencyKey }));
  for (const { statusCode, code } of responses) {
    expect(statusCode, routeKey).toBeLessThan(500);
    observedCodes.add(code);
  }
  return responses.find(({ code }) => code === 'ok')?.body;
}

/** Each operation records in `account.payments` what its payment must do to the wallet if it is finally captured. */
const OPERATIONS = {
  async topUpWallet({ account: { customer, payments }, amount }) {
    const payment = await sendTwice(customer, 'POST /wallet/topups', { body: { amount, cardId: customer.cardId } });
    if (payment) payments.push({ paymentId: payment.id, walletChange: amount });
  },

  async payAndRefund({ account: { customer, payments }, merchant, amount, paymentMethod, refundAmounts }) {
    const payment = await sendTwice(customer, 'POST /merchant-payments', {
      body: { payCode: merchant.payCode, amount, paymentMethod },
    });
    if (!payment) return;
    const params = { paymentId: payment.id };
    const refundResults = await Promise.all(
      refundAmounts.map((refundAmount) =>
        sendTwice(merchant.staff, 'POST /merchant/payments/{paymentId}/refunds', {
          params,
          body: { amount: refundAmount, reason: 'Devolución' },
        }),
      ),
    );
    const refundedAmount = sumAmounts(refundAmounts.filter((_, index) => refundResults[index]));
    const cashback = Math.floor(amount / 20);
    const netCashback = cashback - Math.floor((cashback * refundedAmount) / amount);
    payments.push({
      ...params,
      walletChange: netCashback - (paymentMethod === 'wallet' ? amount - refundedAmount : 0),
    });
  },

  async placeAndEndOrder({ account: { customer, payments }, merchant, paymentMethod, ending }) {
    const order = await sendTwice(customer, 'POST /orders', {
      body: { ...server.buildQuoteRequest({ merchant }), paymentMethod, expectedTotal: 12_000 },
    });
    if (!order) return;
    const params = { orderId: order.id };
    const sendStep = (user, step, body) => sendTwice(user, `POST /orders/{orderId}/${step}`, { params, body });
    if (ending === 'cancel_free') return sendStep(customer, 'cancel', { expectedCancellationFee: 0 });
    if (!(await sendStep(merchant.staff, 'accept', { preparationMinutes: 1 }))) return;

    const courier = await server.createCourier();
    await server.createOffer(order.id, courier.id);
    await sendTwice(courier, 'POST /courier/offers/{orderId}/accept', { params });
    const [isCancelled] = await Promise.all([
      ending === 'race_pickup' && sendStep(customer, 'cancel', { expectedCancellationFee: 2000 }),
      sendStep(courier, 'pickup', {}),
    ]);
    await sendStep(courier, 'deliver', { deliveryCode: order.deliveryCode });
    const [charge, cashback] = isCancelled ? [2000, 0] : [12_000, 500];
    payments.push({ paymentId: order.paymentId, walletChange: cashback - (paymentMethod === 'wallet' ? charge : 0) });
  },

  /** Sends the latest callbacks twice and in reverse order. */
  sendCallbacks() {
    const paymentIds = [...gateway.holdsByPaymentId.keys()].slice(-4).reverse();
    return Promise.all([...paymentIds, ...paymentIds].map((paymentId) => server.sendCallback(paymentId)));
  },

  runJobs: () => server.runPendingJobs(),
};

const operationArbitrary = fc.record({
  name: fc.constantFrom(...Object.keys(OPERATIONS)),
  accountIndex: fc.nat(1),
  amount: fc.integer({ min: 100, max: 15_000 }),
  paymentMethod: fc.constantFrom('card', 'wallet'),
  refundAmounts: fc.array(fc.integer({ min: 1, max: 6000 }), { maxLength: 3 }),
  ending: fc.constantFrom('deliver', 'cancel_free', 'race_pickup'),
});
const batchesArbitrary = fc.array(fc.array(operationArbitrary, { minLength: 8, maxLength: 8 }), {
  minLength: 4,
  maxLength: 4,
});
const outcomesArbitrary = fc.array(
  fc.constantFrom(...Array(6).fill('respond'), 'decline', 'lose_request', 'lose_response', 'reject'),
  { minLength: 80, maxLength: 80 },
);

test(
  'ledger, wallets and gateway agree with a model after concurrent operations and gateway faults',
  { timeout: 300_000 },
  async () => {
    const property = fc.asyncProperty(batchesArbitrary, outcomesArbitrary, async (batches, outcomes) => {
      const merchant = await server.createMerchant({ cashbackBps: 500 });
      const accounts = await runConcurrently(2, async () => ({
        customer: await server.createCustomer({ walletBalance: INITIAL_BALANCE }),
        payments: [],
      }));
      const remainingOutcomes = [...outcomes];
      gateway.chooseOutcome = () => remainingOutcomes.pop() ?? 'respond';
      for (const batch of batches) {
        await Promise.all(
          batch.map((operation) =>
            OPERATIONS[operation.name]({ ...operation, merchant, account: accounts[operation.accountIndex] }),
          ),
        );
        expect(await findInvariantViolations(server.db)).toEqual([]);
      }

      remainingOutcomes.length = 0;
      await server.advanceTime(HOUR_MS);
      await server.runPendingJobs();
      await expectGatewayToMatchLedger(server);
      for (const { customer, payments } of accounts) {
        let expectedFunds = INITIAL_BALANCE;
        for (const { paymentId, walletChange } of payments) {
          const { status, purpose, orderId, refundedAmount } = await call(customer, 'GET /payments/{paymentId}', {
            params: { paymentId },
          });
          if (status === 'captured') expectedFunds += walletChange;
          // A card refund that the gateway declined goes to the wallet.
          const hold = gateway.holdsByPaymentId.get(paymentId);
          if (hold) expectedFunds += refundedAmount - sumAmounts([...hold.refundAmountsById.values()]);
          if (status !== 'capture_failed' || purpose !== 'order') continue;
          const order = await call(customer, 'GET /orders/{orderId}', { params: { orderId } });
          expectedFunds -= order.status === 'delivered' ? 12_000 : 2000;
        }
        const { balance, outstandingBalance, held } = await call(customer, 'GET /wallet');
        expect([balance - outstandingBalance, held]).toEqual([expectedFunds, 0]);
      }
    });
    await fc.assert(property, {
      seed: 5,
      numRuns: Number(process.env.PROPERTY_RUN_COUNT ?? 3),
      endOnFailure: true,
      unbiased: true,
    });
    expect([...observedCodes]).toEqual(
      expect.arrayContaining([
        'payment_declined',
        'insufficient_balance',
        'refund_exceeds_payment',
        'invalid_transition',
      ]),
    );
  },
);
