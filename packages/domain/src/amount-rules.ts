import Joi from 'joi';
import type { Currency } from './countries.ts';
import { DomainError } from './errors.ts';
import { LIMITS } from './limits.ts';
import { REFERENCE_AMOUNTS } from './regional-settings.ts';

export interface AmountRange {
  minimum: number;
  maximum: number;
  /** The amount must be a multiple of this value. */
  step?: number;
}

export const PRICE_RANGE: AmountRange = { minimum: 0, maximum: LIMITS.amount };

export function getTopUpRange(currency: Currency): AmountRange {
  return { minimum: 100, maximum: 1000 * REFERENCE_AMOUNTS[currency] };
}

export function getTipRange(currency: Currency): AmountRange {
  return { minimum: 1, maximum: 50 * REFERENCE_AMOUNTS[currency] };
}

export function getMerchantPaymentRange(currency: Currency): AmountRange {
  return { minimum: 1, maximum: 2000 * REFERENCE_AMOUNTS[currency] };
}

/** Returns the multiple of `step` within [minimum, maximum] that is nearest to `amount`. */
export function clampAmount(amount: number, { minimum, maximum, step = 1 }: AmountRange): number {
  return Math.min(Math.max(Math.round(amount / step), Math.ceil(minimum / step)), Math.floor(maximum / step)) * step;
}

const AMOUNT_SCHEMA = Joi.number()
  .integer()
  .min(Joi.ref('$minimum'))
  .max(Joi.ref('$maximum'))
  .multiple(Joi.ref('$step'));

export function findAmountError(
  field: string,
  amount: number,
  { minimum, maximum, step = 1 }: AmountRange,
  currency: Currency,
): DomainError | undefined {
  const { error } = AMOUNT_SCHEMA.validate(amount, { context: { minimum, maximum, step } });
  if (!error) return undefined;
  return error.details[0]?.type === 'number.multiple'
    ? new DomainError('amount_not_multiple', `${field}=${amount} is not a multiple of step=${step}`, {
        field,
        currency,
        amount: step,
      })
    : new DomainError('amount_out_of_range', `${field}=${amount} is outside [${minimum}, ${maximum}]`, {
        field,
        currency,
        minimum,
        maximum,
      });
}

export function assertAmountInRange(field: string, amount: number, range: AmountRange, currency: Currency): void {
  const error = findAmountError(field, amount, range, currency);
  if (error) throw error;
}
