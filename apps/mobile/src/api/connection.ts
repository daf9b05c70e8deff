import type { ChannelDataByPrefix, ChannelPrefix } from '@superapp/domain/contract/realtime.ts';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState, useSyncExternalStore } from 'react';
import { createRequiredContext } from '../platform/create-required-context.ts';
import type { ApiClient } from './api-client.ts';
import type { IdempotentSender } from './idempotent-sender.ts';
import type { ConnectionStatus, RealtimeClient } from './realtime-client.ts';
import type { WriteQueue } from './write-queue.ts';

/** The clients of one session. */
export interface Connection {
  apiClient: ApiClient;
  realtimeClient: RealtimeClient;
  sendIdempotentRequest: IdempotentSender;
  writeQueue: WriteQueue;
}

export const [ConnectionContext, useConnection] = createRequiredContext<Connection>('ConnectionContext');

export function useApiClient(): ApiClient {
  return useConnection().apiClient;
}

/** Subscribes while mounted and `id` is not null. */
export function useChannel<Prefix extends ChannelPrefix>(
  prefix: Prefix,
  id: string | null,
  listener: (data: ChannelDataByPrefix[Prefix]) => void,
): void {
  const { realtimeClient } = useConnection();
  const handleData = useEffectEvent(listener);
  useEffect(
    () => (id === null ? undefined : realtimeClient.subscribe(prefix, id, (data) => handleData(data))),
    [realtimeClient, prefix, id],
  );
}

export function useConnectionStatus(): ConnectionStatus {
  const { realtimeClient } = useConnection();
  return useSyncExternalStore(realtimeClient.subscribeToStatus, realtimeClient.getStatus);
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

export function useIsInForeground(): boolean {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}

/** The server's time in epoch milliseconds. The caller re-renders every `intervalMs`, so use it in leaf components. */
export function useServerTimeMs(intervalMs = 1000): number {
  const apiClient = useApiClient();
  const [nowMs, setNowMs] = useState(apiClient.getServerTimeMs);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(apiClient.getServerTimeMs()), intervalMs);
    return () => clearInterval(timer);
  }, [apiClient, intervalMs]);
  return nowMs;
}
