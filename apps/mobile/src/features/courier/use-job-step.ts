import type { RouteBody, RouteInput } from '@superapp/domain/contract/index.ts';
import type { Order } from '@superapp/domain/contract/order-schemas.ts';
import { requiresConnection, type CourierStep } from '@superapp/domain/order-types.ts';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useRef } from 'react';
import { ApiError } from '../../api/api-error.ts';
import { useApiClient } from '../../api/connection.ts';
import { refetchAfterConflict, useOrderCommand } from '../../api/orders.ts';
import { useQueuedMutation, useQueuedWrites } from '../../api/queued-mutations.ts';
import type { QueuedWrite } from '../../api/queued-write.ts';
import { useJobTexts } from './job-texts.ts';

type StepRouteKey<Step extends CourierStep> = `POST /orders/{orderId}/${Step}`;

/** The job's unapplied steps and photos. */
export function useJobWrites(orderId: string): QueuedWrite[] {
  return useQueuedWrites(({ group }) => group === orderId);
}

/** Records a step with its time. It is queued unless the courier must not act before the server has confirmed it. */
export function useJobStep<Step extends CourierStep>(
  order: Order,
  step: Step,
  onSuccess?: () => void,
): UseMutationResult<unknown, Error, RouteBody<StepRouteKey<Step>>> {
  const translate = useJobTexts();
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const hasUnsentSteps = useJobWrites(order.id).some(({ status }) => status !== 'sending');
  const firstAttemptAt = useRef<string>(undefined);
  const routeKey: StepRouteKey<CourierStep> = `POST /orders/{orderId}/${step}`;
  const directCommand = useOrderCommand(routeKey);
  const queuedCommand = useQueuedMutation(routeKey, {
    describe: () => ({
      label: translate(`queued.${step as CourierStep}`, { number: order.number }),
      group: order.id,
      correctionPath: `/jobs/${order.id}`,
      replacesRefused: true,
    }),
    onError: (error) => refetchAfterConflict(queryClient, error),
  });

  function sendStep(fields: RouteBody<StepRouteKey<Step>>): Promise<unknown> {
    // A repeated direct request must be identical, to reuse its idempotency key.
    const occurredAt = (firstAttemptAt.current ??= new Date(apiClient.getServerTimeMs()).toISOString());
    const input = { params: { orderId: order.id }, body: { ...(fields as object), occurredAt } } as RouteInput<
      typeof routeKey
    >;
    if (!requiresConnection(order, step)) return queuedCommand.mutateAsync(input);
    if (hasUnsentSteps) throw new ApiError('offline', `step=${step} must follow the queued steps of its order`);
    return directCommand.mutateAsync(input);
  }
  return useMutation({ networkMode: 'always', gcTime: 0, mutationFn: sendStep, onSuccess });
}
