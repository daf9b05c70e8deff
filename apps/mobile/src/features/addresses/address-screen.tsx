import type { Address } from '@superapp/domain/contract/accounts.ts';
import { createOptionalTextRule, createTextRule } from '@superapp/domain/field-rules.ts';
import { LIMITS } from '@superapp/domain/limits.ts';
import Joi from 'joi';
import { useAtom, useSetAtom } from 'jotai';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { formatCoordinates } from '../../i18n/formatters.ts';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes.ts';
import { addRecentAddressAtom, selectedAddressAtom, type SelectedAddress } from '../../state/selected-address.ts';
import { useCountry } from '../../state/session.ts';
import { Button } from '../../ui/button.tsx';
import { useRequestConfirmation } from '../../ui/dialog.tsx';
import { FormTextField } from '../../ui/form-fields.tsx';
import { MapScreen } from '../../ui/map-screen.tsx';
import { BackButton } from '../../ui/screen.tsx';
import { SubmitButton } from '../../ui/submit-button.tsx';
import { Heading } from '../../ui/text.tsx';
import { useIsWideLayout } from '../../ui/theme.ts';
import { useShowErrorToast } from '../../ui/toast.tsx';
import { useAppForm, type AppForm } from '../../ui/use-app-form.ts';
import { RecentAddresses, SavedAddresses } from './known-addresses.tsx';
import { PinDetails } from './pin-details.tsx';
import { LocateButton, PinMap } from './pin-map.tsx';
import { PlaceSearch } from './place-search.tsx';
import { useAddressTexts } from './texts.ts';
import { useAddressCommands } from './use-address-commands.ts';
import { useMapPin, type MapPin } from './use-map-pin.ts';
import { useSavedAddresses } from './use-saved-addresses.ts';

interface AddressLayoutProps<Output> {
  mode: 'select' | 'edit';
  pin: MapPin;
  form: AppForm<{ label: string; note: string }, Output>;
  shortcuts?: ReactNode;
  children?: ReactNode;
}

function AddressLayout<Output>({ mode, pin, form, shortcuts, children }: AddressLayoutProps<Output>): ReactNode {
  const translate = useAddressTexts();
  const isWideLayout = useIsWideLayout();
  return (
    <MapScreen
      title={translate(`${mode}.title`)}
      map={<PinMap pin={pin} />}
      mapControls={
        <>
          <BackButton variant="floating" />
          <LocateButton pin={pin} />
        </>
      }
      footer={!pin.isSearching && <SubmitButton form={form} label={translate(`${mode}.submit`)} />}
    >
      {isWideLayout && <Heading variant="title">{translate(`${mode}.title`)}</Heading>}
      <PlaceSearch pin={pin}>
        {!pin.hasMoved && shortcuts}
        <PinDetails pin={pin} control={form.control} />
        <FormTextField
          control={form.control}
          name="label"
          label={translate(`${mode}.label`)}
          placeholder={translate('labelPlaceholder')}
        />
        {pin.hasMoved && shortcuts}
        {children}
      </PlaceSearch>
    </MapScreen>
  );
}

function AddressSelection(): ReactNode {
  const navigation = useAppNavigation();
  const country = useCountry();
  const [selectedAddress, setSelectedAddress] = useAtom(selectedAddressAtom);
  const addRecentAddress = useSetAtom(addRecentAddressAtom);
  const { createAddress } = useAddressCommands();
  const pin = useMapPin(selectedAddress ?? country.capital, country.code);

  const locateIfUnselected = useEffectEvent(() => {
    if (!selectedAddress) void pin.moveToDevicePosition();
  });
  useEffect(() => locateIfUnselected(), []);

  function selectAddress(address: SelectedAddress): void {
    if (!address.id) addRecentAddress(address);
    setSelectedAddress(address);
    navigation.goBack();
  }

  const form = useAppForm({
    schema: Joi.object<{ label?: string; note?: string }>({
      label: createOptionalTextRule(LIMITS.labelLength),
      note: pin.noteRule,
    }),
    defaultValues: { label: '', note: selectedAddress?.note ?? '' },
    // The draft includes the selected address's note, which must not appear under another address.
    draftKey: selectedAddress ? `address.form.${formatCoordinates(selectedAddress)}` : 'address.form',
    onSubmit: async ({ label, note }) => {
      const place = { ...pin.place, note };
      if (label) return selectAddress(await createAddress({ ...place, label }));
      const isUnchanged = selectedAddress && !pin.hasMoved && (!note || note === selectedAddress.note);
      selectAddress(isUnchanged ? selectedAddress : place);
    },
  });

  const shortcuts = (
    <>
      <SavedAddresses onSelect={selectAddress} onEdit={({ id }) => navigation.push('Address', { addressId: id })} />
      <RecentAddresses onSelect={selectAddress} />
    </>
  );
  return <AddressLayout mode="select" pin={pin} form={form} shortcuts={shortcuts} />;
}

function AddressEditor({ address }: { address: Address }): ReactNode {
  const translate = useAddressTexts();
  const navigation = useAppNavigation();
  const requestConfirmation = useRequestConfirmation();
  const showErrorToast = useShowErrorToast();
  const { updateAddress, deleteAddress } = useAddressCommands();
  const pin = useMapPin(address, useCountry().code);

  const form = useAppForm({
    schema: Joi.object<{ label: string; note?: string }>({
      label: createTextRule(LIMITS.labelLength),
      note: pin.noteRule,
    }),
    defaultValues: { label: address.label, note: address.note ?? '' },
    draftKey: `address.${address.id}`,
    onSubmit: async ({ label, note }) => {
      await updateAddress(address.id, { ...pin.place, label, note });
      navigation.goBack();
    },
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: translate('deleteTitle', { label: address.label }),
      message: translate('deleteMessage'),
      confirmLabel: translate('confirmDelete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteAddress(address.id);
    navigation.goBack();
  }

  return (
    <AddressLayout mode="edit" pin={pin} form={form}>
      <Button
        variant="dangerLink"
        size="small"
        icon={Trash}
        label={translate('delete')}
        onPress={() => void confirmDeletion().catch(showErrorToast)}
      />
    </AddressLayout>
  );
}

export function AddressScreen({ route }: ScreenProps<'Address'>): ReactNode {
  const address = useSavedAddresses().find(({ id }) => id === route.params?.addressId);
  return address ? <AddressEditor address={address} /> : <AddressSelection />;
}
