import { useIsFocused } from '@react-navigation/native';
import type { Workload } from '@superapp/domain/contract/admin-orders.ts';
import type { AuditEntry } from '@superapp/domain/contract/audit.ts';
import { getCountry, type Country, type CountryCode } from '@superapp/domain/countries.ts';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { hasErrorCode } from '../../api/api-error.ts';
import {
  useIdempotentMutation,
  type ApiMutation,
  type IdempotentRouteKey,
  type MutationOptions,
} from '../../api/mutations.ts';
import { useApiQuery, type ApiQueryOptions } from '../../api/queries.ts';
import { useDraft } from '../../state/drafts.ts';
import { useCountry } from '../../state/session.ts';
import { useShowToast } from '../../ui/toast.tsx';
import { useAuditTexts } from './audit-texts.ts';

const POLL_INTERVAL_MS = 5000;

/** The country that the console shows. It is independent of the admin's own. */
export function useConsoleCountry(): [Country, (code: CountryCode) => void] {
  const [code, setCode] = useDraft('consoleCountry', useCountry().code);
  return [getCountry(code), setCode];
}

/** Refetches a query periodically while its screen is visible. */
export function usePollingOptions(): ApiQueryOptions {
  return { refetchInterval: useIsFocused() && POLL_INTERVAL_MS };
}

/** Returns a function that gives a country's numbers of flagged orders and pending applications. */
export function useWorkloads(): (country: CountryCode) => Workload {
  const { data } = useApiQuery('GET /admin/workload', {}, { refetchInterval: POLL_INTERVAL_MS });
  return (country) =>
    data?.items.find((workload) => workload.country === country) ?? {
      country,
      flaggedOrderCount: 0,
      applicationCount: 0,
    };
}

export function useConsoleWorkload(): Workload {
  const [country] = useConsoleCountry();
  return useWorkloads()(country.code);
}

export function useRefreshConsole(): () => void {
  const queryClient = useQueryClient();
  return useCallback(
    () =>
      void queryClient.invalidateQueries({
        predicate: ({ queryKey }) => String(queryKey[0]).startsWith('GET /admin/'),
      }),
    [queryClient],
  );
}

/** An admin write. It confirms itself in the words of the audit log, and refreshes the console. */
export function useAdminAction<Key extends Extract<IdempotentRouteKey, `${string} /admin/${string}`>>(
  routeKey: Key,
  { onSuccess, onError }: MutationOptions<Key> = {},
): ApiMutation<Key> {
  const translate = useAuditTexts();
  const showToast = useShowToast();
  const refreshConsole = useRefreshConsole();
  return useIdempotentMutation(routeKey, {
    onSuccess: (entry, input) => {
      refreshConsole();
      showToast(translate((entry as AuditEntry).action));
      onSuccess?.(entry, input);
    },
    onError: (error) => {
      // A refusal usually means that the screen is out of date.
      if (!hasErrorCode(error, 'offline', 'network_error')) refreshConsole();
      onError?.(error);
    },
  });
}
