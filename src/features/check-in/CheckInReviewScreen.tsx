import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Option } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackHeader } from '@/components/ui/Header';
import { QueryList, usePagedItems } from '@/components/ui/QueryList';
import { Screen } from '@/components/ui/Screen';
import { Skeleton, SkeletonShape } from '@/components/ui/Skeleton';
import { radii, spacing } from '@/constants/theme';
import { CheckInReviewCard } from './CheckInReviewCard';
import { useCheckIns, type ReviewStatus } from './queries';

const CARD_HEIGHT = 260;

const STATUS_OPTIONS: Option<ReviewStatus>[] = [
  { value: 'pending', label: 'To review' },
  { value: 'disputed', label: 'Disputed' },
  { value: 'accepted', label: 'Accepted' },
];

const EMPTY_TEXTS: Record<ReviewStatus, { title: string; message: string }> = {
  pending: {
    title: 'Nothing to review',
    message: 'Check-ins that are far from the set, have no location or reach us late appear here.',
  },
  disputed: {
    title: 'No disputed check-ins',
    message: 'Any that you dispute stay here, and you can still accept them later.',
  },
  accepted: {
    title: 'No accepted check-ins yet',
    message: 'A check-in within 300 m of the set is accepted automatically.',
  },
};

export function CheckInReviewScreen(): ReactNode {
  const [reviewStatus, setReviewStatus] = useState<ReviewStatus>('pending');
  const query = useCheckIns(reviewStatus);
  const checkIns = usePagedItems(query);

  return (
    <Screen header={<StackHeader title="Check-ins" />}>
      <ChipRow options={STATUS_OPTIONS} value={reviewStatus} onChange={setReviewStatus} />
      <QueryList
        key={reviewStatus}
        query={query}
        rows={checkIns}
        keyExtractor={(checkIn) => checkIn.id}
        // The key stops a recycled cell from keeping another check-in's mutation state.
        renderItem={({ item }) => <CheckInReviewCard key={item.id} checkIn={item} />}
        emptyState={<EmptyState icon={MapPinCheck} {...EMPTY_TEXTS[reviewStatus]} />}
        skeleton={
          <Skeleton style={styles.skeleton}>
            <SkeletonShape height={CARD_HEIGHT} radius={radii.card} />
            <SkeletonShape height={CARD_HEIGHT} radius={radii.card} />
          </Skeleton>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ skeleton: { gap: spacing.md } });
