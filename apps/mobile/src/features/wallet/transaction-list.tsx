import type { WalletTransaction } from '@superapp/domain/contract/payments.ts';
import type { Currency } from '@superapp/domain/countries.ts';
import type { PaymentPurpose, WalletTransactionType } from '@superapp/domain/enums.ts';
import { formatMoney } from '@superapp/domain/money.ts';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Coins from 'lucide-react-native/icons/coins';
import Plus from 'lucide-react-native/icons/plus';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement, ReactNode } from 'react';
import { usePagedQuery } from '../../api/queries.ts';
import { useCommonTexts } from '../../i18n/common-texts.ts';
import { joinDetails, useTimeFormatters } from '../../i18n/formatters.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { useCountry } from '../../state/session.ts';
import { Icon, type IconComponent } from '../../ui/icon.tsx';
import { Stack } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { PagedList } from '../../ui/paged-list.tsx';
import { EmptyState } from '../../ui/states.tsx';
import { Heading, Text } from '../../ui/text.tsx';
import { TONES, type Tone } from '../../ui/theme.ts';
import { useWalletTexts } from './texts.ts';

const TYPE_STYLES: Record<WalletTransactionType, { icon: IconComponent; tone: Tone }> = {
  topup: { icon: Plus, tone: 'primary' },
  payment: { icon: ArrowUpRight, tone: 'neutral' },
  cashback: { icon: Coins, tone: 'highlight' },
  refund: { icon: Undo2, tone: 'primary' },
};
/** The width of a `ListRow` chevron and its gap. It aligns the amounts of rows that have no chevron. */
const CHEVRON_WIDTH = 32;

function TransactionRow({ transaction }: { transaction: WalletTransaction }): ReactNode {
  const translate = useWalletTexts();
  const translateCommon = useCommonTexts();
  const navigation = useAppNavigation();
  const { formatTime } = useTimeFormatters(useCountry().code);
  const { type, amount, currency, purpose, paymentId, orderId, orderType, merchantName, createdAt } = transaction;
  const { icon, tone } = TYPE_STYLES[type];

  const purposeLabels: Partial<Record<PaymentPurpose, string>> = {
    tip: translate('tip'),
    outstanding_balance: translate('outstandingBalance'),
  };
  const subject =
    (purpose && purposeLabels[purpose]) ?? merchantName ?? (orderType && translateCommon(`orderType.${orderType}`));

  function getPressHandler(): (() => void) | undefined {
    if (orderId) return () => navigation.navigate('OrderReceipt', { orderId });
    if (paymentId && (purpose === 'merchant_payment' || purpose === 'outstanding_balance'))
      return () => navigation.navigate('PaymentReceipt', { paymentId });
    return undefined;
  }
  const onPress = getPressHandler();

  return (
    <ListRow
      leading={
        <Stack background={TONES[tone].background} radius="pill" padding={10}>
          <Icon icon={icon} color={TONES[tone].color} />
        </Stack>
      }
      title={translate(type === 'cashback' && amount < 0 ? 'cashbackReversed' : `type.${type}`)}
      subtitle={joinDetails(subject, formatTime(createdAt))}
      trailing={
        <Text
          variant="label"
          color={amount > 0 ? 'primary' : 'text'}
          isNumeric
          style={!onPress && { paddingRight: CHEVRON_WIDTH }}
        >
          {`${amount > 0 ? '+' : ''}${formatMoney(amount, currency)}`}
        </Text>
      }
      onPress={onPress}
    />
  );
}

export function TransactionList({ currency, header }: { currency: Currency; header?: ReactNode }): ReactNode {
  const translate = useWalletTexts();
  const query = usePagedQuery('GET /wallet/transactions', { query: { currency } });
  const { formatDay } = useTimeFormatters(useCountry().code);

  function renderTransaction(transaction: WalletTransaction, index: number): ReactElement {
    const day = formatDay(transaction.createdAt);
    const previousTransaction = query.data?.[index - 1];
    return (
      <>
        {(!previousTransaction || formatDay(previousTransaction.createdAt) !== day) && (
          <Text variant="captionStrong" color="mutedText" style={{ paddingTop: 8 }}>
            {day}
          </Text>
        )}
        <TransactionRow transaction={transaction} />
      </>
    );
  }

  return (
    <PagedList
      query={query}
      data={query.data}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => renderTransaction(item, index)}
      ListHeaderComponent={
        <Stack gap={20} paddingY={4}>
          {header}
          <Heading>{translate('activity')}</Heading>
        </Stack>
      }
      emptyState={
        <EmptyState
          illustration="receipt"
          title={translate('noTransactions')}
          message={translate('noTransactionsMessage')}
        />
      }
    />
  );
}
