import { useState, type ReactNode } from 'react';
import { useCountry } from '../../state/session.ts';
import { Screen } from '../../ui/screen.tsx';
import { SplitView } from '../../ui/split-view.tsx';
import { QueryContent, Skeleton } from '../../ui/states.tsx';
import { useIsWideLayout } from '../../ui/theme.ts';
import { useWallet } from '../payments/payment-queries.ts';
import { TopUpSheet } from '../payments/top-up-sheet.tsx';
import { useWalletTexts } from './texts.ts';
import { TransactionList } from './transaction-list.tsx';
import { WalletSummary } from './wallet-summary.tsx';

export function WalletScreen(): ReactNode {
  const translate = useWalletTexts();
  const isWideLayout = useIsWideLayout();
  const { currency } = useCountry();
  const [isToppingUp, setIsToppingUp] = useState(false);
  const walletQuery = useWallet();
  const summary = (
    <QueryContent query={walletQuery} skeleton={<Skeleton height={240} />}>
      {(wallet) => <WalletSummary wallet={wallet} onTopUp={() => setIsToppingUp(true)} />}
    </QueryContent>
  );
  if (walletQuery.isLoadingError)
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
      {isToppingUp && <TopUpSheet onClose={() => setIsToppingUp(false)} />}
    </Screen>
  );
}

export { OtherWalletScreen } from './other-wallet-screen.tsx';
