import { getMerchantPaymentRange } from '@superapp/domain/amount-rules.ts';
import type { PayCodeDetails } from '@superapp/domain/contract/payments.ts';
import { createMoneyRule } from '@superapp/domain/field-rules.ts';
import {
  applyRate,
  convertBpsToPercent,
  formatDecimalAmount,
  formatMoney,
  parseMoney,
} from '@superapp/domain/money.ts';
import { useQueryClient } from '@tanstack/react-query';
import Joi from 'joi';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useIdempotentMutation } from '../../api/mutations.ts';
import { createQueryKey, useApiQuery } from '../../api/queries.ts';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes.ts';
import { Badge } from '../../ui/badge.tsx';
import { FormMoneyField } from '../../ui/form-fields.tsx';
import { CatalogueImage } from '../../ui/images.tsx';
import { Card, Stack } from '../../ui/layout.tsx';
import { Screen } from '../../ui/screen.tsx';
import { QueryPlaceholder } from '../../ui/states.tsx';
import { Heading, Text } from '../../ui/text.tsx';
import { useAppForm } from '../../ui/use-app-form.ts';
import { CashbackNotice } from '../payments/cashback-notice.tsx';
import { PayButton } from '../payments/pay-button.tsx';
import { PaymentMethodField } from '../payments/payment-method-field.tsx';
import { ELECTRONIC_PAYMENT_METHODS, usePaymentSelection } from '../payments/use-payment-selection.ts';
import { PaymentSkeleton } from './payment-skeleton.tsx';
import { usePayAtShopTexts } from './texts.ts';

function PaymentForm({ payCode, details }: { payCode: string; details: PayCodeDetails }): ReactNode {
  const translate = usePayAtShopTexts();
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  const { currency, cashbackRateBps } = details;
  const payMerchant = useIdempotentMutation('POST /merchant-payments', {
    onSuccess: (payment) => {
      const params = { paymentId: payment.id };
      queryClient.setQueryData(createQueryKey('GET /payments/{paymentId}', { params }), (cached) => cached ?? payment);
      navigation.popToTop();
      navigation.navigate('PaymentReceipt', params);
    },
  });
  const form = useAppForm({
    schema: Joi.object<{ amount: number }>({ amount: createMoneyRule(currency, getMerchantPaymentRange(currency)) }),
    defaultValues: { amount: details.amount === null ? '' : formatDecimalAmount(details.amount) },
    draftKey: `merchantPayment.${payCode}`,
    onSubmit: (values): Promise<unknown> =>
      payMerchant.mutateAsync({ body: { payCode, amount: values.amount, ...selection.payment } }),
  });
  const { amount } = parseMoney(useWatch({ control: form.control, name: 'amount' }), currency);
  const selection = usePaymentSelection(ELECTRONIC_PAYMENT_METHODS, { amount, attemptError: payMerchant.error });

  return (
    <Screen
      title={translate('confirmTitle')}
      footer={
        <PayButton
          blockedReason={selection.blockedReason}
          payment={payMerchant.data}
          submitError={form.submitError}
          label={translate('pay')}
          detail={amount ? formatMoney(amount, currency) : undefined}
          isLoading={form.isSubmitting}
          onPress={form.submit}
        />
      }
    >
      <Stack align="center" gap={8} paddingY={12}>
        <CatalogueImage imageUrl={details.imageUrl} fallback="store" style={{ width: 88, height: 88 }} />
        <Heading variant="title" align="center">
          {details.merchantName}
        </Heading>
        {cashbackRateBps > 0 && (
          <Badge tone="highlight" label={translate('cashbackRate', { rate: convertBpsToPercent(cashbackRateBps) })} />
        )}
      </Stack>
      {details.amount === null ? (
        <FormMoneyField
          control={form.control}
          name="amount"
          currency={currency}
          label={translate('amount')}
          autoFocus
        />
      ) : (
        <Text variant="display" align="center" isNumeric>
          {formatMoney(details.amount, currency)}
        </Text>
      )}
      <Card paddingY={8}>
        <PaymentMethodField selection={selection} />
      </Card>
      <CashbackNotice status="expected" amount={applyRate(amount ?? 0, cashbackRateBps)} currency={currency} />
    </Screen>
  );
}

export function ConfirmPaymentScreen({ route }: ScreenProps<'ConfirmPayment'>): ReactNode {
  const translate = usePayAtShopTexts();
  const { payCode } = route.params;
  const query = useApiQuery('POST /pay-codes/resolve', { body: { payCode } }, { staleTime: Infinity });
  if (query.data) return <PaymentForm key={payCode} payCode={payCode} details={query.data} />;
  return (
    <Screen title={translate('confirmTitle')}>
      <QueryPlaceholder query={query} skeleton={<PaymentSkeleton />} />
    </Screen>
  );
}
