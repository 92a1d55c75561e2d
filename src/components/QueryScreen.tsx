import type { ReactNode } from 'react';

import { isGone } from '../api/errors';
import { useRefetchOnReturn } from '../hooks/useRefetchOnReturn';
import ErrorState from './ErrorState';
import Screen from './Screen';
import ScrollContent from './ScrollContent';
import Skeleton from './Skeleton';
import type { SkeletonShape } from './Skeleton';

export interface QueryResult<Data> {
  currentData?: Data;
  error?: unknown;
  isUninitialized?: boolean;
  refetch: () => unknown;
}

interface QueryScreenProps<Data> {
  query: QueryResult<Data>;
  /** The header's title while there is no data. */
  title: string;
  skeleton?: SkeletonShape;
  /** Renders the whole screen. */
  children: (data: Data) => ReactNode;
}

/** Shows a screen's loading and error states. Data wins over an error unless the item is gone. */
export default function QueryScreen<Data>({
  query,
  title,
  skeleton = 'detail',
  children,
}: QueryScreenProps<Data>) {
  const { currentData, error } = query;
  useRefetchOnReturn(() => query.isUninitialized || query.refetch());
  if (currentData !== undefined && !isGone(error)) return children(currentData);
  return (
    <Screen title={title}>
      <ScrollContent>
        {error ? (
          <ErrorState error={error} onRetry={query.refetch} />
        ) : (
          <Skeleton shape={skeleton} />
        )}
      </ScrollContent>
    </Screen>
  );
}
