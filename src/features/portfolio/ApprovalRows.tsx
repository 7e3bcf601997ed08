import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { EqualColumns } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/theme';
import { ModelThumbnail } from '@/features/models/ModelRow';
import type { ModelSummary } from '@/features/models/queries';
import { formatTimeAgo } from '@/utils/dates';
import { formatCount, joinDetails } from '@/utils/text';
import { MediaPreview } from './MediaPreview';
import { useMediaWrites } from './mutations';
import type { Media, PendingMediaGroup } from './queries';
import { useHasUnsentWrite, useItemsWithoutUnsentWrite, useQueuedStatus } from './unsent-writes';

// A 3:4 portrait fills the width of a tall phone, with its buttons still in view.
export const PREVIEW_HEIGHT_RATIO = 0.56;

export function ApprovalGroupHeader({ model, media }: PendingMediaGroup): ReactNode {
  const writes = useMediaWrites(model);
  const unreviewedItems = useItemsWithoutUnsentWrite(media);
  return (
    <View style={styles.group}>
      <View style={styles.row}>
        <Touchable
          aria-label={`Open ${model.displayName}’s portfolio`}
          onPress={() => router.push(`/staff/models/${model.id}/portfolio`)}
          style={[styles.row, styles.fill]}
        >
          <ModelThumbnail model={model} width={39} />
          <View style={styles.fill}>
            <Text variant="heading" numberOfLines={2}>
              {model.displayName}
            </Text>
            <Text variant="caption" color="textSecondary">
              {formatCount(media.length, 'upload')}
            </Text>
          </View>
        </Touchable>
        {unreviewedItems.length > 1 && (
          <Button
            label="Approve all"
            accessibilityLabel={`Approve all for ${model.displayName}`}
            variant="link"
            isLoading={writes.isSaving}
            onPress={() => writes.approveAll(unreviewedItems)}
          />
        )}
      </View>
      {writes.errorMessage && <Notice tone="danger" message={writes.errorMessage} />}
    </View>
  );
}

interface ApprovalCardProps {
  model: ModelSummary;
  item: Media;
}

export function ApprovalCard({ model, item }: ApprovalCardProps): ReactNode {
  const writes = useMediaWrites(model);
  const hasUnsentWrite = useHasUnsentWrite(item);
  const queuedStatus = useQueuedStatus(item);
  const buttonProps = { isCompact: true, isDisabled: writes.isSaving || hasUnsentWrite };
  const subject = `${model.displayName}’s ${item.kind}`;

  return (
    <View style={styles.card}>
      <MediaPreview item={item} maxHeightRatio={PREVIEW_HEIGHT_RATIO} />
      <View style={[styles.row, styles.details]}>
        <Text variant="overline" color="textMuted" style={styles.fill}>
          {joinDetails(item.kind, formatTimeAgo(item.createdAt))}
        </Text>
        {hasUnsentWrite && <Badge label="Waiting to send" tone="info" />}
      </View>
      {writes.errorMessage && <Notice tone="danger" message={writes.errorMessage} />}
      <EqualColumns>
        <Button
          label={queuedStatus === 'rejected' ? 'Rejected' : 'Reject'}
          accessibilityLabel={`Reject ${subject}`}
          icon={X}
          variant="secondary"
          onPress={() => writes.reviewMedia(item, 'rejected')}
          {...buttonProps}
        />
        <Button
          label={queuedStatus === 'approved' ? 'Approved' : 'Approve'}
          accessibilityLabel={`Approve ${subject}`}
          icon={Check}
          variant="secondary"
          onPress={() => writes.reviewMedia(item, 'approved')}
          {...buttonProps}
        />
      </EqualColumns>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm, paddingTop: spacing.xs, paddingBottom: spacing.md },
  card: { gap: spacing.sm, paddingBottom: spacing.xxl },
  // As high as the badge, so that its arrival does not move the buttons.
  details: { minHeight: spacing.xl },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
});
