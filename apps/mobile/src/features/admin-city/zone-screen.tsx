import type { AdminZone } from '@superapp/domain/contract/admin-city.ts';
import { createCircle, type Point } from '@superapp/domain/geo.ts';
import { getDefaultZoneSettings, insertVertex, isSimplePolygon } from '@superapp/domain/zones.ts';
import Eraser from 'lucide-react-native/icons/eraser';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useApiQuery } from '../../api/queries.ts';
import { useErrorTexts } from '../../i18n/error-texts.ts';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes.ts';
import type { MapMarker } from '../../platform/map.ts';
import { useServices } from '../../platform/services.ts';
import { Button, IconButton } from '../../ui/button.tsx';
import { DraftNotice } from '../../ui/draft-notice.tsx';
import { FormTextField } from '../../ui/form-fields.tsx';
import { Row } from '../../ui/layout.tsx';
import { MapScreen } from '../../ui/map-screen.tsx';
import { Notice } from '../../ui/notice.tsx';
import { BackButton, Screen } from '../../ui/screen.tsx';
import { EmptyState, QueryContent } from '../../ui/states.tsx';
import { SubmitButton } from '../../ui/submit-button.tsx';
import { Heading, Text } from '../../ui/text.tsx';
import { useIsWideLayout } from '../../ui/theme.ts';
import { useAppForm } from '../../ui/use-app-form.ts';
import { useAdminAction, useConsoleCountry } from '../admin/admin-queries.ts';
import { NEW_ZONE_PARAMS } from '../admin/routes.ts';
import { DashboardSkeleton } from '../back-office/dashboard-skeleton.tsx';
import { DeleteZoneButton } from './delete-zone-button.tsx';
import { TownSearch } from './town-search.tsx';
import { ZoneSettingFields } from './zone-fields.tsx';
import { convertFieldsToZone, convertZoneToFields, createZoneSchema, formatArea } from './zone-form.ts';
import { useZoneTexts } from './zone-texts.ts';

const INITIAL_VIEW_RADIUS_KM = 10;
const SUGGESTED_RADIUS_KM = 6;
const SUGGESTED_VERTEX_COUNT = 8;

