import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge, TONE_COLORS, type Tone } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { colors, sizes, spacing } from '@/constants/theme';
import { formatTime } from '@/utils/dates';
import { formatDistance } from './distance';
import type { CheckInSummary, ReviewStatus } from './queries';

const REVIEW_BADGES: Record<ReviewStatus, { label: string; tone: Tone }> = {
  pending: { label: 'In review', tone: 'accent' },
  accepted: { label: 'Accepted', tone: 'success' },
  disputed: { label: 'Disputed', tone: 'danger' },
};

export function CheckInSummaryCard({ checkIn }: { checkIn: CheckInSummary }): ReactNode {
  const { distanceM } = checkIn;
  const badge = REVIEW_BADGES[checkIn.reviewStatus];
  const Icon = distanceM === null ? MapPinOff : MapPinCheck;
  return (
    <Card style={styles.card}>
      <Icon size={sizes.icon} color={colors[TONE_COLORS[badge.tone].text]} />
      <View style={styles.body}>
        <View style={styles.text}>
          <Text variant="bodyStrong">Checked in at {formatTime(checkIn.localTime)}</Text>
          <Text variant="caption" color="textSecondary">
            {distanceM === null ? 'No location' : `${formatDistance(distanceM)} from the set`}
          </Text>
        </View>
        <Badge {...badge} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  // On a narrow screen the badge wraps under the text.
  body: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  text: { flexGrow: 1, flexBasis: 170 },
});
