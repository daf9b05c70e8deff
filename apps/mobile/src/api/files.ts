import type { Contract, RouteKey } from '@superapp/domain/contract/index.ts';
import type { UntypedRouteInput } from '@superapp/domain/http-request.ts';
import { useState } from 'react';
import { useServices } from '../platform/services.ts';
import { useApiClient } from './connection.ts';
import { useOnlineMutation, type ApiMutation, type MutationOptions } from './mutations.ts';

type RouteKeyWith<Shape> = { [Key in RouteKey]: Contract[Key] extends Shape ? Key : never }[RouteKey];
export type DownloadRouteKey = RouteKeyWith<{ response: 'binary' }>;

/** Sends a file as the request body. `progress` is the fraction of its bytes that have left the device. */
export function useUpload<Key extends RouteKeyWith<{ binaryBody: object }>>(
  routeKey: Key,
  options: MutationOptions<Key> = {},
): ApiMutation<Key> & { progress: number } {
  const apiClient = useApiClient();
  const [progress, setProgress] = useState(0);
  function sendFile<Result>(key: RouteKey, input: UntypedRouteInput): Promise<Result> {
    setProgress(0);
    return apiClient.requestUntyped(key, { ...input, onUploadProgress: setProgress });
  }
  return { ...useOnlineMutation(sendFile, routeKey, options), progress };
}

/** Saves a route's response as a file: a download on the web, the share sheet on phones. */
export function useDownload<Key extends DownloadRouteKey>(
  routeKey: Key,
  fileName: string,
  options: MutationOptions<Key> = {},
): ApiMutation<Key> {
  const apiClient = useApiClient();
  const { saveFile } = useServices();
  async function downloadFile<Result>(key: RouteKey, input: UntypedRouteInput): Promise<Result> {
    const bytes = await apiClient.requestUntyped<Uint8Array>(key, { ...input, hasBinaryResponse: true });
    return (await saveFile({ name: fileName, bytes })) as Result;
  }
  return useOnlineMutation(downloadFile, routeKey, options);
}
