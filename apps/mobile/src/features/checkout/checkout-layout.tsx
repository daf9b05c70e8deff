import type { ReactNode } from 'react';
import { joinDetails } from '../../i18n/formatters.ts';
import { Divider, Stack } from '../../ui/layout.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Heading } from '../../ui/text.tsx';
import { useIsWideLayout } from '../../ui/theme.ts';
import { PaymentFields } from './payment-fields.tsx';
import { PlaceOrderButton } from './place-order-button.tsx';
import { useCheckoutTexts } from './texts.ts';
import type { OrderPlacement } from './use-order-placement.ts';

const PAYMENT_PANEL_PROPS = {
  background: 'raised',
  border: 'border',
  radius: 'sheet',
  padding: 16,
  gap: 12,
  style: { width: 350 },
} as const;

interface CheckoutLayoutProps {
  title?: string;
  subtitle?: string;
  buttonLabel?: string;
  placement: OrderPlacement;
  incompleteReason?: string;
  /** What is being ordered, and where it goes. */
  children: ReactNode;
}

export function CheckoutLayout({
  title,
  subtitle,
  buttonLabel,
  placement,
  incompleteReason,
  children,
}: CheckoutLayoutProps): ReactNode {
  const translate = useCheckoutTexts();
  const isWideLayout = useIsWideLayout();
  const { quote } = placement;
  const button = (
    <PlaceOrderButton
      placement={placement}
      label={buttonLabel ?? translate('placeOrder')}
      incompleteReason={incompleteReason}
    />
  );
  return (
    <Screen
      title={title ?? translate('title')}
      subtitle={joinDetails(subtitle, quote && translate('eta', { minutes: quote.etaMinutes }))}
      width={isWideLayout ? 'medium' : 'narrow'}
      footer={!isWideLayout && button}
    >
      {/* Both layouts have the same elements, so that rotating a tablet keeps an open sheet. */}
      <Stack {...(isWideLayout ? ({ direction: 'row', align: 'flex-start', gap: 28 } as const) : { gap: 16 })}>
        <Stack flex={isWideLayout ? 1 : undefined} gap={16}>
          {children}
        </Stack>
        <Stack gap={16} {...(isWideLayout && PAYMENT_PANEL_PROPS)}>
          {isWideLayout ? <Heading>{translate('payment')}</Heading> : <Divider />}
          <PaymentFields placement={placement} />
          {isWideLayout && button}
        </Stack>
      </Stack>
    </Screen>
  );
}
