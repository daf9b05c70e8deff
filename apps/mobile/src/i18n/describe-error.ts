import type { ErrorDetails } from '@superapp/domain/errors.ts';
import { formatMoney } from '@superapp/domain/money.ts';
import { useCallback } from 'react';
import { ApiError } from '../api/api-error.ts';
import { useErrorTexts } from './error-texts.ts';

/** Converts error details to the interpolation values of the error texts. */
export function formatErrorDetails(details: ErrorDetails): Record<string, string | number> {
  const { currency, itemName = '', remainingAttempts = 0, retryAfterSeconds = 60 } = details;
  const formatAmount = (amount = 0): string => (currency ? formatMoney(amount, currency) : String(amount));
  return {
    itemName,
    remainingAttempts,
    rowNumber: details.rowNumber ?? 0,
    columnTitle: details.columnTitle ?? '',
    retryAfter: retryAfterSeconds < 60 ? `${retryAfterSeconds} s` : `${Math.ceil(retryAfterSeconds / 60)} min`,
    amount: formatAmount(details.amount),
    minimum: formatAmount(details.minimum),
    maximum: formatAmount(details.maximum),
  };
}

/** Returns a function that converts any thrown value to a sentence in the user's language. */
export function useDescribeError(): (error: unknown) => string {
  const translate = useErrorTexts();
  return useCallback(
    (error) => {
      const fallbackText = translate('internal_error');
      if (!(error instanceof ApiError)) return fallbackText;
      const reason = translate(`decline.${error.details.reason ?? 'card_declined'}`);
      return translate(error.code, { ...formatErrorDetails(error.details), reason, defaultValue: fallbackText });
    },
    [translate],
  );
}
