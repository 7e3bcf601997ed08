import type { ReactNode } from 'react';
import { TabHeader } from '@/components/ui/Header';
import { QueryView } from '@/components/ui/QueryView';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { ListSkeleton } from '@/components/ui/Skeleton';
import { PendingChangesNotice } from '@/features/offline/PendingChangesNotice';
import { formatLongDay, getToday } from '@/utils/dates';
import { CountTiles, CountTilesSkeleton } from './CountTiles';
import { FirstSteps } from './FirstSteps';
import { getGreeting } from './greeting';
import { OnSetSection } from './OnSetSection';
import { useDashboard } from './queries';

export function DashboardScreen(): ReactNode {
  const query = useDashboard();
  // Saved data keeps its own date, so that an earlier day's figures are not read as today's.
  const date = query.data?.today ?? getToday();

  return (
    <Screen
      header={
        <TabHeader overline={formatLongDay(date)} title={getGreeting(new Date().getHours())} />
      }
    >
      <ScrollContent query={query}>
        <PendingChangesNotice />
        <QueryView
          query={query}
          skeleton={
            <>
              <CountTilesSkeleton />
              <ListSkeleton hasThumbnails rowCount={3} />
            </>
          }
        >
          {(dashboard) => (
            <>
              {dashboard.todayBookingCount === 0 && <FirstSteps />}
              <CountTiles dashboard={dashboard} />
              <OnSetSection dashboard={dashboard} fetchedAt={new Date(query.dataUpdatedAt)} />
            </>
          )}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
