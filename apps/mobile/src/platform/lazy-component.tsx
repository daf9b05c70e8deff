import { lazy, type ComponentType, type ReactNode } from 'react';

const failedChunkResets = new Set<() => void>();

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

  return function LazyComponent(props: Props): ReactNode {
    return <Component {...props} />;
  };
}

export function resetFailedChunks(): void {
  failedChunkResets.forEach((resetChunk) => resetChunk());
  failedChunkResets.clear();
}
