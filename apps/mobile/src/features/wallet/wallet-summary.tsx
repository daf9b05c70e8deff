import type { Wallet } from '@superapp/domain/contract/payments.ts';
import { formatMoney } from '@superapp/domain/money.ts';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Globe from 'lucide-react-native/icons/globe';
import Plus from 'lucide-react-native/icons/plus';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/routes.ts';
import { GridRow } from '../../ui/card-layout.tsx';
import { Icon, type IconComponent } from '../../ui/icon.tsx';
import { Illustration } from '../../ui/images.tsx';
import { Row, Stack, Touchable } from '../../ui/layout.tsx';
import { ListRow, ValueRow } from '../../ui/list-row.tsx';
import type { Action } from '../../ui/notice.tsx';
import { Skeleton, SkeletonGroup } from '../../ui/states.tsx';
import { Text } from '../../ui/text.tsx';
import { OutstandingBalanceNotice } from '../payments/outstanding-balance-notice.tsx';
import { useHasCardPayments } from '../payments/payment-queries.ts';
import { PendingTopUps } from './pending-top-ups.tsx';
import { useWalletTexts } from './texts.ts';

function ActionTile({ icon, label, onPress }: Action & { icon: IconComponent }): ReactNode {
  return (
    <Touchable
      onPress={() => onPress()}
      flex={1}
      align="center"
      gap={6}
      paddingX={4}
      paddingY={14}
      background="surface"
      radius="card"
    >
      <Icon icon={icon} color="primary" size={22} />
      <Text variant="captionStrong" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

function BalanceCard({ wallet }: { wallet: Wallet }): ReactNode {
  const translate = useWalletTexts();
  const balance = formatMoney(wallet.balance, wallet.currency);
  return (
    <Stack background="primary" radius="sheet" padding={20} gap={16}>
      <Stack role="group" accessible aria-label={`${translate('balance')}: ${balance}`}>
        <Text color="onPrimary">{translate('balance')}</Text>
        <Text variant="display" color="onPrimary" isNumeric>
          {balance}
        </Text>
      </Stack>
      {wallet.held > 0 && (
        <Text variant="caption" color="onPrimary">
          {translate('held', { amount: formatMoney(wallet.held, wallet.currency) })}
        </Text>
      )}
      <Row background="background" radius="control" paddingX={12} paddingY={10} gap={8}>
        <Illustration name="coin" size={24} />
        <Stack flex={1}>
          <ValueRow
            label={translate('cashbackEarned')}
            value={formatMoney(wallet.cashbackEarned, wallet.currency)}
            color="text"
          />
        </Stack>
      </Row>
    </Stack>
  );
}

export function WalletSummarySkeleton(): ReactNode {
  return (
    <SkeletonGroup gap={12}>
      <Skeleton height={154} />
      <GridRow columnCount={3} gap={8}>
        {[0, 1, 2].map((index) => (
          <Skeleton key={index} height={74} />
        ))}
      </GridRow>
      <Skeleton height={48} />
    </SkeletonGroup>
  );
}

interface WalletSummaryProps {
  wallet: Wallet;
  onTopUp: () => void;
  onPayOutstanding: (amount: number) => void;
}

export function WalletSummary({ wallet, onTopUp, onPayOutstanding }: WalletSummaryProps): ReactNode {
  const translate = useWalletTexts();
  const navigation = useAppNavigation();
  const hasCardPayments = useHasCardPayments();
  return (
    <Stack gap={12}>
      <BalanceCard wallet={wallet} />
      {wallet.outstandingBalance > 0 && (
        <OutstandingBalanceNotice amount={wallet.outstandingBalance} isPaymentOptional onPay={onPayOutstanding} />
      )}
      <Row gap={8} align="stretch">
        {hasCardPayments && <ActionTile icon={Plus} label={translate('topUp')} onPress={onTopUp} />}
        <ActionTile icon={ScanLine} label={translate('payAtShop')} onPress={() => navigation.navigate('PayAtShop')} />
        {hasCardPayments && (
          <ActionTile
            icon={CreditCard}
            label={translate('cards')}
            onPress={() => navigation.navigate('PaymentMethods')}
          />
        )}
      </Row>
      <PendingTopUps />
      <ListRow icon={ReceiptText} title={translate('receipts')} onPress={() => navigation.navigate('Receipts')} />
      {wallet.otherWallets.map(({ currency, balance, outstandingBalance }) => (
        <ListRow
          key={currency}
          icon={Globe}
          title={translate('otherWallet', { currency })}
          subtitle={
            outstandingBalance > 0
              ? translate('otherWalletOutstanding', { amount: formatMoney(outstandingBalance, currency) })
              : translate('otherWalletHint')
          }
          trailing={
            <Text variant="label" isNumeric>
              {formatMoney(balance, currency)}
            </Text>
          }
          onPress={() => navigation.navigate('OtherWallet', { currency })}
        />
      ))}
    </Stack>
  );
}
