import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator, type DimensionValue } from 'react-native';
import { ApiError, hasErrorCode } from '../api/api-error.ts';
import { useCommonTexts } from '../i18n/common-texts.ts';
import { useDescribeError } from '../i18n/describe-error.ts';
import { Button } from './button.tsx';
import { Illustration, type IllustrationName } from './images.tsx';
import { Row, Stack, type BoxProps } from './layout.tsx';
import type { Action } from './notice.tsx';
import { Heading, Text } from './text.tsx';
import { useColors } from './theme.ts';

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message?: string;
  action?: Action;
}

export function EmptyState({ illustration, title, message, action }: EmptyStateProps): ReactNode {
  return (
    <Stack align="center" justify="center" gap={16} paddingX={24} paddingY={32} style={{ flexGrow: 1 }}>
      <Stack background="surface" radius="pill" padding={24}>
        <Illustration name={illustration} size={64} />
      </Stack>
      <Stack gap={4} style={{ maxWidth: 340 }}>
        <Heading align="center">{title}</Heading>
        {message ? (
          <Text color="mutedText" align="center">
            {message}
          </Text>
        ) : null}
      </Stack>
      {action && <Button variant="tinted" size="small" {...action} />}
    </Stack>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
  const translate = useCommonTexts();
  const describeError = useDescribeError();
  return (
    <EmptyState
      illustration={hasErrorCode(error, 'offline', 'network_error') ? 'offline' : 'warning'}
      title={translate('errorTitle')}
      message={describeError(error)}
      action={{ label: translate('retry'), onPress: onRetry }}
    />
  );
}

/** For waits whose content has no known shape. Data screens show skeletons instead. */
export function LoadingState(): ReactNode {
  const translate = useCommonTexts();
  return (
    <Stack flex={1} justify="center" padding={16}>
      <ActivityIndicator aria-label={translate('loading')} size="large" color={useColors().primary} />
    </Stack>
  );
}

export function Skeleton({ width, height }: { width?: DimensionValue; height: number }): ReactNode {
  return <Stack background="surface" radius={height > 32 ? 'card' : 'badge'} style={{ width, height }} />;
}

/** Announces its skeletons as one loading indicator. */
export function SkeletonGroup(props: BoxProps & { children: ReactNode }): ReactNode {
  const translate = useCommonTexts();
  return <Stack role="progressbar" accessible aria-label={translate('loading')} {...props} />;
}

export function SkeletonRows({ rowCount = 5 }: { rowCount?: number }): ReactNode {
  return (
    <SkeletonGroup gap={20} paddingY={8}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} gap={12}>
          <Skeleton width={56} height={56} />
          <Stack flex={1} gap={8}>
            <Skeleton width="65%" height={16} />
            <Skeleton width="40%" height={12} />
          </Stack>
        </Row>
      ))}
    </SkeletonGroup>
  );
}

export type QueryState<Data> = Pick<UseQueryResult<Data>, 'data' | 'error' | 'isPaused'> & {
  refetch: () => Promise<unknown>;
};

interface QueryPlaceholderProps<Data> {
  query: QueryState<Data>;
  skeleton?: ReactNode;
}

/** The error, offline or skeleton state of a query that has no data. */
export function QueryPlaceholder<Data>({ query, skeleton = <SkeletonRows /> }: QueryPlaceholderProps<Data>): ReactNode {
  // Each periodic refetch clears `query.error`, which would bring the skeleton back.
  const [lastError, setLastError] = useState(query.error);
  if (query.error && query.error !== lastError) setLastError(query.error);
  const [isRetrying, setIsRetrying] = useState(false);
  function retryQuery(): void {
    setIsRetrying(true);
    void query.refetch().finally(() => setIsRetrying(false));
  }

  if (query.isPaused)
    return <ErrorState error={new ApiError('offline', 'The query is paused while offline')} onRetry={retryQuery} />;
  return lastError && !isRetrying ? <ErrorState error={lastError} onRetry={retryQuery} /> : skeleton;
}

/** Renders cached or fresh data as soon as there is any, and `QueryPlaceholder` until then. */
export function QueryContent<Data>({
  query,
  skeleton,
  children,
}: QueryPlaceholderProps<Data> & { children: (data: Data) => ReactNode }): ReactNode {
  return query.data === undefined ? <QueryPlaceholder query={query} skeleton={skeleton} /> : children(query.data);
}
