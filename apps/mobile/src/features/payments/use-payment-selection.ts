import type { Card } from '@superapp/domain/contract/payments.ts';
import type { PaymentMethod } from '@superapp/domain/enums.ts';
import { useState } from 'react';
import { hasErrorCode } from '../../api/api-error.ts';
import { useDescribeError } from '../../i18n/describe-error.ts';
import { useDraft } from '../../state/drafts.ts';
import { formatCard } from './card-format.ts';
import { useCards, useHasCardPayments, useWallet } from './payment-queries.ts';
import { usePaymentTexts } from './texts.ts';

/** The methods of a payment that is captured at once. */
export const ELECTRONIC_PAYMENT_METHODS = ['wallet', 'card'] as const;

interface PaymentSelectionOptions {
  /** Omitted while unknown. */
  amount?: number;
  /** Blocks every method except cash. */
  outstandingBalance?: number;
  /** The last attempt's error. After a lost response the wallet may have paid, so its balance must not block a retry. */
  attemptError?: Error | null;
  /** Preselected instead of the default card, if it is still saved. */
  preferredCard?: Pick<Card, 'brand' | 'last4'> | null;
  /** Preselects a card if the wallet cannot cover the initial `amount`. For a form that offers no top-up. */
  avoidsShortfall?: boolean;
}

export interface PaymentSelection<Method extends PaymentMethod = PaymentMethod> {
  /** The payment fields of a request body. */
  payment: { paymentMethod: Method; cardId?: string };
  /** A translated sentence, or undefined if the payment can be sent. */
  blockedReason: string | undefined;
  availableMethods: readonly PaymentMethod[];
  card: Card | undefined;
  /** 0 unless the wallet is selected and its balance is below `amount`. */
  walletShortfall: number;
  outstandingBalance: number;
  selectMethod: (paymentMethod: PaymentMethod, cardId?: string) => void;
}

/** Preselects the method that the user chose last, and the default card. */
export function usePaymentSelection<Method extends PaymentMethod>(
  allowedMethods: readonly Method[],
  { amount = 0, outstandingBalance = 0, attemptError, preferredCard, avoidsShortfall }: PaymentSelectionOptions = {},
): PaymentSelection<Method | 'card'> {
  const translate = usePaymentTexts();
  const describeError = useDescribeError();
  const cardsQuery = useCards();
  const walletQuery = useWallet();
  const hasCardPayments = useHasCardPayments();
  const [lastMethod, setLastMethod] = useDraft<PaymentMethod | null>('lastPaymentMethod', null);
  const missingAmount = walletQuery.data ? Math.max(0, amount - walletQuery.data.balance) : 0;
  // Decided once: a payment lowers the balance, and the retry of a lost response must keep its method.
  const [choice, setChoice] = useState<{ method: PaymentMethod | null; cardId?: string }>({
    method: avoidsShortfall && missingAmount > 0 ? 'card' : lastMethod,
  });

  const cards = cardsQuery.data?.items ?? [];
  const availableMethods = allowedMethods.filter((method) => method !== 'card' || hasCardPayments);
  const paymentMethod =
    [choice.method, cards.length > 0 && 'card', 'cash', 'wallet']
      .map((preferredMethod) => availableMethods.find((method) => method === preferredMethod))
      .find(Boolean) ?? 'card';
  const preselectedCard =
    cards.find((savedCard) => preferredCard && formatCard(savedCard) === formatCard(preferredCard)) ?? cards[0];
  const card = paymentMethod === 'card' ? (cards.find(({ id }) => id === choice.cardId) ?? preselectedCard) : undefined;
  const checksBalance = paymentMethod === 'wallet' && !hasErrorCode(attemptError, 'network_error');
  const walletShortfall = checksBalance ? missingAmount : 0;

  function findBlockedReason(): string | undefined {
    if (availableMethods.length === 0) return translate('cardsUnavailable');
    if (cardsQuery.isLoading) return translate('methodsLoading');
    if (paymentMethod === 'card' && !card)
      return cardsQuery.error ? describeError(cardsQuery.error) : translate('cardRequired');
    if (outstandingBalance > 0 && paymentMethod !== 'cash') return translate('outstandingBlocked');
    if (walletShortfall > 0) return translate(hasCardPayments ? 'walletBlocked' : 'walletBlockedWithoutTopUp');
    return undefined;
  }

  return {
    payment: { paymentMethod, cardId: card?.id },
    blockedReason: findBlockedReason(),
    availableMethods,
    card,
    walletShortfall,
    outstandingBalance,
    selectMethod: (method, cardId) => {
      setChoice({ method, cardId });
      if (availableMethods.length > 1) setLastMethod(method);
    },
  };
}
