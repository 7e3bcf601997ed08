import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StackHeader } from './Header';
import { QueryView } from './QueryView';
import { Screen, ScrollContent } from './Screen';
import { DetailSkeleton } from './Skeleton';

interface QueryFallbackScreenProps {
  query: UseQueryResult;
  title?: string;
  notFound?: ReactNode;
}

/** The loading, not-found and error states of a screen that cannot render without `query`'s data. */
export function QueryFallbackScreen({
  query,
  title,
  notFound,
}: QueryFallbackScreenProps): ReactNode {
  return (
    <Screen header={<StackHeader title={title} />}>
      <ScrollContent query={query}>
        <QueryView query={query} notFound={notFound}>
          {() => <DetailSkeleton />}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
