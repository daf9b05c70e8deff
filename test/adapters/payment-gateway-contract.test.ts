/** The behaviour that the server needs from a `PaymentGateway`. `CONTRACT_GATEWAY_MODULE` adds an acquirer's sandbox. */
import { FakePaymentGateway, TEST_CARD_NUMBERS } from '@superapp/dev-server/fakes/fake-payment-gateway.ts';
import { addMilliseconds, HOUR_MS } from '@superapp/domain/timeouts.ts';
import { SYSTEM_CLOCK } from '@superapp/server/adapters/clock.ts';
import { loadPaymentGateway } from '@superapp/server/production/load-payment-gateway.ts';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { ScriptedPaymentGateway } from '../doubles/scripted-payment-gateway.ts';

const {
  CONTRACT_GATEWAY_MODULE,
  CONTRACT_APPROVED_CARD,
  CONTRACT_DECLINED_CARD,
  CONTRACT_CURRENCY: currency = 'HNL',
} = process.env;

const subjects = [
  { name: 'development fake', gateway: new FakePaymentGateway(SYSTEM_CLOCK) },
  { name: 'test double', gateway: new ScriptedPaymentGateway(SYSTEM_CLOCK) },
];
if (CONTRACT_GATEWAY_MODULE) {
  subjects.push({
    name: CONTRACT_GATEWAY_MODULE,
    gateway: await loadPaymentGateway(CONTRACT_GATEWAY_MODULE),
    approvedCard: CONTRACT_APPROVED_CARD,
    declinedCard: CONTRACT_DECLINED_CARD,
  });
}

describe.each(subjects)(
  '$name',
  ({ gateway, approvedCard = TEST_CARD_NUMBERS.approves, declinedCard = TEST_CARD_NUMBERS.declines }) => {
    async function buildAuthorisation(number = approvedCard) {
      const { token: cardToken } = await gateway.tokeniseCard({ number, expiry: '12/39', cvc: '123' });
      expect(cardToken).not.toContain(number);
      return { paymentId: randomUUID(), cardToken, amount: 10_000, currency };
    }

    test('authorises with an expiry and reports that result to a status query', async () => {
      const request = await buildAuthorisation();
      const { paymentId } = request;
      expect(await gateway.getPaymentStatus({ paymentId })).toEqual({ status: 'not_found' });
      const result = await gateway.authorise(request);
      expect(result.expiresAt.getTime()).toBeGreaterThan(Date.now() + 6 * HOUR_MS);
      expect(await gateway.getPaymentStatus({ paymentId })).toEqual(result);
    });

    test('returns a decline as a value, with a reason', async () => {
      const request = await buildAuthorisation(declinedCard);
      expect(await gateway.authorise(request)).toEqual({ status: 'declined', reason: expect.any(String) });
      expect((await gateway.getPaymentStatus({ paymentId: request.paymentId })).status).toBe('declined');
    });

    // Each step is [operation, expected status, amount, index of the refund id] on a hold of 10000.
    test.each([
      [
        'a repeated capture',
        [
          ['capture', 'approved', 10_000],
          ['capture', 'approved', 10_000],
          ['refund', 'declined', 10_001],
        ],
      ],
      [
        'a repeated authorisation',
        [
          ['voidAuthorisation', 'approved'],
          ['authorise', 'approved', 10_000],
          ['capture', 'declined', 10_000],
        ],
      ],
      [
        'a partial capture',
        [
          ['capture', 'approved', 4000],
          ['capture', 'declined', 6000],
          ['refund', 'declined', 4001],
        ],
      ],
      ['a capture above the hold', [['capture', 'declined', 10_001]]],
      [
        'a repeated void',
        [
          ['voidAuthorisation', 'approved'],
          ['voidAuthorisation', 'approved'],
          ['capture', 'declined', 10_000],
        ],
      ],
      [
        'a void after capture',
        [
          ['capture', 'approved', 10_000],
          ['voidAuthorisation', 'declined'],
        ],
      ],
      ['a refund before capture', [['refund', 'declined', 100]]],
      [
        'partial, repeated and excess refunds',
        [
          ['capture', 'approved', 10_000],
          ['refund', 'approved', 6000, 0],
          ['refund', 'approved', 6000, 0],
          ['refund', 'approved', 4000, 1],
          ['refund', 'declined', 1, 2],
        ],
      ],
    ])('handles %s', async (_name, steps) => {
      const request = await buildAuthorisation();
      const refundIds = steps.map(() => randomUUID());
      await gateway.authorise(request);
      for (const [operation, expectedStatus, amount, refundIndex = 0] of steps) {
        const { status } = await gateway[operation]({ ...request, amount, refundId: refundIds[refundIndex] });
        expect([operation, amount, status]).toEqual([operation, amount, expectedStatus]);
      }
    });

    test('approves the void of an unknown payment and refuses an unsigned callback', async () => {
      const paymentId = randomUUID();
      expect((await gateway.voidAuthorisation({ paymentId })).status).toBe('approved');
      expect(
        gateway.verifyCallback({ body: Buffer.from(JSON.stringify({ paymentId })), headers: {}, now: new Date() }),
      ).toBeNull();
    });

    test.runIf(gateway.createCallback)('verifies a callback only if it is intact and recent', async () => {
      const request = await buildAuthorisation();
      const result = await gateway.authorise(request);
      const { body, headers } = await gateway.createCallback(request.paymentId);
      const callback = { body: Buffer.from(body), headers, now: new Date() };
      expect(gateway.verifyCallback(callback)).toEqual({ paymentId: request.paymentId, result });
      expect(gateway.verifyCallback({ ...callback, body: Buffer.from(`${body} `) })).toBeNull();
      expect(gateway.verifyCallback({ ...callback, now: addMilliseconds(callback.now, HOUR_MS) })).toBeNull();
    });
  },
);
