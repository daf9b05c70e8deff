import Joi from 'joi';
import { findAmountError, type AmountRange } from './amount-rules.ts';
import type { Currency } from './countries.ts';
import { LIMITS } from './limits.ts';
import { BASIS_POINTS_PER_PERCENT, convertBpsToPercent, parseMoney } from './money.ts';

/** Joi rules for typed input. Each converts its value to the form that the API stores. */

export function createTextRule(maxLength: number): Joi.StringSchema {
  return Joi.string().trim().max(maxLength).required();
}

export function createOptionalTextRule(maxLength: number): Joi.StringSchema {
  return Joi.string().trim().max(maxLength).empty('');
}

export function createDigitsRule(length: number): Joi.StringSchema {
  return Joi.string().replace(/[\s-]/g, '').pattern(/^\d+$/).length(length).required();
}

/** Converts typed major units to minor units. Error types are `money.<MoneyParseError>` and `money.<ErrorCode>`. */
export function createMoneyRule(currency: Currency, range: AmountRange): Joi.StringSchema {
  return Joi.string()
    .trim()
    .required()
    .custom((text: string, helpers) => {
      const { amount, error } = parseMoney(text, currency);
      if (error) return helpers.error(`money.${error}`);
      const rangeError = findAmountError('amount', amount, range, currency);
      return rangeError ? helpers.error(`money.${rangeError.code}`, { details: rangeError.details }) : amount;
    });
}

/** Converts a number with at most two decimals, after a point or a comma. */
export function createDecimalRule(minimum: number, maximum: number): Joi.StringSchema {
  return Joi.string()
    .trim()
    .required()
    .custom((text: string, helpers) => {
      if (!/^\d*[.,]?\d{1,2}$/.test(text)) return helpers.error('number.decimal');
      const value = Number(text.replace(',', '.'));
      if (value < minimum) return helpers.error('number.min', { limit: minimum });
      return value > maximum ? helpers.error('number.max', { limit: maximum }) : value;
    });
}

/** Converts a typed percentage, such as `4,3 %`, to basis points. */
export function createPercentRule(minimumBps: number, maximumBps: number): Joi.StringSchema {
  return createDecimalRule(convertBpsToPercent(minimumBps), convertBpsToPercent(maximumBps))
    .replace(/\s*%$/, '')
    .custom((percent: number) => Math.round(percent * BASIS_POINTS_PER_PERCENT));
}

export const EMAIL_RULE = Joi.string().trim().lowercase().max(LIMITS.emailLength).email({ tlds: false }).required();

/** Checks only the character set. The server validates the number against the country's numbering plan. */
export const PHONE_RULE = createTextRule(LIMITS.phoneLength).pattern(/^[+\d\s().-]{7,}$/, 'phone');

export interface CardFields {
  number: string;
  /** `MM/YY`. */
  expiry: string;
  cvc: string;
}

const CARD_EXPIRY_PATTERN = /^(0?[1-9]|1[0-2])\s*[/.-]?\s*(?:20)?(\d{2})$/;

/** Accepts `12/30`, `1230`, `1/2030` and similar. A card is valid through the last day of its expiry month. */
export function createCardSchema(now: Date): Joi.ObjectSchema<CardFields> {
  return Joi.object<CardFields>({
    number: Joi.string()
      .replace(/[\s-]/g, '')
      .pattern(/^\d{12,19}$/, 'cardNumber')
      .creditCard()
      .required(),
    expiry: Joi.string()
      .trim()
      .required()
      .custom((text: string, helpers) => {
        const [, month, year] = CARD_EXPIRY_PATTERN.exec(text) ?? [];
        if (!month || !year) return helpers.error('card.expiry');
        const isExpired = Date.UTC(2000 + Number(year), Number(month)) <= now.getTime();
        return isExpired ? helpers.error('card.expired') : `${month.padStart(2, '0')}/${year}`;
      }),
    cvc: Joi.string()
      .trim()
      .pattern(/^\d{3,4}$/, 'cvc')
      .required(),
  });
}
