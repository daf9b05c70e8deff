import { formatMoney } from '@superapp/domain/money.ts';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { ApiError } from '../../api/api-error.ts';
import { useIsOnline } from '../../api/connection.ts';
import { useCommonTexts } from '../../i18n/common-texts.ts';
import { useDescribeError } from '../../i18n/describe-error.ts';
import { useErrorTexts } from '../../i18n/error-texts.ts';
import { useTimeFormatters } from '../../i18n/formatters.ts';
import { useCountry } from '../../state/session.ts';
import { IrreversibleButton } from '../../ui/button.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Text } from '../../ui/text.tsx';
import { useCheckoutTexts } from './texts.ts';
import type { OrderPlacement } from './use-order-placement.ts';

function RefusalNotice({ error, onRetry }: { error: Error; onRetry: () => void }): ReactNode {
  const translate = useCheckoutTexts();
  const translateCommon = useCommonTexts();
  const describeError = useDescribeError();
  const { formatUpcomingTime } = useTimeFormatters(useCountry().code);
  const apiError = error instanceof ApiError ? error : undefined;
  const opensAt = apiError?.details.opensAt;
  return (
    <Notice
      tone="danger"
      message={opensAt ? translate('opensAt', { time: formatUpcomingTime(opensAt) }) : describeError(error)}
      action={apiError?.isTransient ? { label: translateCommon('retry'), onPress: onRetry } : undefined}
    />
  );
}

interface PlaceOrderButtonProps {
  placement: OrderPlacement;
  label: string;
  /** What the user must still provide or correct. */
  incompleteReason?: string;
}

/** The primary action of an order form, below the reason why it failed or is disabled. */
export function PlaceOrderButton({ placement, label, incompleteReason }: PlaceOrderButtonProps): ReactNode {
  const translate = useCheckoutTexts();
  const translateError = useErrorTexts();
  const isOnline = useIsOnline();
  const { currency } = useCountry();
  const { quote, total, isUpdating, isUnconfirmed, isPlacing, selection } = placement;
  const error = incompleteReason ? null : (placement.error ?? placement.placementError);
  const hint = incompleteReason ?? (quote && selection.blockedReason);
  const isReady = isUnconfirmed || (quote !== undefined && !isUpdating && !hint);

  function describeCashDue(): string | undefined {
    if (!quote || selection.outstandingBalance === 0) return undefined;
    return translate('cashDue', { amount: formatMoney(quote.total + selection.outstandingBalance, currency) });
  }

  function renderStatus(): ReactNode {
    if (!isOnline) return <Notice tone="danger" icon={WifiOff} message={translateError('offline')} />;
    if (isUnconfirmed) return <Notice tone="highlight" message={translate('unconfirmed')} />;
    if (error) return <RefusalNotice error={error} onRetry={placement.refetch} />;
    const caption = hint ?? describeCashDue();
    return caption ? (
      <Text variant="caption" align="center">
        {caption}
      </Text>
    ) : null;
  }

  return (
    <>
      {!isPlacing && renderStatus()}
      <IrreversibleButton
        label={label}
        detail={total === undefined ? undefined : formatMoney(total, currency)}
        isDisabled={!isPlacing && !(isOnline && isReady)}
        isLoading={isPlacing}
        onPress={placement.placeOrder}
      />
    </>
  );
}
