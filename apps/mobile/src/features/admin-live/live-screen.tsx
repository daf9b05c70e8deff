import type { ReactNode } from 'react';
import { useIsWideLayout } from '../../ui/theme.ts';
import { ConsoleScreen } from '../admin/console-screen.tsx';
import { LiveMapPanel } from './live-map-panel.tsx';
import { OrderList } from './order-list.tsx';
import { useLiveTexts } from './texts.ts';

export function LiveScreen(): ReactNode {
  const translate = useLiveTexts();
  const sections = [{ label: translate('orders'), component: OrderList }];
  if (!useIsWideLayout()) sections.push({ label: translate('map'), component: LiveMapPanel });
  return <ConsoleScreen name="live" title={translate('title')} sections={sections} />;
}
