import type { SettlementInput } from '@superapp/domain/contract/admin-money.ts';
import type { AdminCourier, AdminMerchant } from '@superapp/domain/contract/admin-partners.ts';
import { getCountry } from '@superapp/domain/countries.ts';
import { SETTLEMENT_KINDS, type SettlementKind } from '@superapp/domain/enums.ts';
import { createMoneyRule, createOptionalTextRule } from '@superapp/domain/field-rules.ts';
import { LIMITS } from '@superapp/domain/limits.ts';
import { formatDecimalAmount, formatMoney } from '@superapp/domain/money.ts';
import { getMaxSettlementAmount } from '@superapp/domain/settlement.ts';
import Joi from 'joi';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { ChipGroup } from '../../ui/chips.tsx';
import { FormMoneyField, FormTextField } from '../../ui/form-fields.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { SubmitButton } from '../../ui/submit-button.tsx';
import { useAppForm } from '../../ui/use-app-form.ts';
import { useAdminAction } from '../admin/admin-queries.ts';
import { useAdminTexts } from '../admin/texts.ts';
import { FigureRow } from '../back-office/figure-row.tsx';
import { formatTypedAmount } from '../back-office/format-numbers.ts';
import { useMoneyTexts } from './texts.ts';

export function SettlementSheet({
  partner,
  onClose,
}: {
  partner: AdminMerchant | AdminCourier;
  onClose: () => void;
}): ReactNode {
  const translate = useMoneyTexts();
  const translateAdmin = useAdminTexts();
  const settleMerchant = useAdminAction('POST /admin/merchants/{merchantId}/settlements', { onSuccess: onClose });
  const settleCourier = useAdminAction('POST /admin/couriers/{courierId}/settlements', { onSuccess: onClose });
  const { currency } = getCountry(partner.country);
  const isCourier = 'cashBalance' in partner;
  const kinds = SETTLEMENT_KINDS.filter((candidate) => getMaxSettlementAmount(candidate, partner) > 0);
  const [kind, setKind] = useState(kinds[0] ?? 'payout');
  const suggestAmount = (selectedKind: SettlementKind): string =>
    selectedKind === 'float_issue' ? '' : formatDecimalAmount(getMaxSettlementAmount(selectedKind, partner));
  const form = useAppForm({
    schema: Joi.object<Omit<SettlementInput, 'kind'>>({
      amount: createMoneyRule(currency, { minimum: 1, maximum: getMaxSettlementAmount(kind, partner) }),
      reference: createOptionalTextRule(LIMITS.noteLength),
    }),
    defaultValues: { amount: suggestAmount(kind), reference: '' },
    onSubmit: (values) =>
      isCourier
        ? settleCourier.mutateAsync({ params: { courierId: partner.id }, body: { ...values, kind } })
        : settleMerchant.mutateAsync({ params: { merchantId: partner.id }, body: { ...values, kind } }),
  });
  const { control } = form;
  const typedAmount = formatTypedAmount(useWatch({ control, name: 'amount' }), currency);

  function selectKind(selectedKind: SettlementKind): void {
    setKind(selectedKind);
    form.setValue('amount', suggestAmount(selectedKind));
    form.clearErrors();
  }

  const figures = [{ label: translateAdmin('balance'), value: formatMoney(partner.balance, currency) }];
  if (isCourier)
    figures.unshift({ label: translateAdmin('cashBalance'), value: formatMoney(partner.cashBalance, currency) });
  return (
    <Sheet
      title={partner.name || translateAdmin('deletedUser')}
      onClose={onClose}
      footer={kinds.length > 0 && <SubmitButton form={form} label={translate(`submit.${kind}`)} detail={typedAmount} />}
    >
      <FigureRow figures={figures} />
      {kinds.length > 1 && (
        <ChipGroup
          label={translate('kind')}
          choices={kinds.map((value) => ({ value, label: translate(`kind.${value}`) }))}
          value={kind}
          onChange={selectKind}
        />
      )}
      {kinds.length === 0 ? (
        <Notice tone="primary" message={translate('settled')} />
      ) : (
        <>
          <FormMoneyField
            control={control}
            name="amount"
            currency={currency}
            label={translateAdmin('amount')}
            hint={translate(`hint.${kind}`)}
            selectTextOnFocus
          />
          <FormTextField
            control={control}
            name="reference"
            label={translate('reference')}
            hint={translate('referenceHint')}
          />
        </>
      )}
    </Sheet>
  );
}
