import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackHeader } from '@/components/ui/Header';
import { QueryList, usePagedItems } from '@/components/ui/QueryList';
import { Screen } from '@/components/ui/Screen';
import { Skeleton, SkeletonShape } from '@/components/ui/Skeleton';
import { radii, sizes, spacing } from '@/constants/theme';
import { ApprovalCard, ApprovalGroupHeader, PREVIEW_HEIGHT_RATIO } from './ApprovalRows';
import { usePendingMedia, type Media, type PendingMediaGroup } from './queries';

/** A row without an `item` is its group's header. */
interface Row {
  id: string;
  group: PendingMediaGroup;
  item?: Media;
}

function toRows(group: PendingMediaGroup): Row[] {
  return [
    { id: group.model.id, group },
    ...group.media.map((item) => ({ id: item.id, group, item })),
  ];
}

// The keys keep a recycled row from inheriting another row's saving state.
function renderRow({ item: row }: { item: Row }): ReactElement {
  if (!row.item) return <ApprovalGroupHeader key={row.id} {...row.group} />;
  return <ApprovalCard key={row.id} model={row.group.model} item={row.item} />;
}

function ApprovalsSkeleton(): ReactNode {
  const previewHeight = useWindowDimensions().height * PREVIEW_HEIGHT_RATIO;
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonShape width="55%" height={52} radius={radii.control} />
      <SkeletonShape height={previewHeight} radius={radii.photo} />
      <SkeletonShape width="40%" height={16} />
      <SkeletonShape height={sizes.touchTarget} radius={radii.control} />
    </Skeleton>
  );
}

export function MediaApprovalsScreen(): ReactNode {
  const query = usePendingMedia();
  const rows = usePagedItems(query).flatMap(toRows);

  return (
    <Screen header={<StackHeader title="Media approvals" />}>
      <QueryList
        query={query}
        rows={rows}
        keyExtractor={(row) => row.id}
        getItemType={(row) => (row.item ? 'card' : 'header')}
        renderItem={renderRow}
        skeleton={<ApprovalsSkeleton />}
        emptyState={
          <EmptyState
            icon={CheckCheck}
            title="Nothing to approve"
            message="New photos and videos wait here until you approve them."
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ skeleton: { gap: spacing.md, paddingTop: spacing.xs } });
