import type { PaymentMethod } from '@superapp/domain/enums.ts';
import { formatMoney } from '@superapp/domain/money.ts';
import Banknote from 'lucide-react-native/icons/banknote';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Plus from 'lucide-react-native/icons/plus';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState, type ReactNode } from 'react';
import { useCommonTexts } from '../../i18n/common-texts.ts';
import { Button } from '../../ui/button.tsx';
import type { IconComponent } from '../../ui/icon.tsx';
import { Stack } from '../../ui/layout.tsx';
import { ChoiceRow, ListRow } from '../../ui/list-row.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { SkeletonRows } from '../../ui/states.tsx';
import { AddCardSheet } from './add-card-sheet.tsx';
import { formatCard } from './card-format.ts';
import { useCards, useWallet } from './payment-queries.ts';
import { usePaymentTexts } from './texts.ts';
import type { PaymentSelection } from './use-payment-selection.ts';

const METHOD_ICONS: Record<PaymentMethod, IconComponent> = { cash: Banknote, card: CreditCard, wallet: Wallet };

function MethodListSheet({ selection, onClose }: { selection: PaymentSelection; onClose: () => void }): ReactNode {
  const translate = usePaymentTexts();
  const translateCommon = useCommonTexts();
  const cardsQuery = useCards();
  const cards = cardsQuery.data?.items;
  const wallet = useWallet().data;
  const isCardAvailable = selection.availableMethods.includes('card');
  const isListEmpty = isCardAvailable && selection.availableMethods.length === 1 && cards?.length === 0;
  const [isAddingCard, setIsAddingCard] = useState(false);
  if (isListEmpty && !isAddingCard) setIsAddingCard(true);
  const subtitles = {
    wallet: wallet && translate('walletBalance', { amount: formatMoney(wallet.balance, wallet.currency) }),
    cash: translate('cashHint'),
  };

  function selectMethod(paymentMethod: PaymentMethod, cardId?: string): void {
    selection.selectMethod(paymentMethod, cardId);
    onClose();
  }

  if (isAddingCard) return <AddCardSheet onAdded={(card) => selectMethod('card', card.id)} onClose={onClose} />;
  return (
    <Sheet title={translate('paymentMethods')} onClose={onClose}>
      {isCardAvailable && cardsQuery.isLoading && <SkeletonRows rowCount={1} />}
      <Stack role="radiogroup" aria-label={translate('paymentMethods')}>
        {isCardAvailable &&
          cards?.map((card) => (
            <ChoiceRow
              key={card.id}
              role="radio"
              icon={CreditCard}
              title={formatCard(card)}
              subtitle={translate('cardExpires', { expiry: card.expiry })}
              isSelected={card.id === selection.card?.id}
              onPress={() => selectMethod('card', card.id)}
            />
          ))}
        {(['wallet', 'cash'] as const)
          .filter((method) => selection.availableMethods.includes(method))
          .map((method) => (
            <ChoiceRow
              key={method}
              role="radio"
              icon={METHOD_ICONS[method]}
              title={translateCommon(`paymentMethod.${method}`)}
              subtitle={subtitles[method]}
              isSelected={method === selection.payment.paymentMethod}
              onPress={() => selectMethod(method)}
            />
          ))}
      </Stack>
      {isCardAvailable && (
        <Button variant="tinted" icon={Plus} label={translate('addCard')} onPress={() => setIsAddingCard(true)} />
      )}
    </Sheet>
  );
}

/** A row that shows the selected method and opens the list of available ones. */
export function PaymentMethodPicker({ selection }: { selection: PaymentSelection }): ReactNode {
  const translate = usePaymentTexts();
  const translateCommon = useCommonTexts();
  const wallet = useWallet().data;
  const { data: cards, isLoading, isFetched } = useCards();
  const [isOpen, setIsOpen] = useState(false);
  const { card, payment, availableMethods } = selection;
  if (availableMethods.length === 0) return null;
  // The preselected method depends on the cards.
  if (isLoading && !isFetched) return <SkeletonRows rowCount={1} />;

  const missingCardTitle = cards ? translate('chooseCard') : translateCommon('paymentMethod.card');
  const titles: Record<PaymentMethod, string> = {
    card: card ? formatCard(card) : missingCardTitle,
    wallet: wallet
      ? translate('walletWithBalance', { amount: formatMoney(wallet.balance, wallet.currency) })
      : translateCommon('paymentMethod.wallet'),
    cash: translateCommon('paymentMethod.cash'),
  };
  return (
    <>
      <ListRow
        icon={METHOD_ICONS[payment.paymentMethod]}
        title={titles[payment.paymentMethod]}
        subtitle={translate('paymentMethod')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <MethodListSheet selection={selection} onClose={() => setIsOpen(false)} />}
    </>
  );
}
