import { ORDER_TYPE_TRAITS } from '@superapp/domain/order-types.ts';
import type { ReactNode } from 'react';
import { Stack } from '../../ui/layout.tsx';
import { OrderAmounts, OrderAmountsSkeleton } from '../orders/order-amounts.tsx';
import { CashbackNotice } from '../payments/cashback-notice.tsx';
import { PaymentMethodField } from '../payments/payment-method-field.tsx';
import { PromoCodeField } from './promo-code-field.tsx';
import type { OrderPlacement } from './use-order-placement.ts';

function QuoteAmounts({ placement: { type, quote, isUpdating, selection } }: { placement: OrderPlacement }): ReactNode {
  if (!quote) return isUpdating && <OrderAmountsSkeleton />;
  const cashbackStatus = selection.payment.paymentMethod === 'cash' ? 'ineligible' : 'expected';
  return (
    <Stack aria-busy={isUpdating} gap={12} style={{ paddingTop: 4 }}>
      <OrderAmounts order={{ ...quote, type }} />
      <CashbackNotice status={cashbackStatus} amount={quote.cashback} currency={quote.currency} />
    </Stack>
  );
}

interface PaymentFieldsProps {
  placement: OrderPlacement;
  /** Omits the amounts and collapses the promo code field. */
  isCompact?: boolean;
}

/** Renders nothing while an attempt is unconfirmed, because repeating it must not change its terms. */
export function PaymentFields({ placement, isCompact }: PaymentFieldsProps): ReactNode {
  const { type, selection, quote, promoError, isUnconfirmed } = placement;
  if (isUnconfirmed) return null;
  return (
    <Stack gap={isCompact ? 0 : 12}>
      <PaymentMethodField selection={selection} />
      {ORDER_TYPE_TRAITS[type].discountScope !== 'none' && (
        <PromoCodeField quote={quote} promoError={promoError} isCollapsible={isCompact} />
      )}
      {!isCompact && <QuoteAmounts placement={placement} />}
    </Stack>
  );
}
