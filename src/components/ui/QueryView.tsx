import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { hasStatus } from '@/services/api/errors';
import { EmptyState } from './EmptyState';
import { GO_BACK_ACTION } from './Header';
import { LoadErrorState, StaleDataNotice } from './QueryStates';
import { DetailSkeleton } from './Skeleton';

interface QueryViewProps<Data> {
  query: UseQueryResult<Data>;
  skeleton?: ReactNode;
  notFound?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Returns the query's data, unless the server has since said that the record is gone. */
export function getAvailableData<Data>(query: UseQueryResult<Data>): Data | undefined {
  return hasStatus(query.error, 404) ? undefined : query.data;
}

/** Renders a query's loading, not-found, error, saved-data or loaded state. */
export function QueryView<Data>({
  query,
  skeleton,
  notFound,
  children,
}: QueryViewProps<Data>): ReactNode {
  if (hasStatus(query.error, 404)) {
    return (
      notFound ?? (
        <EmptyState
          title="No longer here"
          message="It may have been removed."
          action={GO_BACK_ACTION}
        />
      )
    );
  }
  if (query.data === undefined) {
    return query.error ? <LoadErrorState query={query} /> : (skeleton ?? <DetailSkeleton />);
  }
  return (
    <>
      <StaleDataNotice query={query} style={styles.notice} />
      {children(query.data)}
    </>
  );
}

// The enclosing `ScrollContent` already has a gap.
const styles = StyleSheet.create({ notice: { marginBottom: 0 } });
