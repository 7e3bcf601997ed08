import Clapperboard from 'lucide-react-native/icons/clapperboard';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryList, usePagedItems } from '@/components/ui/QueryList';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { spacing } from '@/constants/theme';
import { PendingChangesNotice } from '@/features/offline/PendingChangesNotice';
import { AuditionCardsSkeleton } from './AuditionCard';
import { useAuditions, type Audition, type AuditionPeriod } from './queries';

const PERIOD_OPTIONS = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
] as const;

interface AuditionListProps {
  /** Says how an upcoming audition gets into the list. */
  emptyMessage: string;
  renderAudition: (audition: Audition) => ReactElement;
}

/** Upcoming and past auditions, with the control that switches between them. */
export function AuditionList({ emptyMessage, renderAudition }: AuditionListProps): ReactNode {
  const [period, setPeriod] = useState<AuditionPeriod>('upcoming');
  const query = useAuditions(period);
  const auditions = usePagedItems(query);
  return (
    <>
      <View style={styles.periods}>
        <SegmentedControl options={PERIOD_OPTIONS} value={period} onChange={setPeriod} />
      </View>
      <QueryList
        key={period}
        query={query}
        rows={auditions}
        keyExtractor={(audition) => audition.id}
        renderItem={({ item }) => renderAudition(item)}
        header={<PendingChangesNotice />}
        skeleton={<AuditionCardsSkeleton />}
        emptyState={
          <EmptyState
            icon={Clapperboard}
            title={`No ${period} auditions`}
            message={period === 'past' ? 'An audition moves here once it starts.' : emptyMessage}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  periods: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
});
