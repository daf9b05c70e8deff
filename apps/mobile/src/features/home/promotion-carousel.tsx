import type { Promotion } from '@superapp/domain/contract/catalogue.ts';
import { formatMoney } from '@superapp/domain/money.ts';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../api/queries.ts';
import { useLanguage } from '../../i18n/i18n.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { Badge } from '../../ui/badge.tsx';
import { CardCollection, useColumnCount } from '../../ui/card-layout.tsx';
import { Illustration } from '../../ui/images.tsx';
import { Row, Stack, Touchable } from '../../ui/layout.tsx';
import { Skeleton } from '../../ui/states.tsx';
import { Text } from '../../ui/text.tsx';
import { useShowToast } from '../../ui/toast.tsx';
import { usePromoCode } from '../checkout/use-promo-code.ts';
import { SERVICES } from './service-tiles.tsx';
import { useHomeTexts } from './texts.ts';

const CARD_WIDTH = 308;
const MIN_COLUMN_WIDTH = 390;
const CARD_STYLES = {
  percent: { background: 'primary', color: 'onPrimary', codeTone: 'highlight', illustration: 'celebration' },
  fixed: { background: 'highlightTint', color: 'highlight', codeTone: 'neutral', illustration: 'gift' },
  free_delivery: { background: 'primaryTint', color: 'primary', codeTone: 'highlight', illustration: 'scooter' },
} as const;

function PromotionCard({ promotion }: { promotion: Promotion }): ReactNode {
  const translate = useHomeTexts();
  const language = useLanguage();
  const navigation = useAppNavigation();
  const showToast = useShowToast();
  const [, setPromoCode] = usePromoCode();
  const { code, title, minSubtotal, currency, orderTypes } = promotion;
  const { background, color, codeTone, illustration } = CARD_STYLES[promotion.kind];

  function applyPromotion(): void {
    setPromoCode({ text: code, isApplied: true });
    showToast(translate('promotionSaved', { code }));
    navigation.navigate(SERVICES[orderTypes[0] ?? 'delivery'].screen);
  }

  return (
    <Touchable
      onPress={applyPromotion}
      direction="row"
      gap={12}
      padding={16}
      background={background}
      radius="card"
      style={{ flexGrow: 1 }}
    >
      <Stack flex={1}>
        <Text variant="heading" color={color}>
          {title[language]}
        </Text>
        <Text variant="caption" color={color}>
          {minSubtotal > 0
            ? translate('promotionMinimum', { amount: formatMoney(minSubtotal, currency) })
            : translate('promotionHint')}
        </Text>
        <Row style={{ paddingTop: 8 }}>
          <Badge tone={codeTone} label={code} />
        </Row>
      </Stack>
      <Illustration name={illustration} size={56} />
    </Touchable>
  );
}

export function PromotionCarousel(): ReactNode {
  const columnCount = useColumnCount(MIN_COLUMN_WIDTH);
  const { data, isLoading } = useApiQuery('GET /promotions', {}, { isPersisted: true });
  const promotions = data?.items ?? [];
  if (isLoading) return <Skeleton height={106} />;
  if (promotions.length === 0) return null;
  return (
    <CardCollection cardWidth={CARD_WIDTH} columnCount={columnCount}>
      {promotions.map((promotion) => (
        <PromotionCard key={promotion.id} promotion={promotion} />
      ))}
    </CardCollection>
  );
}
