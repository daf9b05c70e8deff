import type { AdminZone } from '@superapp/domain/contract/admin-city.ts';
import { getCountry } from '@superapp/domain/countries.ts';
import { formatMoney, formatRate } from '@superapp/domain/money.ts';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../api/queries.ts';
import { useCommonTexts } from '../../i18n/common-texts.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { useServices } from '../../platform/services.ts';
import { Badge } from '../../ui/badge.tsx';
import { Button } from '../../ui/button.tsx';
import { Icon } from '../../ui/icon.tsx';
import { Row, Stack, Touchable } from '../../ui/layout.tsx';
import { ScrollArea } from '../../ui/scroll-area.tsx';
import { SplitView } from '../../ui/split-view.tsx';
import { QueryPlaceholder } from '../../ui/states.tsx';
import { Text } from '../../ui/text.tsx';
import { SCREEN_MARGIN, useIsWideLayout } from '../../ui/theme.ts';
import { useConsoleCountry } from '../admin/admin-queries.ts';
import { NoZonesState } from '../admin/no-zones-state.tsx';
import { NEW_ZONE_PARAMS } from '../admin/routes.ts';
import { DashboardSkeleton } from '../back-office/dashboard-skeleton.tsx';
import { formatArea } from './zone-form.ts';
import { useZoneTexts } from './zone-texts.ts';

function ZoneCard({ zone }: { zone: AdminZone }): ReactNode {
  const translate = useZoneTexts();
  const translateCommon = useCommonTexts();
  const navigation = useAppNavigation();
  const summary = translate('summary', {
    area: formatArea(zone.area),
    fee: formatMoney(zone.tariffs.delivery.base, getCountry(zone.country).currency),
    share: formatRate(zone.courierShareBps),
  });
  return (
    <Touchable
      onPress={() => navigation.navigate('AdminZone', { zoneId: zone.id })}
      border="border"
      radius="card"
      padding={16}
      gap={8}
    >
      <Row>
        <Text variant="heading" flex={1}>
          {zone.name}
        </Text>
        <Icon icon={ChevronRight} color="mutedText" />
      </Row>
      <Text variant="caption">{summary}</Text>
      <Row wrap gap={4}>
        {zone.services.length === 0 && <Badge tone="danger" label={translate('noServices')} />}
        {zone.services.map((service) => (
          <Badge key={service} tone="primary" label={translateCommon(`orderType.${service}`)} />
        ))}
      </Row>
    </Touchable>
  );
}

export function ZoneOverview(): ReactNode {
  const translate = useZoneTexts();
  const navigation = useAppNavigation();
  const isWideLayout = useIsWideLayout();
  const { MapView } = useServices();
  const [{ code: country }] = useConsoleCountry();
  const query = useApiQuery('GET /admin/zones', { query: { country } });
  const zones = query.data?.items;
  if (!zones)
    return (
      <QueryPlaceholder
        query={query}
        skeleton={<DashboardSkeleton columns={[[116, 116], [480]]} weights={[2, 3]} paddingX={SCREEN_MARGIN} />}
      />
    );
  if (zones.length === 0) return <NoZonesState />;

  const zoneList = (
    <Stack gap={12}>
      {zones.map((zone) => (
        <ZoneCard key={zone.id} zone={zone} />
      ))}
      <Button
        icon={Plus}
        label={translate('newZone')}
        onPress={() => navigation.navigate('AdminZone', NEW_ZONE_PARAMS)}
      />
    </Stack>
  );
  if (!isWideLayout)
    return <ScrollArea contentContainerStyle={{ padding: SCREEN_MARGIN, paddingTop: 0 }}>{zoneList}</ScrollArea>;
  return (
    <SplitView panel={zoneList}>
      <Stack
        flex={1}
        radius="card"
        border="border"
        style={{ overflow: 'hidden', margin: SCREEN_MARGIN, marginTop: 4, marginLeft: 0 }}
      >
        <MapView
          accessibilityLabel={translate('overviewMap')}
          framedPoints={zones.flatMap(({ area }) => area)}
          polygons={zones.map(({ id, area }) => ({ id, vertices: area, isHighlighted: true }))}
        />
      </Stack>
    </SplitView>
  );
}
