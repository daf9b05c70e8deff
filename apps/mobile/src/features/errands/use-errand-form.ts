import type { Place } from '@superapp/domain/contract/primitives.ts';
import type { Currency } from '@superapp/domain/countries.ts';
import { ERRAND_KINDS, type ErrandKind } from '@superapp/domain/enums.ts';
import { createMoneyRule, createTextRule } from '@superapp/domain/field-rules.ts';
import { LIMITS } from '@superapp/domain/limits.ts';
import { formatDecimalAmount } from '@superapp/domain/money.ts';
import { isPurchaseErrand } from '@superapp/domain/order-types.ts';
import Joi from 'joi';
import { useAtomValue } from 'jotai';
import { useAppNavigation } from '../../navigation/routes.ts';
import { useDraft } from '../../state/drafts.ts';
import { selectedPlaceAtom } from '../../state/selected-address.ts';
import { useCountry } from '../../state/session.ts';
import { useAppForm, type AppForm } from '../../ui/use-app-form.ts';
import { useServiceArea } from '../addresses/use-service-area.ts';
import { ERRAND_FORM_DRAFT_KEY, useErrandDraft, type Errand } from './use-errand-draft.ts';

interface ErrandInput {
  errandKind: ErrandKind;
  pickup: Place | null;
  dropoff: Place | null;
  description: string;
  maxPurchase: string;
  photoId: string | null;
}

function createErrandSchema(currency: Currency, maxErrandPurchase: number): Joi.ObjectSchema<Errand> {
  return Joi.object<Errand>({
    errandKind: Joi.valid(...ERRAND_KINDS),
    pickup: Joi.object().required(),
    dropoff: Joi.object().required(),
    description: createTextRule(LIMITS.descriptionLength),
    maxPurchase: Joi.when('errandKind', {
      is: Joi.valid(...ERRAND_KINDS.filter(isPurchaseErrand)),
      then: createMoneyRule(currency, { minimum: 1, maximum: maxErrandPurchase }),
      otherwise: Joi.any().strip(),
    }),
    photoId: Joi.string().empty(null),
  });
}

/** Starts from the errand that awaits checkout, if there is one. Submitting opens the checkout. */
export function useErrandForm(): AppForm<ErrandInput, Errand> {
  const navigation = useAppNavigation();
  const { currency } = useCountry();
  const [errand, setErrand] = useErrandDraft();
  const defaultValues: ErrandInput = {
    errandKind: 'send',
    pickup: useAtomValue(selectedPlaceAtom),
    dropoff: null,
    description: '',
    ...errand,
    maxPurchase: errand?.maxPurchase ? formatDecimalAmount(errand.maxPurchase) : '',
    photoId: errand?.photoId ?? null,
  };
  const [{ pickup }] = useDraft(ERRAND_FORM_DRAFT_KEY, defaultValues);
  const maxErrandPurchase = useServiceArea(pickup).data?.maxErrandPurchase || LIMITS.amount;
  return useAppForm({
    schema: createErrandSchema(currency, maxErrandPurchase),
    defaultValues,
    draftKey: ERRAND_FORM_DRAFT_KEY,
    onSubmit: (values) => {
      setErrand(values);
      navigation.navigate('ErrandCheckout');
    },
  });
}
