import type { DeclineReason } from '@superapp/domain/enums.ts';
import type { CardFields } from '@superapp/domain/field-rules.ts';
import { sumAmounts } from '@superapp/domain/money.ts';
import { addMilliseconds, DAY_MS, MINUTE_MS } from '@superapp/domain/timeouts.ts';
import type { Clock } from '@superapp/server/adapters/clock.ts';
import type {
  AuthorisationResult,
  GatewayCallback,
  OperationResult,
  PaymentGateway,
  TokenisationResult,
} from '@superapp/server/adapters/payment-gateway.ts';
import { createHmac, randomUUID } from 'node:crypto';

/** Every other valid number approves. */
export const TEST_CARD_NUMBERS = {
  approves: '4242424242424242',
  declines: '4000000000000002',
  timesOut: '4000000000000119',
};

const HOLD_TTL_MS = 7 * DAY_MS;
const CALLBACK_TOLERANCE_MS = 5 * MINUTE_MS;
const CALLBACK_SECRET = 'fake-gateway-callback-secret';
const BRAND_BY_FIRST_DIGIT: Record<string, string> = {
  2: 'Mastercard',
  3: 'American Express',
  4: 'Visa',
  5: 'Mastercard',
};
const APPROVED = { status: 'approved' } as const;

export interface FakeHold {
  amount: number;
  state: 'held' | 'declined' | 'captured' | 'voided';
  expiresAt: Date;
  capturedAmount: number;
  refundAmountsById: Map<string, number>;
}

export interface SignedCallback {
  headers: Record<string, string>;
  body: string;
}

type Request<Operation extends keyof PaymentGateway> = Parameters<PaymentGateway[Operation]>[0];

function createDecline(reason: DeclineReason): { status: 'declined'; reason: DeclineReason } {
  return { status: 'declined', reason };
}

function signCallback(timestamp: string, body: string): string {
  return createHmac('sha256', CALLBACK_SECRET).update(`${timestamp}.${body}`).digest('hex');
}

/** An in-memory acquirer that approves, declines or times out by card number. */
export class FakePaymentGateway implements PaymentGateway {
  readonly holdsByPaymentId = new Map<string, FakeHold>();
  /** Called after an authorisation that was approved but reported as timed out. */
  onTimeout: (paymentId: string) => void = () => undefined;
  private readonly clock: Clock;

  constructor(clock: Clock) {
    this.clock = clock;
  }

  async tokeniseCard({ number }: CardFields): Promise<TokenisationResult> {
    const [behaviour] = Object.entries(TEST_CARD_NUMBERS).find(([, testNumber]) => testNumber === number) ?? [
      'approves',
    ];
    return {
      ...APPROVED,
      token: `${behaviour}:${randomUUID()}`,
      brand: BRAND_BY_FIRST_DIGIT[number.charAt(0)] ?? 'Discover',
    };
  }

  async authorise({ paymentId, cardToken, amount }: Request<'authorise'>): Promise<AuthorisationResult> {
    const hold = this.holdsByPaymentId.get(paymentId) ?? {
      amount,
      state: cardToken.startsWith('declines:') ? 'declined' : 'held',
      expiresAt: addMilliseconds(this.clock.getNow(), HOLD_TTL_MS),
      capturedAmount: 0,
      refundAmountsById: new Map(),
    };
    this.holdsByPaymentId.set(paymentId, hold);
    if (!cardToken.startsWith('timesOut:')) return this.getAuthorisationResult(paymentId);
    this.onTimeout(paymentId);
    return { status: 'unknown' };
  }

  async capture({ paymentId, amount }: Request<'capture'>): Promise<OperationResult> {
    const hold = this.holdsByPaymentId.get(paymentId);
    if (hold?.state === 'captured' && hold.capturedAmount === amount) return APPROVED;
    if (hold?.state !== 'held' || amount > hold.amount) return createDecline('card_declined');
    if (hold.expiresAt <= this.clock.getNow()) return createDecline('hold_expired');
    hold.state = 'captured';
    hold.capturedAmount = amount;
    return APPROVED;
  }

  async voidAuthorisation({ paymentId }: Request<'voidAuthorisation'>): Promise<OperationResult> {
    const hold = this.holdsByPaymentId.get(paymentId);
    if (hold?.state === 'held') hold.state = 'voided';
    return hold?.state === 'captured' ? createDecline('not_processed') : APPROVED;
  }

  async refund({ paymentId, refundId, amount }: Request<'refund'>): Promise<OperationResult> {
    const hold = this.holdsByPaymentId.get(paymentId);
    if (hold?.refundAmountsById.has(refundId)) return APPROVED;
    if (!hold || sumAmounts([...hold.refundAmountsById.values(), amount]) > hold.capturedAmount)
      return createDecline('not_processed');
    hold.refundAmountsById.set(refundId, amount);
    return APPROVED;
  }

  async getPaymentStatus({ paymentId }: Request<'getPaymentStatus'>): ReturnType<PaymentGateway['getPaymentStatus']> {
    return this.holdsByPaymentId.has(paymentId) ? this.getAuthorisationResult(paymentId) : { status: 'not_found' };
  }

  verifyCallback({ body, headers, now }: Request<'verifyCallback'>): GatewayCallback | null {
    const timestamp = String(headers['x-timestamp']);
    const isFresh = Math.abs(now.getTime() - Number(timestamp)) <= CALLBACK_TOLERANCE_MS;
    if (!isFresh || headers['x-signature'] !== signCallback(timestamp, body.toString())) return null;
    return JSON.parse(body.toString(), (key, value: string) =>
      key === 'expiresAt' ? new Date(value) : value,
    ) as GatewayCallback;
  }

  /** Builds the request that the acquirer would send to `POST /payments/callback`. */
  createCallback(paymentId: string, result = this.getAuthorisationResult(paymentId)): SignedCallback {
    const timestamp = String(this.clock.getNow().getTime());
    const body = JSON.stringify({ paymentId, result } satisfies GatewayCallback);
    return {
      headers: {
        'content-type': 'application/json',
        'x-timestamp': timestamp,
        'x-signature': signCallback(timestamp, body),
      },
      body,
    };
  }

  private getAuthorisationResult(paymentId: string): AuthorisationResult {
    const hold = this.holdsByPaymentId.get(paymentId);
    return hold && hold.state !== 'declined'
      ? { ...APPROVED, expiresAt: hold.expiresAt }
      : createDecline('card_declined');
  }
}
