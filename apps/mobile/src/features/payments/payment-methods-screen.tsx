import type { Card as SavedCard } from '@superapp/domain/contract/payments.ts';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useApiMutation } from '../../api/mutations.ts';
import { useCommonTexts } from '../../i18n/common-texts.ts';
import { Badge } from '../../ui/badge.tsx';
import { Button, IconButton } from '../../ui/button.tsx';
import { useRequestConfirmation } from '../../ui/dialog.tsx';
import { Illustration } from '../../ui/images.tsx';
import { Card } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Screen } from '../../ui/screen.tsx';
import { EmptyState, QueryContent } from '../../ui/states.tsx';
import { useShowErrorToast } from '../../ui/toast.tsx';
import { AddCardSheet } from './add-card-sheet.tsx';
import { formatCard } from './card-format.ts';
import { useCards, useHasCardPayments } from './payment-queries.ts';
import { usePaymentTexts } from './texts.ts';

function SavedCardItem({ card }: { card: SavedCard }): ReactNode {
  const translate = usePaymentTexts();
  const translateCommon = useCommonTexts();
  const requestConfirmation = useRequestConfirmation();
  const onError = useShowErrorToast();
  const makeDefault = useApiMutation('POST /cards/{cardId}/make-default', { invalidates: ['GET /cards'], onError });
  const removeCard = useApiMutation('DELETE /cards/{cardId}', { invalidates: ['GET /cards'], onError });
  const params = { cardId: card.id };
  const cardName = formatCard(card);

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: translate('removeCardTitle', { card: cardName }),
      message: translate('removeCardMessage'),
      confirmLabel: translateCommon('remove'),
      isDestructive: true,
    });
    if (isConfirmed) removeCard.mutate({ params });
  }

  return (
    <Card gap={4} paddingY={8}>
      <ListRow
        leading={<Illustration name="card" size={36} />}
        title={cardName}
        subtitle={translate('cardExpires', { expiry: card.expiry })}
        trailing={
          <>
            {card.isDefault && <Badge tone="primary" label={translate('defaultCard')} />}
            <IconButton
              icon={Trash}
              variant="plain"
              label={translate('removeCard', { card: cardName })}
              isDisabled={removeCard.isPending}
              onPress={() => void confirmRemoval()}
            />
          </>
        }
      />
      {!card.isDefault && (
        <Button
          variant="link"
          size="small"
          label={translate('makeDefault')}
          isLoading={makeDefault.isPending}
          onPress={() => makeDefault.mutate({ params })}
        />
      )}
    </Card>
  );
}

export function PaymentMethodsScreen(): ReactNode {
  const translate = usePaymentTexts();
  const cardsQuery = useCards();
  const [isAddingCard, setIsAddingCard] = useState(false);
  const closeSheet = (): void => setIsAddingCard(false);
  const footer = useHasCardPayments() ? (
    <Button icon={Plus} label={translate('addCard')} onPress={() => setIsAddingCard(true)} />
  ) : (
    <Notice message={translate('cardsUnavailable')} />
  );
  return (
    <Screen title={translate('paymentMethods')} footer={footer}>
      <QueryContent query={cardsQuery}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState illustration="card" title={translate('noCards')} message={translate('noCardsMessage')} />
          ) : (
            items.map((card) => <SavedCardItem key={card.id} card={card} />)
          )
        }
      </QueryContent>
      {isAddingCard && <AddCardSheet onAdded={closeSheet} onClose={closeSheet} />}
    </Screen>
  );
}
