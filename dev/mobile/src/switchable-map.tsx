import type { MapViewProps } from '@superapp/mobile/platform/map.ts';
import { LazyMap } from '@superapp/mobile/platform/web/lazy-views.tsx';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { hasStreetMapAtom } from './dev-state.ts';

export function SwitchableMap(props: MapViewProps): ReactNode {
  return <LazyMap {...props} isOffline={!useAtomValue(hasStreetMapAtom)} />;
}
