import type { AppServices } from '../platform/services.ts';
import { SIGNED_OUT_TOKEN_STORAGE_KEY } from '../state/persistence.ts';
import { createApiClient } from './api-client.ts';
import { isTransientError } from './api-error.ts';

/** Revokes the session that was last signed out on this device, unless the server has already confirmed that. */
export async function sendPendingRevocation(services: AppServices): Promise<void> {
  const token = await services.secureStorage.getItem(SIGNED_OUT_TOKEN_STORAGE_KEY);
  if (!token) return;
  try {
    await createApiClient({ services, token, onUnauthenticated: () => undefined }).request('POST /auth/sign-out');
  } catch (error) {
    if (isTransientError(error)) return;
  }
  await services.secureStorage.removeItem(SIGNED_OUT_TOKEN_STORAGE_KEY);
}

/**
 * The signed-out scope then sends the revocation. The token is kept until the server is reachable, because its session
 * receives push notifications until then.
 */
export function scheduleRevocation(services: AppServices, token: string): Promise<void> {
  return services.secureStorage.setItem(SIGNED_OUT_TOKEN_STORAGE_KEY, token);
}
