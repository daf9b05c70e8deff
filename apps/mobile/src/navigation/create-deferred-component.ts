import type { ComponentType } from 'react';
import { createLazyComponent } from '../platform/lazy-component.tsx';

type DeferredComponents = typeof import('./deferred-components.ts');

let loadedComponents: DeferredComponents | undefined;

export async function loadDeferredComponents(): Promise<DeferredComponents> {
  loadedComponents ??= await import('./deferred-components.ts');
  return loadedComponents;
}

/** Refers to an export of `deferred-components.ts` without adding it to the code that loads at start. */
export function createDeferredComponent<Name extends keyof DeferredComponents>(name: Name): DeferredComponents[Name] {
  return createLazyComponent(
    async () => (await loadDeferredComponents())[name] as ComponentType,
    () => loadedComponents?.[name] as ComponentType | undefined,
  ) as DeferredComponents[Name];
}
