import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { FigurePair, type Figure } from '@/components/ui/FigurePair';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { wrapsNextDay } from '@/features/bookings/booking-times';
import type { Booking } from '@/features/bookings/queries';
import {
  formatDay,
  formatTime,
  isInOtherTimeZone,
  parseWallClock,
  toDeviceTime,
} from '@/utils/dates';
import { preventWrapping } from '@/utils/text';

function toTimeFigure(label: string, zonedTime: string, zoneAbbreviation: string): Figure {
  const time = parseWallClock(zonedTime);
  return { label, value: time.format('h:mm'), unit: `${time.format('a')} ${zoneAbbreviation}` };
}

/** Call and wrap in the shoot's time zone. */
export function BookingTimesCard({ booking }: { booking: Booking }): ReactNode {
  const { callTime, wrapTime } = booking;
  const deviceCallTime = toDeviceTime(callTime);
  const wrapLabel = wrapsNextDay(booking) ? 'Wrap, next day' : 'Wrap';
  return (
    <Card style={styles.card}>
      <FigurePair
        left={toTimeFigure('Call', callTime, booking.timeZoneAbbreviation)}
        right={toTimeFigure(wrapLabel, wrapTime, booking.wrapTimeZoneAbbreviation)}
      />
      {isInOtherTimeZone(callTime) && (
        <>
          <Divider />
          <Text variant="caption" color="textSecondary">
            These times are local to the shoot. Where you are now, the call is at{' '}
            {preventWrapping(formatTime(deviceCallTime))} on{' '}
            {preventWrapping(formatDay(deviceCallTime))}.
          </Text>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
