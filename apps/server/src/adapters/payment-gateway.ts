import type { Currency } from '@superapp/domain/countries.ts';
import type { DeclineReason } from '@superapp/domain/enums.ts';
import type { CardFields } from '@superapp/domain/field-rules.ts';
import type { IncomingHttpHeaders } from 'node:http';

interface Declined {
  status: 'declined';
  reason: DeclineReason;
}

/** The operation may or may not have taken effect. A timeout is always unknown, never declined. */
export interface Unknown {
  status: 'unknown';
}

export type TokenisationResult = { status: 'approved'; token: string; brand: string } | Declined | Unknown;
export type AuthorisationResult = { status: 'approved'; expiresAt: Date } | Declined | Unknown;
export type OperationResult = { status: 'approved' } | Declined | Unknown;

export interface GatewayCallback {
  paymentId: string;
  result: AuthorisationResult;
}

/**
 * A card acquirer. `paymentId` is the reference of a hold and `refundId` of a refund: repeating an operation with the
 * same reference must have one effect and return the same result. Each call must settle within 20 seconds, and a
 * rejection is treated as `Unknown`.
 */
export interface PaymentGateway {
  tokeniseCard(card: CardFields): Promise<TokenisationResult>;
  authorise(request: {
    paymentId: string;
    cardToken: string;
    amount: number;
    currency: Currency;
  }): Promise<AuthorisationResult>;
  /** A partial capture releases the rest of the hold. */
  capture(request: { paymentId: string; amount: number }): Promise<OperationResult>;
  /** Approved if no funds remain held, which includes an unknown `paymentId`. */
  voidAuthorisation(request: { paymentId: string }): Promise<OperationResult>;
  refund(request: { paymentId: string; refundId: string; amount: number }): Promise<OperationResult>;
  /** Returns the result of the authorisation, or `not_found` if the acquirer never received it. */
  getPaymentStatus(request: { paymentId: string }): Promise<AuthorisationResult | { status: 'not_found' }>;
  /** Returns null if the signature is wrong or too old. */
  verifyCallback(request: { body: Buffer; headers: IncomingHttpHeaders; now: Date }): GatewayCallback | null;
}
