import type { Business, Vehicle } from '@superapp/domain/contract/accounts.ts';
import type { RouteBody } from '@superapp/domain/contract/index.ts';
import type { Place } from '@superapp/domain/contract/primitives.ts';
import type { CountryCode } from '@superapp/domain/countries.ts';
import { MERCHANT_CATEGORIES, SHOP_CATEGORIES, VEHICLE_CLASSES } from '@superapp/domain/enums.ts';
import { createTextRule } from '@superapp/domain/field-rules.ts';
import { LIMITS } from '@superapp/domain/limits.ts';
import Joi from 'joi';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useCommonTexts } from '../../i18n/common-texts.ts';
import { FormChoiceField, FormTextField } from '../../ui/form-fields.tsx';
import { SubmitButton } from '../../ui/submit-button.tsx';
import { useAppForm } from '../../ui/use-app-form.ts';
import { PlaceField } from '../addresses/place-field.tsx';
import { useAccountTexts } from './texts.ts';

type RoleRequestBody = RouteBody<'POST /me/role-request'>;

const VEHICLE_SCHEMA = Joi.object<Vehicle>({
  class: Joi.valid(...VEHICLE_CLASSES),
  model: createTextRule(LIMITS.labelLength),
  plate: createTextRule(LIMITS.plateLength).uppercase(),
});

const BUSINESS_SCHEMA = Joi.object<Business>({
  name: createTextRule(LIMITS.nameLength),
  category: Joi.valid(...MERCHANT_CATEGORIES),
  shopCategory: Joi.when('category', { is: 'shop', then: Joi.valid(...SHOP_CATEGORIES), otherwise: Joi.any().strip() }),
  address: Joi.object().required(),
});

interface RoleFormProps {
  country: CountryCode;
  onSubmit: (body: RoleRequestBody) => Promise<unknown>;
  /** Places the fields and the submit button in a screen. */
  children: (fields: ReactNode, footer: ReactNode) => ReactNode;
}

function VehicleForm({ onSubmit, children }: RoleFormProps): ReactNode {
  const translate = useAccountTexts();
  const translateCommon = useCommonTexts();
  const form = useAppForm({
    schema: VEHICLE_SCHEMA,
    defaultValues: { class: 'motorcycle', model: '', plate: '' },
    draftKey: 'vehicleRequest',
    onSubmit: (vehicle) => onSubmit({ role: 'courier', vehicle }),
  });
  return children(
    <>
      <FormChoiceField
        control={form.control}
        name="class"
        label={translate('vehicleClass')}
        choices={VEHICLE_CLASSES.map((value) => ({ value, label: translateCommon(`vehicleClass.${value}`) }))}
      />
      <FormTextField control={form.control} name="model" label={translate('vehicleModel')} autoCapitalize="words" />
      <FormTextField
        control={form.control}
        name="plate"
        label={translate('vehiclePlate')}
        autoCapitalize="characters"
        autoCorrect={false}
        onSubmitEditing={form.submit}
      />
    </>,
    <SubmitButton form={form} label={translate('sendRequest')} />,
  );
}

function BusinessForm({ country, onSubmit, children }: RoleFormProps): ReactNode {
  const translate = useAccountTexts();
  const translateCommon = useCommonTexts();
  const form = useAppForm({
    schema: BUSINESS_SCHEMA,
    defaultValues: { name: '', category: 'restaurant', shopCategory: '', address: null as Place | null },
    draftKey: 'businessRequest',
    onSubmit: (business) => onSubmit({ role: 'merchant_staff', business }),
  });
  const { control } = form;
  const address = useController({ control, name: 'address' });
  const isShop = useWatch({ control, name: 'category' }) === 'shop';
  return children(
    <>
      <FormTextField control={control} name="name" label={translate('businessName')} autoCapitalize="words" />
      <FormChoiceField
        control={control}
        name="category"
        label={translate('businessCategory')}
        choices={MERCHANT_CATEGORIES.map((value) => ({ value, label: translateCommon(`category.${value}`) }))}
      />
      {isShop && (
        <FormChoiceField
          control={control}
          name="shopCategory"
          label={translate('shopCategory')}
          choices={SHOP_CATEGORIES.map((value) => ({ value, label: translateCommon(`shopCategory.${value}`) }))}
        />
      )}
      <PlaceField
        label={translate('businessAddress')}
        country={country}
        value={address.field.value}
        onChange={address.field.onChange}
        error={address.fieldState.error?.message}
      />
    </>,
    <SubmitButton form={form} label={translate('sendRequest')} />,
  );
}

export function RoleRequestForm({ role, ...formProps }: RoleFormProps & { role: RoleRequestBody['role'] }): ReactNode {
  return role === 'courier' ? <VehicleForm {...formProps} /> : <BusinessForm {...formProps} />;
}
