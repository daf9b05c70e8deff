import type { ReactNode } from 'react';
import { joinDetails } from '../../i18n/formatters.ts';
import { Card, Divider, Row, Stack } from '../../ui/layout.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Heading } from '../../ui/text.tsx';
import { useIsWideLayout } from '../../ui/theme.ts';
import { PaymentFields } from './payment-fields.tsx';
import { PlaceOrderButton } from './place-order-button.tsx';
import { useCheckoutTexts } from './texts.ts';
import type { OrderPlacement } from './use-order-placement.ts';

const PAYMENT_PANEL_WIDTH = 350;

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
      {isWideLayout ? (
        <Row gap={28} align="flex-start">
          <Stack flex={1} gap={16}>
            {children}
          </Stack>
          <Card radius="sheet" style={{ width: PAYMENT_PANEL_WIDTH }}>
            <Heading>{translate('payment')}</Heading>
            <PaymentFields placement={placement} />
            {button}
          </Card>
        </Row>
      ) : (
        <>
          {children}
          <Divider />
          <PaymentFields placement={placement} />
        </>
      )}
    </Screen>
  );
}
