import { lazy, type ComponentType, type ReactNode } from 'react';

const failedChunkResets = new Set<() => void>();
const loadersByComponent = new WeakMap<object, () => Promise<unknown>>();

/** Like `React.lazy`, but a chunk that failed to download is requested again after `resetFailedChunks`. */
export function createLazyComponent<Props extends object>(
  loadComponent: () => Promise<ComponentType<Props>>,
): ComponentType<Props> {
  let Component = createLoader();

  function createLoader(): ComponentType<Props> {
    return lazy(async () => {
      try {
        return { default: await loadComponent() };
      } catch (error) {
        failedChunkResets.add(() => (Component = createLoader()));
        throw error;
      }
    });
  }

  function LazyComponent(props: Props): ReactNode {
    return <Component {...props} />;
  }
  loadersByComponent.set(LazyComponent, loadComponent);
  return LazyComponent;
}

/** Downloads the chunks of lazy components. A failure is ignored, because the first render requests the chunk again. */
export function preloadComponents(components: readonly object[]): void {
  void Promise.allSettled(components.map(async (component) => loadersByComponent.get(component)?.()));
}

export function resetFailedChunks(): void {
  failedChunkResets.forEach((resetChunk) => resetChunk());
  failedChunkResets.clear();
}
