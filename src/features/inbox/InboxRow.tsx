import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { formatModelNames, formatShoot } from '@/features/enquiry/wording';
import { ModelThumbnail } from '@/features/models/ModelRow';
import { PendingMark } from '@/features/offline/PendingMark';
import { formatTimeAgo } from '@/utils/dates';
import { joinDetails } from '@/utils/text';
import type { InboxEnquiry } from './queries';
import { ENQUIRY_STATUS_BADGES } from './statuses';

export const INBOX_THUMBNAIL_SIZE = { width: 60, height: 80 };

export function InboxRow({ enquiry }: { enquiry: InboxEnquiry }): ReactNode {
  const { id, refCode, createdAt, company, name, models, status } = enquiry;
  return (
    <ListRow
      leading={
        <ModelThumbnail model={models[0] ?? { cover: null }} width={INBOX_THUMBNAIL_SIZE.width} />
      }
      overline={joinDetails(refCode, formatTimeAgo(createdAt))}
      title={company ?? name}
      subtitle={formatShoot(enquiry)}
      onPress={() => router.push(`/staff/enquiries/${id}`)}
    >
      <View style={styles.lastLine}>
        <Text variant="caption" color="textMuted" numberOfLines={1} style={styles.names}>
          {formatModelNames(models)}
        </Text>
        <Badge {...ENQUIRY_STATUS_BADGES[status]} />
      </View>
      <PendingMark recordId={id} />
    </ListRow>
  );
}

const styles = StyleSheet.create({
  lastLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  names: { flex: 1 },
});
