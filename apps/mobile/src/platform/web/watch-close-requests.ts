declare const CloseWatcher: (new (options: { signal: AbortSignal }) => EventTarget) | undefined;

/**
 * Reports Android's Back button and gesture instead of leaving the screen, where the browser has `CloseWatcher`. The
 * browser's own Back and Forward buttons navigate, and are reported too.
 */
export function watchCloseRequests(listener: () => void): () => void {
  const controller = new AbortController();
  const { signal } = controller;
  window.addEventListener('popstate', listener, { signal });
  if (typeof CloseWatcher !== 'undefined') {
    new CloseWatcher({ signal }).addEventListener('close', listener);
    // react-native-web closes the top modal when Escape is released, so the watcher must ignore that key.
    window.addEventListener('keydown', (event) => event.key === 'Escape' && event.preventDefault(), {
      signal,
      capture: true,
    });
  }
  return () => controller.abort();
}
