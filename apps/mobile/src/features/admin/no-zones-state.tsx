import type { ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/routes.ts';
import { EmptyState } from '../../ui/states.tsx';
import { NEW_ZONE_PARAMS } from './routes.ts';
import { useAdminTexts } from './texts.ts';

export function NoZonesState(): ReactNode {
  const translate = useAdminTexts();
  const navigation = useAppNavigation();
  return (
    <EmptyState
      illustration="map"
      title={translate('noZones')}
      message={translate('noZonesHint')}
      action={{ label: translate('drawFirstZone'), onPress: () => navigation.navigate('AdminZone', NEW_ZONE_PARAMS) }}
    />
  );
}
