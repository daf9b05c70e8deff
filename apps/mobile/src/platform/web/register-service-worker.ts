/** The worker downloads the whole app, which must not compete with the first screen. */
const REGISTRATION_DELAY_MS = 10_000;

/** Lets the exported app start without a connection. Metro's development server has no worker. */
export function registerServiceWorker(delayMs = REGISTRATION_DELAY_MS): void {
  if (process.env.NODE_ENV !== 'production' || !('serviceWorker' in navigator)) return;
  const basePath = process.env.EXPO_BASE_URL ?? '';
  function requestRegistration(): void {
    navigator.serviceWorker
      .register(`${basePath}/sw.js`, { scope: basePath || '/' })
      .catch(() => window.addEventListener('online', requestRegistration, { once: true }));
  }
  setTimeout(requestRegistration, delayMs);
}
