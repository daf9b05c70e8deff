import type * as GazetteerModule from '@superapp/domain/gazetteer.ts';
import type { ComponentType } from 'react';
import { createLazyComponent } from './lazy-component.tsx';

let gazetteer: typeof GazetteerModule | undefined;

/**
 * A lazy component whose modules can call `getGazetteer`. They must not import the gazetteer, because the web export
 * moves every module that two chunks share into a chunk that is downloaded at start-up.
 */
export function createLazyGazetteerComponent<Props extends object>(
  loadComponent: () => Promise<ComponentType<Props>>,
): ComponentType<Props> {
  return createLazyComponent(async () => {
    gazetteer ??= await import('@superapp/domain/gazetteer.ts');
    return loadComponent();
  });
}

export function getGazetteer(): typeof GazetteerModule {
  if (!gazetteer) throw new Error('getGazetteer was called outside a createLazyGazetteerComponent component');
  return gazetteer;
}
