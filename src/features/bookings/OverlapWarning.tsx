import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { colors, radii, spacing } from '@/constants/theme';
import { hasStatus } from '@/services/api/errors';
import { formatDay } from '@/utils/dates';
import { formatCount, joinDetails } from '@/utils/text';
import { formatTimeSpan } from './booking-times';
import { useOverlaps, type Booking } from './queries';
import { isWrapAfterCall, toLocalPeriod, type ShootFormValues } from './shoot-form-schema';

interface OverlapWarningProps {
  modelIds: string[];
  dates: string[];
  excludedBookingId?: string;
}

function OverlapList({ bookings }: { bookings: Booking[] }): ReactNode {
  return (
    <View role="alert" aria-live="polite" style={styles.warning}>
      <TriangleAlert size={18} color={colors.accent} style={styles.icon} />
      <View style={styles.text}>
        <Text variant="label" color="accent">
          Overlaps {formatCount(bookings.length, 'confirmed booking')}
        </Text>
        {bookings.map((booking) => (
          <View key={booking.id}>
            <Text variant="caption">
              {booking.model.displayName}: {booking.title} for {booking.client.company}
            </Text>
            <Text variant="caption" color="textSecondary">
              {joinDetails(formatDay(booking.callDate), formatTimeSpan(booking))}
            </Text>
          </View>
        ))}
        <Text variant="caption" color="textSecondary">
          You can still save.
        </Text>
      </View>
    </View>
  );
}

/** Names the confirmed bookings that the enclosing form's times would overlap. */
export function OverlapWarning({
  modelIds,
  dates,
  excludedBookingId,
}: OverlapWarningProps): ReactNode {
  const [callTime, wrapTime, wrapsNextDay, timeZone] = useWatch<
    ShootFormValues,
    ['callTime', 'wrapTime', 'wrapsNextDay', 'timeZone']
  >({ name: ['callTime', 'wrapTime', 'wrapsNextDay', 'timeZone'] });
  const times = { callTime, wrapTime, wrapsNextDay };
  const isSearchable =
    modelIds.length > 0 && dates.length > 0 && callTime && wrapTime && isWrapAfterCall(times);
  const { data, error, refetch } = useOverlaps(
    isSearchable
      ? {
          modelIds,
          days: dates.map((date) => toLocalPeriod(date, times)),
          timeZone,
          excludedBookingId,
        }
      : null,
  );

  if (data) return data.items.length > 0 && <OverlapList bookings={data.items} />;
  if (!error) return null;
  if (hasStatus(error, 422)) return <Notice tone="danger" message={error.message} />;
  return (
    <Notice
      icon={WifiOff}
      message="Couldn’t check for overlaps. The agenda will mark any."
      action={{ label: 'Retry', onPress: () => void refetch() }}
    />
  );
}

const styles = StyleSheet.create({
  warning: {
    flexDirection: 'row',
    gap: 10,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.accentTint,
  },
  icon: { marginTop: 1 },
  text: { flex: 1, gap: spacing.sm },
});
