import { lazy, useState, type ComponentType, type ReactNode } from 'react';

const failedChunkResets = new Set<() => void>();

/**
 * Like `React.lazy`, but a chunk that failed to download is requested again after `resetFailedChunks`. If
 * `getLoadedComponent` returns the component, it renders without suspending.
 */
export function createLazyComponent<Props extends object>(
  loadComponent: () => Promise<ComponentType<Props>>,
  getLoadedComponent?: () => ComponentType<Props> | undefined,
): ComponentType<Props> {
  let Loader = createLoader();

  function createLoader(): ComponentType<Props> {
    return lazy(async () => {
      try {
        return { default: await loadComponent() };
      } catch (error) {
        failedChunkResets.add(() => (Loader = createLoader()));
        throw error;
      }
    });
  }

  return function LazyComponent(props: Props): ReactNode {
    // Chosen once per mount, because a change of the element's type would reset its state.
    const [Component] = useState(() => getLoadedComponent?.() ?? Loader);
    return <Component {...props} />;
  };
}

export function resetFailedChunks(): void {
  failedChunkResets.forEach((resetChunk) => resetChunk());
  failedChunkResets.clear();
}
