import type { ReactNode } from 'react';
import { joinDetails } from '../../i18n/formatters.ts';
import { useServices } from '../../platform/services.ts';
import { Stack } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Screen } from '../../ui/screen.tsx';
import { useShowErrorToast } from '../../ui/toast.tsx';
import { useAccountTexts } from './texts.ts';

const CREDITS = [
  { source: 'GeoNames', subject: 'creditPlaces', licence: 'CC BY 4.0', url: 'https://www.geonames.org' },
  {
    source: 'Countries States Cities Database',
    subject: 'creditPlaces',
    licence: 'ODbL 1.0',
    url: 'https://github.com/dr5hn/countries-states-cities-database',
  },
  {
    source: 'OpenFreeMap, © OpenMapTiles, © OpenStreetMap contributors',
    subject: 'creditMap',
    licence: 'ODbL 1.0',
    url: 'https://www.openstreetmap.org/copyright',
  },
  { source: 'Natural Earth', subject: 'creditBorders', licence: null, url: 'https://www.naturalearthdata.com' },
  {
    source: 'Fluent Emoji, © Microsoft',
    subject: 'creditIllustrations',
    licence: 'MIT',
    url: 'https://github.com/microsoft/fluentui-emoji',
  },
  { source: 'Lucide', subject: 'creditIcons', licence: 'ISC', url: 'https://lucide.dev' },
  {
    source: 'Plus Jakarta Sans',
    subject: 'creditTypeface',
    licence: 'OFL 1.1',
    url: 'https://github.com/tokotype/PlusJakartaSans',
  },
] as const;

export function CreditsScreen(): ReactNode {
  const translate = useAccountTexts();
  const services = useServices();
  const showErrorToast = useShowErrorToast();
  return (
    <Screen title={translate('credits')}>
      <Stack>
        {CREDITS.map(({ source, subject, licence, url }) => (
          <ListRow
            key={source}
            title={source}
            subtitle={joinDetails(translate(subject), licence)}
            onPress={() => void services.openUrl(url).catch(showErrorToast)}
          />
        ))}
      </Stack>
    </Screen>
  );
}
