import type { Place } from '@superapp/domain/contract/primitives.ts';
import { ERRAND_KINDS, type ErrandKind } from '@superapp/domain/enums.ts';
import { formatMoney } from '@superapp/domain/money.ts';
import { isPurchaseErrand } from '@superapp/domain/order-types.ts';
import { useIsMutating } from '@tanstack/react-query';
import { useAtomValue } from 'jotai';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useCommonTexts } from '../../i18n/common-texts.ts';
import { isSamePoint, selectedPlaceAtom } from '../../state/selected-address.ts';
import { useCountry } from '../../state/session.ts';
import { Button } from '../../ui/button.tsx';
import { FormMoneyField, FormTextField } from '../../ui/form-fields.tsx';
import { Illustration, type IllustrationName } from '../../ui/images.tsx';
import { Row, Stack } from '../../ui/layout.tsx';
import { ValueRow } from '../../ui/list-row.tsx';
import { MapScreen } from '../../ui/map-screen.tsx';
import { ErrorNotice, Notice } from '../../ui/notice.tsx';
import { PhotoField } from '../../ui/photo-field.tsx';
import { RadioCard } from '../../ui/radio-card.tsx';
import { BackButton } from '../../ui/screen.tsx';
import { Heading, Text } from '../../ui/text.tsx';
import { useIsWideLayout } from '../../ui/theme.ts';
import { PlaceField } from '../addresses/place-field.tsx';
import { StopsMap, type StopName } from '../addresses/stops-map.tsx';
import { useTripProblem } from '../addresses/use-trip-problem.ts';
import { useQuote } from '../checkout/use-quote.ts';
import { useErrandTexts } from './texts.ts';
import { useErrandForm } from './use-errand-form.ts';

const KIND_ILLUSTRATIONS: Record<ErrandKind, IllustrationName> = {
  send: 'package',
  receive: 'inbox',
  pay: 'receipt',
  buy: 'supermarket',
};

function KindPicker({ value, onChange }: { value: ErrandKind; onChange: (kind: ErrandKind) => void }): ReactNode {
  const translate = useErrandTexts();
  const translateCommon = useCommonTexts();
  return (
    <Stack gap={8}>
      <Row role="radiogroup" aria-label={translate('kind')} gap={8} align="stretch">
        {ERRAND_KINDS.map((kind) => (
          <RadioCard key={kind} isSelected={kind === value} onPress={() => onChange(kind)} align="center" gap={4}>
            <Illustration name={KIND_ILLUSTRATIONS[kind]} size={36} />
            <Text variant="captionStrong">{translateCommon(`errandKind.${kind}`)}</Text>
          </RadioCard>
        ))}
      </Row>
      <Text variant="caption">{translate(`summary.${value}`)}</Text>
    </Stack>
  );
}

/** Quotes a `send` errand, whose total is the fee, because the fee depends only on the two stops. */
function FeeEstimate({ pickup, dropoff }: { pickup: Place; dropoff: Place }): ReactNode {
  const translate = useErrandTexts();
  const label = translate('estimatedFee');
  const { quote, error } = useQuote({ type: 'errand', errandKind: 'send', description: label, pickup, dropoff });
  return quote ? (
    <ValueRow label={label} value={formatMoney(quote.total, quote.currency)} />
  ) : (
    <ErrorNotice error={error} />
  );
}

export function ErrandScreen(): ReactNode {
  const translate = useErrandTexts();
  const translateCommon = useCommonTexts();
  const { currency } = useCountry();
  const selectedPlace = useAtomValue(selectedPlaceAtom);
  const isWideLayout = useIsWideLayout();
  const isUploading = useIsMutating() > 0;
  const { control, setValue, submit, formState } = useErrandForm();
  const [errandKind, pickup, dropoff, photoId] = useWatch({
    control,
    name: ['errandKind', 'pickup', 'dropoff', 'photoId'],
  });
  const tripProblem = useTripProblem({ pickup, dropoff }, 'errand');
  const setStop = (name: StopName, place: Place | null): void =>
    setValue(name, place, { shouldValidate: formState.isSubmitted });

  /** While the user's own address is the only stop, it is the pickup of a `send` and the drop-off of other kinds. */
  function selectKind(kind: ErrandKind): void {
    setValue('errandKind', kind);
    const onlyStop = pickup && dropoff ? null : (pickup ?? dropoff);
    if (!onlyStop || !selectedPlace || !isSamePoint(onlyStop, selectedPlace)) return;
    setStop('pickup', kind === 'send' ? onlyStop : null);
    setStop('dropoff', kind === 'send' ? null : onlyStop);
  }

  const footer = (
    <>
      {tripProblem ? (
        <Notice tone="highlight" message={tripProblem.message} />
      ) : (
        pickup && dropoff && <FeeEstimate pickup={pickup} dropoff={dropoff} />
      )}
      <Button
        label={translateCommon('continue')}
        isDisabled={tripProblem !== undefined}
        isLoading={isUploading}
        onPress={submit}
      />
    </>
  );

  return (
    <MapScreen
      title={translate('title')}
      map={<StopsMap stops={{ pickup, dropoff }} />}
      isMapOptional
      mapControls={<BackButton variant="floating" />}
      footer={footer}
    >
      {isWideLayout && <Heading variant="title">{translate('title')}</Heading>}
      <KindPicker value={errandKind} onChange={selectKind} />
      <PlaceField
        label={translate('pickup', { context: errandKind })}
        icon={CircleDot}
        value={pickup}
        error={formState.errors.pickup?.message}
        onChange={(place) => setStop('pickup', place)}
      />
      <PlaceField
        label={translate('dropoff')}
        value={dropoff}
        error={formState.errors.dropoff?.message}
        onChange={(place) => setStop('dropoff', place)}
      />
      <FormTextField
        control={control}
        name="description"
        label={translate('description')}
        placeholder={translate(`placeholder.${errandKind}`)}
        multiline
      />
      {isPurchaseErrand(errandKind) && (
        <FormMoneyField
          control={control}
          name="maxPurchase"
          currency={currency}
          label={translate('maxPurchase')}
          hint={translate('maxPurchaseHint')}
        />
      )}
      <PhotoField
        label={translate('photo')}
        sources={['camera', 'library']}
        value={photoId}
        onChange={(id) => setValue('photoId', id)}
      />
    </MapScreen>
  );
}
