import type { Currency } from '@superapp/domain/countries.ts';
import { ORDER_TYPES, RIDE_CLASSES, type OrderType } from '@superapp/domain/enums.ts';
import { ORDER_TYPE_TRAITS } from '@superapp/domain/order-types.ts';
import type { TariffName } from '@superapp/domain/pricing.ts';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useCommonTexts } from '../../i18n/common-texts.ts';
import { FormMoneyField, FormTextField } from '../../ui/form-fields.tsx';
import { Divider, Row, Stack } from '../../ui/layout.tsx';
import { ChoiceRow } from '../../ui/list-row.tsx';
import { Heading, Text } from '../../ui/text.tsx';
import { useFieldTexts } from '../admin/field-texts.ts';
import { FormDecimalField } from '../back-office/setting-fields.tsx';
import { toggleOrderType } from './toggle-order-type.ts';
import { TARIFF_PARTS, type ZoneControl } from './zone-form.ts';
import { useZoneTexts } from './zone-texts.ts';

const CASH_LIMIT_ROWS = [
  ['minimum', 'maximum'],
  ['step', 'dailyMaximum'],
] as const;

interface ZoneFieldProps {
  control: ZoneControl;
  currency: Currency;
}

function ServiceFields({ control, currency, service }: ZoneFieldProps & { service: OrderType }): ReactNode {
  const translate = useZoneTexts();
  const translateCommon = useCommonTexts();
  const translateField = useFieldTexts();
  const { field: services } = useController({ control, name: 'services' });
  const serviceName = translateCommon(`orderType.${service}`);
  const parts = TARIFF_PARTS.filter((part) => part !== 'perKm' || ORDER_TYPE_TRAITS[service].hasPickupLeg);
  const renderTariff = (tariff: TariffName, tariffLabel: string): ReactNode => (
    <Row gap={8} align="flex-start">
      {parts.map((part) => (
        <FormTextField
          key={part}
          control={control}
          name={`${tariff}_${part}`}
          flex={1}
          inputMode="decimal"
          label={translate(part)}
          aria-label={`${tariffLabel}: ${translate(part)}`}
        />
      ))}
    </Row>
  );
  return (
    <Stack gap={8}>
      <Divider />
      <ChoiceRow
        role="switch"
        title={serviceName}
        isSelected={services.value.includes(service)}
        onPress={() => services.onChange(toggleOrderType(services.value, service))}
      />
      {service === 'ride'
        ? RIDE_CLASSES.map((rideClass) => (
            <Stack key={rideClass} gap={4}>
              <Text variant="caption">{translateCommon(`vehicleClass.${rideClass}`)}</Text>
              {renderTariff(rideClass, translateCommon(`vehicleClass.${rideClass}`))}
            </Stack>
          ))
        : renderTariff(service, serviceName)}
      {service === 'errand' && (
        <FormMoneyField
          control={control}
          name="maxErrandPurchase"
          currency={currency}
          label={translateField('maxErrandPurchase')}
        />
      )}
      {service === 'cash' &&
        CASH_LIMIT_ROWS.map((names) => (
          <Row key={names[0]} gap={8} align="flex-start">
            {names.map((name) => (
              <FormMoneyField
                key={name}
                control={control}
                name={name}
                flex={1}
                currency={currency}
                label={translate(`cash.${name}`)}
              />
            ))}
          </Row>
        ))}
    </Stack>
  );
}

export function ZoneSettingFields({ control, currency }: ZoneFieldProps): ReactNode {
  const translate = useZoneTexts();
  const translateField = useFieldTexts();
  const describeField = <Name extends 'courierShareBps' | 'roadFactor' | 'roundingStep'>(
    name: Name,
  ): { name: Name; label: string; hint: string } => ({
    name,
    label: translateField(name),
    hint: translate(`hint.${name}`),
  });
  return (
    <>
      <Stack>
        <Heading>{translate('servicesAndTariffs')}</Heading>
        <Text variant="caption">{translate('tariffHint', { currency })}</Text>
      </Stack>
      {ORDER_TYPES.map((service) => (
        <ServiceFields key={service} control={control} currency={currency} service={service} />
      ))}
      <Divider />
      <Heading>{translate('allServices')}</Heading>
      <FormDecimalField control={control} {...describeField('courierShareBps')} unit="%" />
      <FormTextField control={control} {...describeField('roadFactor')} inputMode="decimal" />
      <FormMoneyField control={control} {...describeField('roundingStep')} currency={currency} />
    </>
  );
}
