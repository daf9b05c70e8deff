import type { AdminMerchantDetail, Contact } from '@superapp/domain/contract/admin-partners.ts';
import { EMAIL_RULE, PHONE_RULE } from '@superapp/domain/field-rules.ts';
import Joi from 'joi';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type { ReactNode } from 'react';
import { useCommonTexts } from '../../i18n/common-texts.ts';
import { IconButton } from '../../ui/button.tsx';
import { useRequestConfirmation } from '../../ui/dialog.tsx';
import { FormTextField } from '../../ui/form-fields.tsx';
import { Stack } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Notice } from '../../ui/notice.tsx';
import { SubmitButton } from '../../ui/submit-button.tsx';
import { useShowErrorToast } from '../../ui/toast.tsx';
import { useAppForm } from '../../ui/use-app-form.ts';
import { useAdminAction } from '../admin/admin-queries.ts';
import { CallButton } from '../admin/call-button.tsx';
import { formatContactDetails, useFormatContactName } from '../admin/format-contact.ts';
import { TitledCard } from '../admin/titled-card.tsx';
import { usePartnerTexts } from './texts.ts';

const STAFF_SCHEMA = Joi.object<{ contact: string }>({
  contact: Joi.alternatives().conditional(Joi.string().pattern(/[@a-z]/i), { then: EMAIL_RULE, otherwise: PHONE_RULE }),
});

export function StaffCard({
  merchant: { id: merchantId, staff, isSuspended },
}: {
  merchant: AdminMerchantDetail;
}): ReactNode {
  const translate = usePartnerTexts();
  const translateCommon = useCommonTexts();
  const formatContactName = useFormatContactName();
  const requestConfirmation = useRequestConfirmation();
  const addStaff = useAdminAction('POST /admin/merchants/{merchantId}/staff');
  const removeStaff = useAdminAction('DELETE /admin/merchants/{merchantId}/staff/{userId}', {
    onError: useShowErrorToast(),
  });
  const form = useAppForm({
    schema: STAFF_SCHEMA,
    defaultValues: { contact: '' },
    async onSubmit({ contact }): Promise<void> {
      await addStaff.mutateAsync({
        params: { merchantId },
        body: contact.includes('@') ? { email: contact } : { phone: contact },
      });
      form.reset();
    },
  });
  const getRemovalLabel = (member: Contact): string =>
    translate('removeStaff', { name: member.name || formatContactDetails(member) });

  async function confirmRemoval(member: Contact): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: getRemovalLabel(member),
      message: translate('removeStaffMessage'),
      confirmLabel: translateCommon('remove'),
      isDestructive: true,
    });
    if (isConfirmed) removeStaff.mutate({ params: { merchantId, userId: member.id } });
  }

  return (
    <TitledCard title={translate('staff')}>
      <Stack>
        {staff.length === 0 && <Notice tone="highlight" message={translate('noStaff')} />}
        {staff.map((member) => (
          <ListRow
            key={member.id}
            title={formatContactName(member)}
            subtitle={formatContactDetails(member)}
            trailing={
              <>
                <CallButton contact={member} />
                <IconButton
                  icon={UserMinus}
                  label={getRemovalLabel(member)}
                  onPress={() => void confirmRemoval(member)}
                />
              </>
            }
          />
        ))}
      </Stack>
      {!isSuspended && (
        <>
          <FormTextField
            control={form.control}
            name="contact"
            label={translate('staffContact')}
            hint={translate('staffContactHint')}
            inputMode="email"
            autoCapitalize="none"
            autoCorrect={false}
            onSubmitEditing={form.submit}
          />
          <SubmitButton form={form} variant="tinted" size="small" label={translate('addStaff')} />
        </>
      )}
    </TitledCard>
  );
}
