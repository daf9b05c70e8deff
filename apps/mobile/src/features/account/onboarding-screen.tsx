import { COUNTRIES, COUNTRY_CODES, type CountryCode } from '@superapp/domain/countries.ts';
import { createTextRule } from '@superapp/domain/field-rules.ts';
import { LIMITS } from '@superapp/domain/limits.ts';
import Joi from 'joi';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useCommonTexts } from '../../i18n/common-texts.ts';
import { useServices } from '../../platform/services.ts';
import { useDraft } from '../../state/drafts.ts';
import { useUser } from '../../state/session.ts';
import { Button } from '../../ui/button.tsx';
import { FormTextField } from '../../ui/form-fields.tsx';
import { Illustration } from '../../ui/images.tsx';
import { Stack } from '../../ui/layout.tsx';
import { ChoiceRow } from '../../ui/list-row.tsx';
import { SubmitButton } from '../../ui/submit-button.tsx';
import { Field } from '../../ui/text-field.tsx';
import { useShowErrorToast } from '../../ui/toast.tsx';
import { useAppForm } from '../../ui/use-app-form.ts';
import { WelcomeFrame } from '../sign-in/welcome-frame.tsx';
import { CountryGrid } from './country-grid.tsx';
import { REQUESTABLE_ROLES, ROLE_ILLUSTRATIONS } from './roles.ts';
import { RoleRequestForm } from './role-request-forms.tsx';
import { useAccountTexts } from './texts.ts';
import { useSendRoleRequest } from './use-send-role-request.ts';
import { useSignOut } from './use-sign-out.ts';
import { useUpdateProfile } from './use-update-profile.ts';

const ROLES = ['customer', ...REQUESTABLE_ROLES] as const;

interface Profile {
  name: string;
  country: CountryCode;
}

const PROFILE_SCHEMA = Joi.object<Profile>({
  name: createTextRule(LIMITS.nameLength),
  country: Joi.valid(...COUNTRY_CODES),
});

/** Undefined if the calling code belongs to several countries. */
function findPhoneCountry(phone: string | null): CountryCode | undefined {
  const countries = COUNTRIES.filter(({ callingCode }) => phone?.startsWith(`+${callingCode}`));
  return countries.length === 1 ? countries[0]?.code : undefined;
}

/** Saving the profile ends onboarding, so an applicant's profile is saved only together with their role request. */
export function OnboardingScreen(): ReactNode {
  const translate = useAccountTexts();
  const translateCommon = useCommonTexts();
  const user = useUser();
  const { deviceCountry } = useServices();
  const signOut = useSignOut();
  const updateProfile = useUpdateProfile();
  const sendRequest = useSendRoleRequest(useShowErrorToast());
  const [role, setRole] = useDraft<(typeof ROLES)[number]>('onboardingRole', 'customer');
  const [applicant, setApplicant] = useDraft<Profile | null>('onboardingApplicant', null);
  const form = useAppForm({
    schema: PROFILE_SCHEMA,
    defaultValues: {
      name: applicant?.name ?? user.name,
      country: applicant?.country ?? user.country ?? findPhoneCountry(user.phone) ?? deviceCountry,
    },
    draftKey: 'onboardingProfile',
    onSubmit: (profile) => (role === 'customer' ? updateProfile.mutateAsync({ body: profile }) : setApplicant(profile)),
  });
  const country = useController({ control: form.control, name: 'country' });

  if (applicant && role !== 'customer') {
    return (
      <RoleRequestForm
        role={role}
        country={applicant.country}
        onSubmit={async (body) => {
          await updateProfile.mutateAsync({ body: applicant });
          await sendRequest.mutateAsync({ body });
        }}
      >
        {(fields, footer) => (
          <WelcomeFrame
            title={translate(`requestTitle.${role}`)}
            subtitle={translate('requestSubtitle')}
            onBack={() => setApplicant(undefined)}
            footer={footer}
          >
            {fields}
          </WelcomeFrame>
        )}
      </RoleRequestForm>
    );
  }

  return (
    <WelcomeFrame
      title={translate('welcomeTitle')}
      subtitle={translate('welcomeSubtitle')}
      headerActions={<Button variant="link" size="small" label={translate('signOut')} onPress={signOut} />}
      footer={<SubmitButton form={form} label={translateCommon('continue')} />}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={translate('name')}
        hint={translate('nameHint')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <Field label={translate('country')} error={country.fieldState.error?.message}>
        <CountryGrid label={translate('country')} value={country.field.value} onChange={country.field.onChange} />
      </Field>
      {user.role === 'customer' && (
        <Field label={translate('roleQuestion')}>
          <Stack role="radiogroup" aria-label={translate('roleQuestion')}>
            {ROLES.map((value) => (
              <ChoiceRow
                key={value}
                role="radio"
                leading={<Illustration name={ROLE_ILLUSTRATIONS[value]} size={36} />}
                title={translate(`role.${value}`)}
                subtitle={translate(`roleHint.${value}`)}
                isSelected={value === role}
                onPress={() => setRole(value)}
              />
            ))}
          </Stack>
        </Field>
      )}
    </WelcomeFrame>
  );
}
