import type { ReactNode } from 'react';
import { Row, Stack } from '../../ui/layout.tsx';
import { useIsWideLayout } from '../../ui/theme.ts';
import { ConsoleScreen } from '../admin/console-screen.tsx';
import { LiveMapPanel } from './live-map-panel.tsx';
import { OrderList } from './order-list.tsx';
import { useLiveTexts } from './texts.ts';

function WideBoard(): ReactNode {
  return (
    <Row flex={1} align="stretch">
      <Stack flex={2}>
        <OrderList />
      </Stack>
      <Stack flex={3}>
        <LiveMapPanel />
      </Stack>
    </Row>
  );
}

export function LiveScreen(): ReactNode {
  const translate = useLiveTexts();
  const sections = useIsWideLayout()
    ? [{ label: translate('orders'), component: WideBoard }]
    : [
        { label: translate('orders'), component: OrderList },
        { label: translate('map'), component: LiveMapPanel },
      ];
  return <ConsoleScreen name="live" title={translate('title')} sections={sections} />;
}
