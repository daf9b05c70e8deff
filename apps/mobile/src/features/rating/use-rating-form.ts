import { getTipRange } from '@superapp/domain/amount-rules.ts';
import type { Order } from '@superapp/domain/contract/order-schemas.ts';
import type { Payment } from '@superapp/domain/contract/payments.ts';
import { createMoneyRule, createOptionalTextRule } from '@superapp/domain/field-rules.ts';
import { LIMITS } from '@superapp/domain/limits.ts';
import { formatMoney, parseMoney } from '@superapp/domain/money.ts';
import { useQueryClient } from '@tanstack/react-query';
import Joi from 'joi';
import { useWatch } from 'react-hook-form';
import { useIdempotentMutation } from '../../api/mutations.ts';
import { invalidateRoutes } from '../../api/queries.ts';
import { useQueuedMutation } from '../../api/queued-mutations.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { useShowToast } from '../../ui/toast.tsx';
import { useAppForm, type AppForm } from '../../ui/use-app-form.ts';
import { isRatingAllowed } from '../orders/rating-rules.ts';
import { useLivePayment } from '../payments/use-live-payment.ts';
import {
  ELECTRONIC_PAYMENT_METHODS,
  usePaymentSelection,
  type PaymentSelection,
} from '../payments/use-payment-selection.ts';
import { useRatingTexts } from './texts.ts';

interface RatingValues {
  stars: number;
  comment?: string;
  /** The tip. */
  amount?: number;
}

export interface RatingForm {
  form: AppForm<{ stars: number; comment: string; amount: string }, RatingValues>;
  starCount: number;
  /** 0 unless the typed tip is a valid amount. */
  tipAmount: number;
  selection: PaymentSelection;
  tipPayment: Payment | undefined;
}

/** Sends the rating and then the tip, so that a refused tip does not lose the rating. */
export function useRatingForm(order: Order): RatingForm {
  const translate = useRatingTexts();
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  const ratingCommand = useQueuedMutation('POST /orders/{orderId}/rating', {
    describe: () => ({ label: translate('queuedRating', { number: order.number }) }),
  });
  const tipCommand = useIdempotentMutation('POST /orders/{orderId}/tip');
  const { currency } = order;

  const form = useAppForm({
    schema: Joi.object<RatingValues>({
      stars: Joi.number(),
      comment: createOptionalTextRule(LIMITS.descriptionLength),
      amount: createMoneyRule(currency, getTipRange(currency)).empty('').optional(),
    }),
    defaultValues: { stars: 0, comment: '', amount: '' },
    draftKey: `rating.${order.id}`,
    onSubmit: sendValues,
  });
  const [chosenStarCount, tipText] = useWatch({ control: form.control, name: ['stars', 'amount'] });
  const tipAmount = parseMoney(tipText, currency).amount ?? 0;
  const selection = usePaymentSelection(ELECTRONIC_PAYMENT_METHODS, {
    amount: tipAmount,
    attemptError: tipCommand.error,
    preferredCard: order.card,
  });

  function closeWithMessage(message: string): void {
    showToast(message);
    navigation.goBack();
  }

  async function sendValues({ stars, comment, amount }: RatingValues): Promise<void> {
    const params = { orderId: order.id };
    if (isRatingAllowed(order)) await ratingCommand.mutateAsync({ params, body: { stars, comment } });
    if (amount) await tipCommand.mutateAsync({ params, body: { amount, ...selection.payment } });
    else closeWithMessage(translate('thanks'));
  }

  const tipPayment = useLivePayment(tipCommand.data, ({ amount }) => {
    invalidateRoutes(queryClient, 'GET /orders', 'GET /orders/{orderId}');
    closeWithMessage(translate('tipSent', { amount: formatMoney(amount, currency) }));
  });
  return { form, starCount: order.rating?.stars ?? chosenStarCount, tipAmount, selection, tipPayment };
}