function ZoneEditor({ zone, otherZones }: { zone: AdminZone | undefined; otherZones: AdminZone[] }): ReactNode {
  const translate = useZoneTexts();
  const translateError = useErrorTexts();
  const navigation = useAppNavigation();
  const { MapView } = useServices();
  const [{ code: country, currency, capital }] = useConsoleCountry();
  const createZone = useAdminAction('POST /admin/zones', { onSuccess: () => navigation.goBack() });
  const updateZone = useAdminAction('PUT /admin/zones/{zoneId}', { onSuccess: () => navigation.goBack() });
  const draftKey = `zone.${zone?.id ?? country}`;
  const savedFields = convertZoneToFields(zone ?? { name: '', area: [], ...getDefaultZoneSettings(country) });
  const form = useAppForm({
    schema: createZoneSchema(currency),
    defaultValues: savedFields,
    draftKey,
    onSubmit: (fields) =>
      zone
        ? updateZone.mutateAsync({ params: { zoneId: zone.id }, body: convertFieldsToZone(fields) })
        : createZone.mutateAsync({ body: { ...convertFieldsToZone(fields), country } }),
  });
  const { field, fieldState } = useController({ control: form.control, name: 'area' });
  const area = field.value;
  const isWideLayout = useIsWideLayout();
  const [isMapExpanded, setIsMapExpanded] = useState(false);
  // On a phone's small map the corners of a saved outline overlap, and a stray press would change it.
  const isOutlineEditable = isWideLayout || isMapExpanded || !zone;
  const [previousAreas, setPreviousAreas] = useState<Point[][]>([]);
  const [framedPoints, setFramedPoints] = useState(
    area.length >= 3 ? area : createCircle(capital, INITIAL_VIEW_RADIUS_KM, 4),
  );

  function changeArea(vertices: Point[]): void {
    setPreviousAreas([area, ...previousAreas]);
    field.onChange(vertices);
  }
  function undoAreaChange(): void {
    field.onChange(previousAreas[0]);
    setPreviousAreas(previousAreas.slice(1));
  }
  function suggestArea(center: Point, townName: string): void {
    changeArea(createCircle(center, SUGGESTED_RADIUS_KM, SUGGESTED_VERTEX_COUNT));
    setFramedPoints(createCircle(center, INITIAL_VIEW_RADIUS_KM, 4));
    if (!form.getValues('name')) form.setValue('name', townName);
  }

  const markers = area.map((point, index): MapMarker => ({
    id: [index, point.lat, point.lng].join(),
    kind: 'vertex',
    point,
    label: translate('removeCorner', { number: index + 1 }),
    onPress: () => changeArea(area.filter((vertex) => vertex !== point)),
    onDragEnd: (target) => changeArea(area.map((vertex) => (vertex === point ? target : vertex))),
  }));
  const isSelfIntersecting = area.length >= 3 && !isSimplePolygon(area);
  const submitError = fieldState.error && (area.length < 3 ? translate('tooFewCorners') : fieldState.error.message);
  const areaError = isSelfIntersecting ? translateError('area_self_intersects') : submitError;
  return (
    <MapScreen
      title={zone?.name ?? translate('newZone')}
      map={
        <MapView
          accessibilityLabel={translate('editorMap')}
          framedPoints={framedPoints}
          polygons={[
            ...otherZones.map(({ id, area: vertices }) => ({ id, vertices, isHighlighted: false })),
            { id: draftKey, vertices: area, isHighlighted: true },
          ]}
          markers={isOutlineEditable ? markers : []}
          onPress={(point) => (isOutlineEditable ? changeArea(insertVertex(area, point)) : setIsMapExpanded(true))}
        />
      }
      mapControls={
        <>
          <BackButton variant="floating" />
          <Row gap={8}>
            {!isWideLayout && !isMapExpanded && (
              <IconButton
                variant="floating"
                icon={Maximize2}
                label={translate('expandMap')}
                onPress={() => setIsMapExpanded(true)}
              />
            )}
            <IconButton
              variant="floating"
              icon={Undo2}
              label={translate('undo')}
              isDisabled={previousAreas.length === 0}
              onPress={undoAreaChange}
            />
            <IconButton
              variant="floating"
              icon={Eraser}
              label={translate('clearArea')}
              isDisabled={area.length === 0 || !isOutlineEditable}
              onPress={() => changeArea([])}
            />
          </Row>
        </>
      }
      footer={
        <>
          {areaError ? <Notice tone="danger" message={areaError} /> : null}
          {isMapExpanded ? (
            <Button label={translate('showSettings')} onPress={() => setIsMapExpanded(false)} />
          ) : (
            <SubmitButton form={form} label={translate('save')} />
          )}
        </>
      }
    >
      <Row gap={8}>
        <Heading variant="title" flex={1}>
          {zone?.name ?? translate('newZone')}
        </Heading>
        {area.length >= 3 && !isSelfIntersecting && <Text color="mutedText">{formatArea(area)}</Text>}
      </Row>
      <Notice tone="primary" message={translate(isOutlineEditable ? 'drawingHint' : 'editingHint')} />
      {!isMapExpanded && (
        <>
          <DraftNotice draftKey={draftKey} onDiscard={() => form.reset(savedFields)} />
          {!zone && <TownSearch country={country} onSelect={suggestArea} />}
          <FormTextField control={form.control} name="name" label={translate('name')} autoCapitalize="words" />
          <ZoneSettingFields control={form.control} currency={currency} />
          {zone && <DeleteZoneButton zone={zone} />}
        </>
      )}
    </MapScreen>
  );
}

export function ZoneScreen({ route: { params } }: ScreenProps<'AdminZone'>): ReactNode {
  const translate = useZoneTexts();
  const [{ code: country }] = useConsoleCountry();
  const query = useApiQuery('GET /admin/zones', { query: { country } });
  const zones = query.data?.items;
  const zone = zones?.find(({ id }) => id === params.zoneId);
  if (zones && (zone || params.zoneId === NEW_ZONE_PARAMS.zoneId))
    return <ZoneEditor zone={zone} otherZones={zones.filter((otherZone) => otherZone !== zone)} />;
  return (
    <Screen width="wide" title={translate('zone')}>
      <QueryContent query={query} skeleton={<DashboardSkeleton columns={[[300], [72, 72, 124]]} weights={[2, 1]} />}>
        {() => <EmptyState illustration="map" title={translate('notFound')} />}
      </QueryContent>
    </Screen>
  );
}
