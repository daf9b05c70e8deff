import type { OrderDetail } from '@superapp/domain/contract/admin-orders.ts';
import type { AttentionReason } from '@superapp/domain/enums.ts';
import { formatMoney } from '@superapp/domain/money.ts';
import { isOrderActionAllowed, isOrderActive, type OrderAction } from '@superapp/domain/order-transitions.ts';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Check from 'lucide-react-native/icons/check';
import KeyRound from 'lucide-react-native/icons/key-round';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { joinDetails } from '../../i18n/formatters.ts';
import { Button, type ButtonProps } from '../../ui/button.tsx';
import { useRequestConfirmation } from '../../ui/dialog.tsx';
import { Icon } from '../../ui/icon.tsx';
import { Row, Stack } from '../../ui/layout.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Text } from '../../ui/text.tsx';
import { useIsWideLayout } from '../../ui/theme.ts';
import { useShowErrorToast } from '../../ui/toast.tsx';
import { useAdminAction } from '../admin/admin-queries.ts';
import { ReasonSheet } from '../back-office/reason-sheet.tsx';
import { useAdminOrderTexts } from './order-texts.ts';
import { ReassignSheet } from './reassign-sheet.tsx';
import { useLiveTexts } from './texts.ts';

function FlagBanner({ reason }: { reason: AttentionReason }): ReactNode {
  const translate = useLiveTexts();
  return (
    <Row background="dangerTint" radius="card" padding={16} gap={12} align="flex-start">
      <Icon icon={TriangleAlert} color="danger" />
      <Stack flex={1} gap={2}>
        <Text variant="label" color="danger">
          {translate(`flag.${reason}`)}
        </Text>
        <Text>{translate(`advice.${reason}`)}</Text>
      </Stack>
    </Row>
  );
}

/** What is wrong with an order, above every action that its state allows. */
export function OrderActions({ detail: { order, failedDeliveryCharge } }: { detail: OrderDetail }): ReactNode {
  const translate = useAdminOrderTexts();
  const requestConfirmation = useRequestConfirmation();
  const isWideLayout = useIsWideLayout();
  const onError = useShowErrorToast();
  const cancelOrder = useAdminAction('POST /admin/orders/{orderId}/cancel');
  const reissueCode = useAdminAction('POST /admin/orders/{orderId}/reissue-code', { onError });
  const chargeCustomer = useAdminAction('POST /admin/orders/{orderId}/charge', { onError });
  const resolveFlag = useAdminAction('POST /admin/orders/{orderId}/resolve', { onError });
  const [openSheet, setOpenSheet] = useState<'reassign' | 'cancel'>();

  const { attentionReason, cancelReason } = order;
  const params = { orderId: order.id };
  const amount = formatMoney(failedDeliveryCharge?.amount ?? 0, order.currency);
  const isAllowed = (action: OrderAction): boolean => isOrderActionAllowed(order, action, 'admin');
  const closeSheet = (): void => setOpenSheet(undefined);

  function createConfirmedAction(name: 'reissue' | 'charge'): ButtonProps {
    const mutation = name === 'reissue' ? reissueCode : chargeCustomer;
    const label = translate(name, { amount });
    async function confirmAction(): Promise<void> {
      const confirmation = {
        title: translate(`${name}Title`, { amount }),
        message: translate(`${name}Message`),
        confirmLabel: label,
      };
      if (await requestConfirmation(confirmation)) mutation.mutate({ params });
    }
    return { label, isLoading: mutation.isPending, onPress: () => void confirmAction() };
  }

  const buttons: ButtonProps[] = [];
  if (isAllowed('assign_courier') || isAllowed('release_courier')) {
    buttons.push({
      label: translate(order.courierId ? 'reassign' : 'assign'),
      icon: ArrowLeftRight,
      variant: attentionReason === 'no_eligible_courier' ? 'primary' : 'secondary',
      onPress: () => setOpenSheet('reassign'),
    });
  }
  if (isAllowed('reissue_code'))
    buttons.push({
      ...createConfirmedAction('reissue'),
      icon: KeyRound,
      variant: order.isCodeLocked ? 'primary' : 'secondary',
    });
  if (failedDeliveryCharge?.isCharged === false) buttons.push(createConfirmedAction('charge'));
  if (attentionReason && !isOrderActive(order))
    buttons.push({
      label: translate('resolve'),
      icon: Check,
      isLoading: resolveFlag.isPending,
      onPress: () => resolveFlag.mutate({ params }),
    });
  if (isAllowed('cancel'))
    buttons.push({ label: translate('cancel'), variant: 'danger', onPress: () => setOpenSheet('cancel') });

  return (
    <>
      {attentionReason && <FlagBanner reason={attentionReason} />}
      {cancelReason && (
        <Notice
          message={joinDetails(
            translate(`cancelReason.${cancelReason}`),
            order.cancelNote,
            failedDeliveryCharge?.isCharged && translate('charged', { amount }),
          )}
        />
      )}
      {buttons.length > 0 && (
        <Stack direction={isWideLayout ? 'row' : 'column'} gap={8}>
          {buttons.map((button) => (
            <Button key={button.label} variant="secondary" size="small" {...button} />
          ))}
        </Stack>
      )}
      {openSheet === 'reassign' && <ReassignSheet order={order} onClose={closeSheet} />}
      {openSheet === 'cancel' && (
        <ReasonSheet
          title={translate('cancelTitle', { number: order.number })}
          message={translate('cancelMessage')}
          confirmLabel={translate('cancel')}
          draftKey={`cancelReason.${order.id}`}
          onSubmit={(body) => cancelOrder.mutateAsync({ params, body })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
