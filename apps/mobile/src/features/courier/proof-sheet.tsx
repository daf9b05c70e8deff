import type { RouteBody } from '@superapp/domain/contract/index.ts';
import type { Order } from '@superapp/domain/contract/order-schemas.ts';
import { createDigitsRule } from '@superapp/domain/field-rules.ts';
import { LIMITS, MINIMUM_PURCHASE_AGE } from '@superapp/domain/limits.ts';
import { ORDER_TYPE_TRAITS } from '@superapp/domain/order-types.ts';
import Joi from 'joi';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useErrorTexts } from '../../i18n/error-texts.ts';
import { joinDetails } from '../../i18n/formatters.ts';
import { Button } from '../../ui/button.tsx';
import { FormCodeField } from '../../ui/code-field.tsx';
import { ChoiceRow } from '../../ui/list-row.tsx';
import { Notice } from '../../ui/notice.tsx';
import { FormPhotoField } from '../../ui/photo-field.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { SubmitButton } from '../../ui/submit-button.tsx';
import { useAppForm } from '../../ui/use-app-form.ts';
import { CashNotice } from './cash-notice.tsx';
import { useJobTexts } from './job-texts.ts';
import { useJobStep } from './use-job-step.ts';

type Proof = RouteBody<'POST /orders/{orderId}/deliver'>;
type ProofKind = 'code' | 'photo' | 'none';

function createProofSchema(proofKind: ProofKind, requiresAgeCheck: boolean): Joi.ObjectSchema<Proof> {
  const omittedRule = Joi.any().strip();
  return Joi.object<Proof>({
    deliveryCode: proofKind === 'code' ? createDigitsRule(LIMITS.deliveryCodeLength) : omittedRule,
    photoId: proofKind === 'photo' ? Joi.string().required() : omittedRule,
    isAgeConfirmed: requiresAgeCheck ? Joi.valid(true) : omittedRule,
  });
}

interface ProofSheetProps {
  order: Order;
  step: 'pickup' | 'deliver';
  onClose: () => void;
}

/** Collects what the order's type requires at `step` (the code or a photo, and the age check), then records it. */
export function ProofSheet({ order, step, onClose }: ProofSheetProps): ReactNode {
  const translate = useJobTexts();
  const translateError = useErrorTexts();
  const { codeStep, allowsPhotoProof, requiresCaptureBeforeDelivery } = ORDER_TYPE_TRAITS[order.type];
  const [proofKind, setProofKind] = useState<ProofKind>(codeStep === step ? 'code' : 'none');
  const recordStep = useJobStep(order, step, onClose);
  const form = useAppForm({
    schema: createProofSchema(proofKind, order.requiresAgeCheck),
    defaultValues: { deliveryCode: '', photoId: '', isAgeConfirmed: false },
    onSubmit: (body) => recordStep.mutateAsync(body),
  });
  const ageCheck = useController({ control: form.control, name: 'isAgeConfirmed' });
  const codeOnlyLabelKey = proofKind === 'none' ? 'confirmTripEnd' : 'confirmCode';

  return (
    <Sheet
      title={joinDetails(order.customerName, `#${order.number}`)}
      onClose={onClose}
      footer={<SubmitButton form={form} label={translate(allowsPhotoProof ? 'confirmDelivery' : codeOnlyLabelKey)} />}
    >
      {step === 'deliver' && <CashNotice order={order} />}
      {order.requiresAgeCheck && (
        <ChoiceRow
          role="checkbox"
          title={translate('ageConfirmed', { age: MINIMUM_PURCHASE_AGE })}
          isSelected={ageCheck.field.value}
          onPress={() => ageCheck.field.onChange(!ageCheck.field.value)}
        />
      )}
      {ageCheck.fieldState.error && <Notice tone="danger" message={translateError('age_confirmation_required')} />}
      {proofKind === 'code' && (
        <FormCodeField
          control={form.control}
          name="deliveryCode"
          label={translate('customerCode')}
          hint={translate(requiresCaptureBeforeDelivery ? 'cashCodeHint' : 'codeHint')}
          length={LIMITS.deliveryCodeLength}
          autoComplete="off"
          autoFocus
          onSubmitEditing={form.submit}
        />
      )}
      {proofKind === 'photo' && (
        <FormPhotoField
          control={form.control}
          name="photoId"
          queueGroup={order.id}
          label={translate('proofPhoto')}
          hint={translate('proofPhotoHint')}
          sources={['camera']}
        />
      )}
      {allowsPhotoProof && (
        <Button
          variant="link"
          label={translate(proofKind === 'code' ? 'usePhoto' : 'useCode')}
          onPress={() => setProofKind(proofKind === 'code' ? 'photo' : 'code')}
        />
      )}
    </Sheet>
  );
}
