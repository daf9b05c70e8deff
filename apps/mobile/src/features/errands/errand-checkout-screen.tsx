import CircleDot from 'lucide-react-native/icons/circle-dot';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useCommonTexts } from '../../i18n/common-texts.ts';
import { joinDetails } from '../../i18n/formatters.ts';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes.ts';
import { Button } from '../../ui/button.tsx';
import { OrderPhoto } from '../../ui/images.tsx';
import { Row, Stack } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Screen } from '../../ui/screen.tsx';
import { EmptyState } from '../../ui/states.tsx';
import { Heading } from '../../ui/text.tsx';
import { CheckoutLayout } from '../checkout/checkout-layout.tsx';
import { useOrderPlacement } from '../checkout/use-order-placement.ts';
import { useErrandTexts } from './texts.ts';
import { useErrandDraft, type Errand } from './use-errand-draft.ts';

function ErrandCheckout({ errand, onPlaced }: { errand: Errand; onPlaced: () => void }): ReactNode {
  const translate = useErrandTexts();
  const translateCommon = useCommonTexts();
  const navigation = useAppNavigation();
  const { photoId, ...request } = errand;
  const { errandKind, pickup, dropoff, description, maxPurchase } = request;
  const placement = useOrderPlacement({ type: 'errand', request, attachments: { photoId }, onPlaced });
  return (
    <CheckoutLayout subtitle={translateCommon('orderType.errand')} placement={placement}>
      <Row justify="space-between">
        <Heading flex={1}>{translateCommon(`errandKind.${errandKind}`)}</Heading>
        <Button
          variant="tinted"
          size="small"
          icon={Pencil}
          label={translateCommon('edit')}
          onPress={() => navigation.popTo('Errand')}
        />
      </Row>
      <Stack background="surface" radius="card" paddingX={14} paddingY={4}>
        <ListRow icon={ClipboardList} title={description} />
        <ListRow
          icon={CircleDot}
          title={pickup.text}
          subtitle={joinDetails(translate('pickup', { context: errandKind }), pickup.note)}
        />
        <ListRow icon={MapPin} title={dropoff.text} subtitle={joinDetails(translate('dropoff'), dropoff.note)} />
      </Stack>
      {photoId ? <OrderPhoto photoUrl={`/photos/${photoId}`} label={translate('photoPreview')} /> : null}
      {maxPurchase !== undefined && <Notice message={translate('maxPurchaseHint')} />}
    </CheckoutLayout>
  );
}

export function ErrandCheckoutScreen({ navigation }: ScreenProps<'ErrandCheckout'>): ReactNode {
  const translate = useErrandTexts();
  const [errand, setErrand] = useErrandDraft();
  if (errand) return <ErrandCheckout errand={errand} onPlaced={() => setErrand(undefined)} />;
  return (
    <Screen title={translate('title')}>
      <EmptyState
        illustration="package"
        title={translate('emptyTitle')}
        action={{ label: translate('start'), onPress: () => navigation.popTo('Errand') }}
      />
    </Screen>
  );
}
