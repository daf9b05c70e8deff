import type { CourierState } from '@superapp/domain/contract/couriers.ts';
import type { RouteBody } from '@superapp/domain/contract/index.ts';
import type { Point } from '@superapp/domain/geo.ts';
import { useMutation, useQueryClient, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useUser } from '../state/session.ts';
import { useApiClient } from './connection.ts';
import { createQueryKey, useApiQuery } from './queries.ts';

type CourierStateUpdate = RouteBody<'PUT /courier/state'>;

export function getCourierPoint(state: CourierState | undefined): Point | undefined {
  return state && state.lat !== null && state.lng !== null ? { lat: state.lat, lng: state.lng } : undefined;
}

export function useOwnCourierState(): UseQueryResult<CourierState> {
  return useApiQuery('GET /couriers/{courierId}/state', { params: { courierId: useUser().id } }, { isPersisted: true });
}

/** Updates are sent one at a time, so the last one wins. */
export function useUpdateCourierState(): UseMutationResult<CourierState, Error, CourierStateUpdate> {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const stateKey = createQueryKey('GET /couriers/{courierId}/state', { params: { courierId: useUser().id } });
  return useMutation({
    scope: { id: 'courierState' },
    networkMode: 'always',
    gcTime: 0,
    mutationFn: (body: CourierStateUpdate) => apiClient.request('PUT /courier/state', { body }),
    onSuccess: async (state) => {
      await queryClient.cancelQueries({ queryKey: stateKey });
      queryClient.setQueryData(stateKey, state);
    },
  });
}
