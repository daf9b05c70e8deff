import type { Order } from '@superapp/domain/contract/order-schemas.ts';
import { formatMoney } from '@superapp/domain/money.ts';
import { isOrderActionAllowed } from '@superapp/domain/order-transitions.ts';
import { ORDER_TYPE_TRAITS } from '@superapp/domain/order-types.ts';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactNode } from 'react';
import { useIdempotentMutation } from '../../api/mutations.ts';
import { getRefusalError } from '../../api/queued-mutations.ts';
import { useDescribeError } from '../../i18n/describe-error.ts';
import { Button, IrreversibleButton } from '../../ui/button.tsx';
import { useRequestConfirmation } from '../../ui/dialog.tsx';
import { ErrorNotice, Notice } from '../../ui/notice.tsx';
import { useShowErrorToast } from '../../ui/toast.tsx';
import { UnsentChange } from '../../ui/unsent-changes.tsx';
import { FailureSheet } from './failure-sheet.tsx';
import { getJobKind, getNextJobStep } from './job-steps.ts';
import { useJobTexts } from './job-texts.ts';
import { ProofSheet } from './proof-sheet.tsx';
import { ReceiptSheet } from './receipt-sheet.tsx';
import { useJobStep, useJobWrites } from './use-job-step.ts';

interface StepButtonProps<Step> {
  order: Order;
  step: Step;
  label: string;
}

function DirectStepButton({ order, step, label }: StepButtonProps<'arrive' | 'pickup'>): ReactNode {
  const recordStep = useJobStep(order, step);
  return (
    <>
      <ErrorNotice error={recordStep.error} />
      <IrreversibleButton label={label} isLoading={recordStep.isPending} onPress={() => recordStep.mutate({})} />
    </>
  );
}

function ProofStepButton({ order, step, label }: StepButtonProps<'pickup' | 'deliver'>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IrreversibleButton label={label} onPress={() => setIsOpen(true)} />
      {isOpen && <ProofSheet order={order} step={step} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function ReceiptButton({ order }: { order: Order }): ReactNode {
  const translate = useJobTexts();
  const [isOpen, setIsOpen] = useState(false);
  const recordedAmount = order.receiptAmount === null ? undefined : formatMoney(order.receiptAmount, order.currency);
  return (
    <>
      <IrreversibleButton
        variant={recordedAmount ? 'secondary' : 'primary'}
        label={translate(recordedAmount ? 'correctReceipt' : 'recordReceipt')}
        detail={recordedAmount}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ReceiptSheet order={order} onClose={() => setIsOpen(false)} />}
    </>
  );
}

/** Each step's button replaces the previous one under the finger, so each is a newly mounted `IrreversibleButton`. */
function NextStepButton({ order }: { order: Order }): ReactNode {
  const translate = useJobTexts();
  const step = getNextJobStep(order);
  if (order.isCodeLocked) return <Notice tone="danger" icon={Lock} message={translate('codeLocked')} />;
  if (step === 'receipt') return <ReceiptButton order={order} />;
  const label = translate(step === 'arrive' ? 'arrived' : `${step}Action.${getJobKind(order)}`);
  const key = `${order.status}.${step}`;
  if (step === 'deliver' || (step === 'pickup' && ORDER_TYPE_TRAITS[order.type].codeStep === step))
    return <ProofStepButton key={key} order={order} step={step} label={label} />;
  return <DirectStepButton key={key} order={order} step={step} label={label} />;
}

/** A refused step must be corrected, by taking it again, or discarded before the later steps are sent. */
export function PrimaryJobAction({ order }: { order: Order }): ReactNode {
  const translate = useJobTexts();
  const describeError = useDescribeError();
  const refusedWrite = useJobWrites(order.id).find(({ refusal }) => refusal);
  if (refusedWrite && refusedWrite.routeKey !== `POST /orders/{orderId}/${getNextJobStep(order)}`)
    return <UnsentChange write={refusedWrite} />;
  return (
    <>
      {refusedWrite && (
        <Notice
          tone="danger"
          message={translate('stepRefused', { reason: describeError(getRefusalError(refusedWrite)) })}
        />
      )}
      <NextStepButton order={order} />
    </>
  );
}

function ReleaseButton({ orderId }: { orderId: string }): ReactNode {
  const translate = useJobTexts();
  const requestConfirmation = useRequestConfirmation();
  const releaseJob = useIdempotentMutation('POST /orders/{orderId}/release', {
    invalidates: ['GET /orders', 'GET /orders/{orderId}'],
    onError: useShowErrorToast(),
  });
  async function confirmRelease(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: translate('releaseTitle'),
      message: translate('releaseMessage'),
      confirmLabel: translate('releaseConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) releaseJob.mutate({ params: { orderId } });
  }
  return (
    <Button
      variant="dangerLink"
      label={translate('release')}
      isLoading={releaseJob.isPending}
      onPress={() => void confirmRelease()}
    />
  );
}

/** The actions that leave the normal sequence of steps. */
export function SecondaryJobActions({ order }: { order: Order }): ReactNode {
  const translate = useJobTexts();
  const [isReporting, setIsReporting] = useState(false);
  return (
    <>
      {order.receiptAmount !== null && <ReceiptButton order={order} />}
      {isOrderActionAllowed(order, 'release_courier', 'courier') && <ReleaseButton orderId={order.id} />}
      {isOrderActionAllowed(order, 'fail_delivery', 'courier') && (
        <Button variant="dangerLink" label={translate('reportProblem')} onPress={() => setIsReporting(true)} />
      )}
      {isReporting && <FailureSheet order={order} onClose={() => setIsReporting(false)} />}
    </>
  );
}
