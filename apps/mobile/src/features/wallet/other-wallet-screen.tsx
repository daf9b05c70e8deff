import { CURRENCIES } from '@superapp/domain/countries.ts';
import type { ReactNode } from 'react';
import type { ScreenProps } from '../../navigation/routes.ts';
import { useCountry } from '../../state/session.ts';
import { Screen } from '../../ui/screen.tsx';
import { useWalletTexts } from './texts.ts';
import { TransactionList } from './transaction-list.tsx';

export function OtherWalletScreen({ route }: ScreenProps<'OtherWallet'>): ReactNode {
  const translate = useWalletTexts();
  const country = useCountry();
  const currency = CURRENCIES.find((value) => value === route.params.currency) ?? country.currency;
  return (
    <Screen title={translate('otherWallet', { currency })} isScrollable={false}>
      <TransactionList currency={currency} />
    </Screen>
  );
}
