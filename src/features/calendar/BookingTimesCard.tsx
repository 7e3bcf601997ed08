import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Text } from '@/components/ui/Text';
import { colors, spacing } from '@/constants/theme';
import { wrapsNextDay } from '@/features/bookings/booking-times';
import type { Booking } from '@/features/bookings/queries';
import {
  formatDay,
  formatTime,
  isInOtherTimeZone,
  parseWallClock,
  toDeviceTime,
} from '@/utils/dates';

// Narrower than this, only some times would fit beside their zone, so none is placed there.
const MIN_INLINE_ZONE_WIDTH = 375;

interface TimeColumnProps {
  label: string;
  zonedTime: string;
  zoneAbbreviation: string;
}

function TimeColumn({ label, zonedTime, zoneAbbreviation }: TimeColumnProps): ReactNode {
  const time = parseWallClock(zonedTime);
  const isZoneInline = useWindowDimensions().width >= MIN_INLINE_ZONE_WIDTH;
  return (
    <View
      accessible
      aria-label={`${label} ${formatTime(zonedTime)} ${zoneAbbreviation}`}
      style={styles.column}
    >
      <Text variant="overline" color="textMuted">
        {label}
      </Text>
      <View style={isZoneInline && styles.inline}>
        <Text variant="title">{time.format('h:mm')}</Text>
        <Text variant="caption" color="textSecondary">
          {time.format('a')} {zoneAbbreviation}
        </Text>
      </View>
    </View>
  );
}

/** Call and wrap in the shoot's time zone. */
export function BookingTimesCard({ booking }: { booking: Booking }): ReactNode {
  const { callTime, wrapTime } = booking;
  const deviceCallTime = toDeviceTime(callTime);
  return (
    <Card style={styles.card}>
      <View style={styles.columns}>
        <TimeColumn
          label="Call"
          zonedTime={callTime}
          zoneAbbreviation={booking.timeZoneAbbreviation}
        />
        <View style={styles.rule} />
        <TimeColumn
          label={wrapsNextDay(booking) ? 'Wrap, next day' : 'Wrap'}
          zonedTime={wrapTime}
          zoneAbbreviation={booking.wrapTimeZoneAbbreviation}
        />
      </View>
      {isInOtherTimeZone(callTime) && (
        <>
          <Divider />
          <Text variant="caption" color="textSecondary">
            These times are local to the shoot. Where you are now, the call is at{' '}
            {formatTime(deviceCallTime)} on {formatDay(deviceCallTime)}.
          </Text>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  columns: { flexDirection: 'row', gap: spacing.lg },
  column: { flex: 1 },
  rule: { width: 1, backgroundColor: colors.border },
  inline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
});
