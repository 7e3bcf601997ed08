import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Skeleton, SkeletonShape } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { colors, radii, spacing } from '@/constants/theme';
import { formatShootTime, getToday, parseWallClock } from '@/utils/dates';
import { joinDetails } from '@/utils/text';
import type { Audition } from './queries';

interface AuditionCardProps {
  audition: Audition;
  isHighlighted?: boolean;
  onPress: () => void;
  /** The state of the responses. */
  children: ReactNode;
}

export function AuditionCard({
  audition: { title, place, startsAt, timeZoneAbbreviation },
  isHighlighted,
  onPress,
  children,
}: AuditionCardProps): ReactNode {
  const date = parseWallClock(startsAt);
  const isCurrentYear = date.isSame(parseWallClock(getToday()), 'year');
  return (
    <Card onPress={onPress} style={[styles.card, isHighlighted && styles.highlighted]}>
      <View style={styles.date}>
        <Text variant="title">{date.format('D')}</Text>
        <Text variant="overline" color="textMuted" align="center">
          {date.format(isCurrentYear ? 'MMM' : 'MMM\nYYYY')}
        </Text>
      </View>
      <View style={styles.text}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {joinDetails(date.format('dddd'), formatShootTime(startsAt, timeZoneAbbreviation))}
        </Text>
        <Text variant="caption" color="textMuted" numberOfLines={1}>
          {place}
        </Text>
        <View style={styles.status}>{children}</View>
      </View>
    </Card>
  );
}

export function AuditionCardsSkeleton(): ReactNode {
  return (
    <Skeleton style={styles.skeleton}>
      {Array.from({ length: 3 }, (_, index) => (
        <SkeletonShape key={index} height={134} radius={radii.card} />
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.lg, marginBottom: spacing.md },
  highlighted: { borderColor: colors.accentBorder },
  date: {
    minWidth: 52,
    alignItems: 'center',
    justifyContent: 'center',
    paddingRight: spacing.lg,
    borderRightWidth: 1,
    borderRightColor: colors.border,
  },
  text: { flex: 1, gap: 2 },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
  skeleton: { gap: spacing.md },
});
