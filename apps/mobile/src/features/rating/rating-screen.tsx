import type { Order } from '@superapp/domain/contract/order-schemas.ts';
import { formatMoney } from '@superapp/domain/money.ts';
import { useEffect, type ReactNode } from 'react';
import { useCommonTexts } from '../../i18n/common-texts.ts';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes.ts';
import { Button } from '../../ui/button.tsx';
import { FormTextField } from '../../ui/form-fields.tsx';
import { Illustration } from '../../ui/images.tsx';
import { Stack } from '../../ui/layout.tsx';
import { Screen } from '../../ui/screen.tsx';
import { QueryPlaceholder, Skeleton, SkeletonGroup } from '../../ui/states.tsx';
import { Heading } from '../../ui/text.tsx';
import { isRatingAllowed, isTipAllowed } from '../orders/rating-rules.ts';
import { useCustomerOrder } from '../orders/use-customer-order.ts';
import { CashbackNotice } from '../payments/cashback-notice.tsx';
import { PayButton } from '../payments/pay-button.tsx';
import { PaymentPendingState } from '../payments/payment-pending-state.tsx';
import { isPaymentUnresolved } from '../payments/use-live-payment.ts';
import { useOrderTitle } from '../tracking/order-identity.ts';
import { useOrderProgress } from '../tracking/use-order-progress.ts';
import { StarPicker } from './star-picker.tsx';
import { useRatingTexts } from './texts.ts';
import { TipFields } from './tip-fields.tsx';
import { useRatingForm, type RatingForm } from './use-rating-form.ts';

function SendRatingButton({
  order,
  form,
  starCount,
  tipAmount,
  selection,
  tipPayment,
}: RatingForm & { order: Order }): ReactNode {
  const translate = useRatingTexts();
  const translateCommon = useCommonTexts();
  const isUnrated = isRatingAllowed(order);
  const hasTip = tipAmount > 0;
  const tipLabel = translate(isUnrated ? 'sendWithTip' : 'sendTip');
  const plainLabel = isUnrated ? translate('send') : translateCommon('done');
  const paymentReason = hasTip ? selection.blockedReason : undefined;
  return (
    <PayButton
      label={hasTip ? tipLabel : plainLabel}
      detail={hasTip ? formatMoney(tipAmount, order.currency) : undefined}
      blockedReason={isUnrated && starCount === 0 ? translate('starsRequired') : paymentReason}
      payment={tipPayment}
      submitError={form.submitError}
      isLoading={form.isSubmitting}
      onPress={form.submit}
    />
  );
}

function OrderRating({ order }: { order: Order }): ReactNode {
  const translate = useRatingTexts();
  const navigation = useAppNavigation();
  const ratingForm = useRatingForm(order);
  const { form, starCount, tipPayment } = ratingForm;
  const { courier, currency, cashback = 0 } = order;
  const headerProps = { title: useOrderProgress(order).phaseText, subtitle: useOrderTitle(order) };
  const isUnrated = isRatingAllowed(order);

  if (isPaymentUnresolved(tipPayment)) {
    return (
      <Screen {...headerProps}>
        <PaymentPendingState />
      </Screen>
    );
  }
  return (
    <Screen
      {...headerProps}
      headerActions={
        <Button variant="link" size="small" label={translate('skip')} onPress={() => navigation.goBack()} />
      }
      footer={<SendRatingButton order={order} {...ratingForm} />}
    >
      <Stack align="center" gap={8}>
        <Illustration name="celebration" size={64} />
        <Heading variant="title" align="center">
          {order.rating ? translate('thanks') : translate('question', { context: order.type })}
        </Heading>
        <StarPicker value={starCount} isDisabled={!isUnrated} onChange={(count) => form.setValue('stars', count)} />
      </Stack>
      <CashbackNotice status="earned" amount={cashback} currency={currency} />
      {courier && isTipAllowed(order) && <TipFields {...ratingForm} courierName={courier.name} currency={currency} />}
      {isUnrated && (
        <FormTextField
          control={form.control}
          name="comment"
          label={translate('comment')}
          placeholder={translate('commentPlaceholder')}
          multiline
        />
      )}
    </Screen>
  );
}

export function RatingScreen({ route, navigation }: ScreenProps<'Rating'>): ReactNode {
  const translate = useRatingTexts();
  const { orderId } = route.params;
  const { order, query } = useCustomerOrder(orderId);
  const isUndelivered = order !== undefined && order.status !== 'delivered';
  useEffect(() => {
    if (isUndelivered) navigation.replace('Tracking', { orderId });
  }, [isUndelivered, navigation, orderId]);

  if (order && !isUndelivered) return <OrderRating key={orderId} order={order} />;
  const skeleton = (
    <SkeletonGroup align="center" gap={18}>
      <Skeleton width={64} height={64} />
      <Skeleton width={240} height={26} />
      <Skeleton width={260} height={40} />
      <Skeleton width="100%" height={96} />
      <Skeleton width="100%" height={140} />
    </SkeletonGroup>
  );
  return (
    <Screen title={translate('title')}>
      <QueryPlaceholder query={query} skeleton={skeleton} />
    </Screen>
  );
}
