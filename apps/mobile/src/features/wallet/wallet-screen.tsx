import { useState, type ReactNode } from 'react';
import { useCountry } from '../../state/session.ts';
import { Screen } from '../../ui/screen.tsx';
import { SplitView } from '../../ui/split-view.tsx';
import { QueryContent } from '../../ui/states.tsx';
import { useIsWideLayout } from '../../ui/theme.ts';
import { OutstandingBalanceSheet } from '../payments/outstanding-balance-sheet.tsx';
import { useWallet } from '../payments/payment-queries.ts';
import { TopUpSheet } from '../payments/top-up-sheet.tsx';
import { useWalletTexts } from './texts.ts';
import { TransactionList } from './transaction-list.tsx';
import { WalletSummary, WalletSummarySkeleton } from './wallet-summary.tsx';

export function WalletScreen(): ReactNode {
  const translate = useWalletTexts();
  const isWideLayout = useIsWideLayout();
  const { currency } = useCountry();
  const [isToppingUp, setIsToppingUp] = useState(false);
  const [payableAmount, setPayableAmount] = useState<number>();
  const walletQuery = useWallet();
  const summary = (
    <QueryContent query={walletQuery} skeleton={<WalletSummarySkeleton />}>
      {(wallet) => (
        <WalletSummary wallet={wallet} onTopUp={() => setIsToppingUp(true)} onPayOutstanding={setPayableAmount} />
      )}
    </QueryContent>
  );
  if (!walletQuery.data && (walletQuery.errorUpdateCount > 0 || walletQuery.isPaused))
    return (
      <Screen title={translate('wallet')} width="wide">
        {summary}
      </Screen>
    );
  return (
    <Screen title={translate('wallet')} width="wide" isScrollable={false}>
      <SplitView panel={isWideLayout && summary}>
        <TransactionList currency={currency} header={!isWideLayout && summary} />
      </SplitView>
      {payableAmount !== undefined && (
        <OutstandingBalanceSheet amount={payableAmount} onClose={() => setPayableAmount(undefined)} />
      )}
      {isToppingUp && <TopUpSheet onClose={() => setIsToppingUp(false)} />}
    </Screen>
  );
}
