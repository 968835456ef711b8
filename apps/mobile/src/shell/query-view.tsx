import { isRefusal, problem } from '@food-delivery/contract';
import Lock from 'lucide-react-native/icons/lock';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../i18n/describe-error';
import { EmptyState } from '../ui/empty-state';
import { ErrorState } from '../ui/error-state';
import { SkeletonList } from '../ui/skeleton';

export interface QueryState<Data> {
  data: Data | undefined;
  error: Error | null;
  isPaused: boolean;
  refetch: () => unknown;
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** The loading, offline, refused and failed states of a query. Data from the cache shows at once. */
export function QueryView<Data>({
  query,
  skeleton = <SkeletonList />,
  children,
}: QueryViewProps<Data>) {
  const { t } = useTranslation();
  const { data, error, isPaused, refetch } = query;

  // A refusal outranks the cache: the person's rights may have ended since it was filled.
  if (isRefusal(error)) {
    const icon = error.status === 403 ? Lock : SearchX;
    return (
      <EmptyState
        icon={icon}
        tone="neutral"
        title={t('errors.refused')}
        message={describeError(error)}
      />
    );
  }
  if (data !== undefined) return children(data);
  if (isPaused) {
    return (
      <EmptyState
        icon={WifiOff}
        tone="warning"
        title={t('errors.offline.title')}
        message={t('errors.offlineAndEmpty')}
      />
    );
  }
  if (error) return <ErrorState message={describeError(error)} onRetry={() => void refetch()} />;
  return skeleton;
}

/** Narrows a query to one thing in it. Loaded without that thing, it is not found. */
export function pickFrom<Data, Picked>(
  query: QueryState<Data>,
  pick: (data: Data) => Picked | undefined,
): QueryState<Picked> {
  const data = query.data === undefined ? undefined : pick(query.data);
  const isMissing = query.data !== undefined && data === undefined;
  return { ...query, data, error: isMissing ? problem('not-found') : query.error };
}

/** Several queries as one, whose data waits for them all: part of it would pass for the whole. */
export function together<Data>(queries: QueryState<unknown>[], data: Data): QueryState<Data> {
  return {
    data: queries.every((query) => query.data !== undefined) ? data : undefined,
    error: queries.find(({ error }) => error)?.error ?? null,
    isPaused: queries.some(({ isPaused }) => isPaused),
    refetch: () => queries.forEach(({ refetch }) => void refetch()),
  };
}
