import { ORDER_TYPES, type OrderType } from '@superapp/domain/enums.ts';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { useAppNavigation, type ScreenName } from '../../navigation/routes.ts';
import { selectedPointAtom } from '../../state/selected-address.ts';
import { splitIntoRows } from '../../ui/card-layout.tsx';
import { Illustration, type IllustrationName } from '../../ui/images.tsx';
import { Row, Stack, Touchable } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { useIsWideLayout } from '../../ui/theme.ts';
import { useServiceProblem } from '../addresses/use-service-area.ts';
import { useHomeTexts } from './texts.ts';

type ServiceName = OrderType | 'pay';

export const SERVICES = {
  delivery: { screen: 'Merchants', illustration: 'restaurant' },
  shop: { screen: 'Marketplace', illustration: 'shop' },
  ride: { screen: 'Ride', illustration: 'car' },
  errand: { screen: 'Errand', illustration: 'package' },
  cash: { screen: 'Cash', illustration: 'cash' },
  pay: { screen: 'PayAtShop', illustration: 'phone' },
} as const satisfies Record<ServiceName, { screen: ScreenName; illustration: IllustrationName }>;

/** An unavailable service still opens, because its screen gives the reason and accepts another address. */
function ServiceTile({ name }: { name: ServiceName }): ReactNode {
  const translate = useHomeTexts();
  const navigation = useAppNavigation();
  const isWideLayout = useIsWideLayout();
  const point = useAtomValue(selectedPointAtom);
  const orderType = name === 'pay' ? undefined : name;
  const isUnavailable = useServiceProblem(orderType && point, orderType) !== undefined;
  const { screen, illustration } = SERVICES[name];
  return (
    <Touchable
      onPress={() => navigation.navigate(screen)}
      flex={1}
      align="center"
      gap={2}
      paddingY={isWideLayout ? 20 : 12}
      background="surface"
      radius="card"
    >
      <Stack style={isUnavailable && { opacity: 0.4 }}>
        <Illustration name={illustration} size={isWideLayout ? 56 : 42} />
      </Stack>
      <Text variant="label" align="center">
        {translate(`service.${name}`)}
      </Text>
      {isUnavailable && (
        <Text variant="caption" align="center">
          {translate('unavailable')}
        </Text>
      )}
    </Touchable>
  );
}

export function ServiceTiles(): ReactNode {
  const rows = splitIntoRows<ServiceName>([...ORDER_TYPES, 'pay'], useIsWideLayout() ? 6 : 3);
  return (
    <Stack gap={10}>
      {rows.map((names, rowIndex) => (
        <Row key={rowIndex} gap={10} align="stretch">
          {names.map((name) => (
            <ServiceTile key={name} name={name} />
          ))}
        </Row>
      ))}
    </Stack>
  );
}
