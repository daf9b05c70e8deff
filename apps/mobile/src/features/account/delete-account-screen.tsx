import type { DeletionPreview } from '@superapp/domain/contract/accounts.ts';
import { formatMoney } from '@superapp/domain/money.ts';
import { useSetAtom } from 'jotai';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleX from 'lucide-react-native/icons/circle-x';
import Eraser from 'lucide-react-native/icons/eraser';
import type { ReactNode } from 'react';
import { useConnection } from '../../api/connection.ts';
import { useApiMutation } from '../../api/mutations.ts';
import { useApiQuery } from '../../api/queries.ts';
import { useErrorTexts } from '../../i18n/error-texts.ts';
import { sessionAtom } from '../../state/session.ts';
import { Button } from '../../ui/button.tsx';
import { useRequestConfirmation } from '../../ui/dialog.tsx';
import { Card, Stack } from '../../ui/layout.tsx';
import { ListRow, ValueRow } from '../../ui/list-row.tsx';
import { ErrorNotice, Notice } from '../../ui/notice.tsx';
import { Screen } from '../../ui/screen.tsx';
import { QueryContent } from '../../ui/states.tsx';
import { Heading } from '../../ui/text.tsx';
import { useAccountTexts } from './texts.ts';

function WalletOutcome({ wallet }: { wallet: DeletionPreview['wallets'][number] }): ReactNode {
  const translate = useAccountTexts();
  const rows = [
    { label: translate('deletionOutstanding'), amount: wallet.outstandingDeducted },
    { label: translate('deletionRefunded'), amount: wallet.refundedToCards },
    { label: translate('deletionForfeited'), amount: wallet.forfeited },
  ].filter(({ amount }) => amount > 0);
  if (rows.length === 0) return null;
  return (
    <Card>
      <Heading variant="label">{translate('deletionWallet', { currency: wallet.currency })}</Heading>
      {rows.map(({ label, amount }) => (
        <ValueRow key={label} label={label} value={formatMoney(amount, wallet.currency)} />
      ))}
    </Card>
  );
}

function DeletionEffects({ preview }: { preview: DeletionPreview }): ReactNode {
  const translate = useAccountTexts();
  return (
    <>
      <Stack gap={4}>
        <ListRow icon={Eraser} title={translate('deletionErased')} subtitle={translate('deletionErasedDetail')} />
        <ListRow icon={CalendarClock} title={translate('deletionBlock')} subtitle={translate('deletionBlockDetail')} />
        {preview.cancelledOrderCount > 0 && (
          <ListRow
            icon={CircleX}
            title={translate('deletionOrders', { count: preview.cancelledOrderCount })}
            subtitle={translate('deletionOrdersDetail')}
          />
        )}
      </Stack>
      {preview.wallets.map((wallet) => (
        <WalletOutcome key={wallet.currency} wallet={wallet} />
      ))}
    </>
  );
}

export function DeleteAccountScreen(): ReactNode {
  const translate = useAccountTexts();
  const translateError = useErrorTexts();
  const requestConfirmation = useRequestConfirmation();
  const setSession = useSetAtom(sessionAtom);
  const previewQuery = useApiQuery('GET /me/deletion-preview', {}, { staleTime: 0 });
  const { writeQueue } = useConnection();
  const deleteAccount = useApiMutation('DELETE /me', {
    onSuccess: () => void writeQueue.eraseWrites().finally(() => setSession(null)),
  });
  const blockedBy = previewQuery.data?.blockedBy;

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: translate('deleteTitle'),
      message: translate('deleteMessage'),
      confirmLabel: translate('deleteConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) deleteAccount.mutate({});
  }

  const footer = previewQuery.data && (
    <>
      {blockedBy ? (
        <Notice tone="highlight" message={translateError(blockedBy)} />
      ) : (
        <ErrorNotice error={deleteAccount.error} />
      )}
      <Button
        variant="danger"
        label={translate('deleteMyAccount')}
        isDisabled={Boolean(blockedBy)}
        isLoading={deleteAccount.isPending}
        onPress={() => void confirmDeletion()}
      />
    </>
  );
  return (
    <Screen title={translate('deleteAccount')} footer={footer}>
      <QueryContent query={previewQuery}>{(preview) => <DeletionEffects preview={preview} />}</QueryContent>
    </Screen>
  );
}
