import { DomainError } from '@superapp/domain/errors.ts';
import type { PaymentGateway, Unknown } from '../../adapters/payment-gateway.ts';
import type { ServerContext } from '../../context.ts';

export const GATEWAY_TIMEOUT_MS = 20_000;
const UNKNOWN_RESULT: Unknown = { status: 'unknown' };

export function getPaymentGateway({ paymentGateway }: ServerContext): PaymentGateway {
  if (!paymentGateway)
    throw new DomainError('feature_unavailable', 'This deployment has no payment gateway', { field: 'paymentMethod' });
  return paymentGateway;
}

/** Converts a rejection or a timeout to an unknown result. Never call it inside a transaction. */
export async function callGateway<Result>(
  context: ServerContext,
  operation: (gateway: PaymentGateway) => Promise<Result>,
): Promise<Result | Unknown> {
  const gateway = getPaymentGateway(context);
  let timer: NodeJS.Timeout | undefined;
  const timeout = new Promise<Unknown>((resolve) => (timer = setTimeout(resolve, GATEWAY_TIMEOUT_MS, UNKNOWN_RESULT)));
  try {
    return await Promise.race([operation(gateway), timeout]);
  } catch (error) {
    // Only the error's name is logged, because an acquirer's error can quote the card fields.
    context.logger.warn(`Payment gateway call rejected with ${error instanceof Error ? error.name : typeof error}`);
    return UNKNOWN_RESULT;
  } finally {
    clearTimeout(timer);
  }
}
