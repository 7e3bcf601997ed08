import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import {
  isImprecise,
  type LocationFailure,
  type LocationResult,
  type Position,
} from '@/device/location';
import type { Booking } from '@/features/bookings/queries';
import { useDevice } from '@/services/context';
import { formatDistance, getDistanceM, isOnSite } from './distance';

const LOCATION_USE_NOTE = 'We read your location once, only to record this check-in.';

const FAILURE_TEXTS: Record<LocationFailure, { title: string; advice: string }> = {
  denied: {
    title: 'No location access',
    advice: 'Allow Chhavi to use your location, then try again.',
  },
  services_off: { title: 'Location is off', advice: 'Switch on location, then try again.' },
  no_fix: {
    title: 'We couldn’t find you',
    advice: 'Move near a window or step outside, then try again.',
  },
};

function Note({ children }: { children: string }): ReactNode {
  return (
    <Text variant="caption" color="textMuted" align="center" style={styles.note}>
      {children}
    </Text>
  );
}

interface ReadingProps {
  booking: Booking;
  onRetry: () => void;
}

function DistanceReading({
  booking,
  position,
  onRetry,
}: ReadingProps & { position: Position }): ReactNode {
  const distanceM = getDistanceM(position, booking);
  return (
    <>
      <Text role="heading" variant="display" align="center">
        {formatDistance(distanceM)} away
      </Text>
      <Text color="textSecondary" align="center" style={styles.subtitle}>
        from {booking.locationName}
      </Text>
      {isOnSite(distanceM) ? (
        <>
          <Badge label="You’re on location" tone="success" />
          <Note>{LOCATION_USE_NOTE}</Note>
        </>
      ) : (
        <>
          <Badge label="Far from the set" tone="accent" />
          <Note>
            {isImprecise(position)
              ? 'This reading is rough. Turn on precise location or step outside. You can still check in, and the agency will review it.'
              : 'You can check in from here, and the agency will review it.'}
          </Note>
          <Button label="Try again" variant="link" onPress={onRetry} />
        </>
      )}
    </>
  );
}

function FailedReading({
  failure,
  onRetry,
}: Pick<ReadingProps, 'onRetry'> & { failure: LocationFailure }): ReactNode {
  const { location } = useDevice();
  const { title, advice } = FAILURE_TEXTS[failure];
  return (
    <>
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center" style={styles.subtitle}>
        {advice}
      </Text>
      <View style={styles.actions}>
        {failure !== 'no_fix' && (
          <Button
            label="Open settings"
            variant="secondary"
            isCompact
            onPress={() => location.openSettings(failure)}
          />
        )}
        <Button label="Try again" variant="secondary" isCompact onPress={onRetry} />
      </View>
      <Note>You can still check in with no location, and the agency will review it.</Note>
    </>
  );
}

/** `result` is `undefined` while the phone is locating. */
export function LocationReading({
  result,
  booking,
  onRetry,
}: ReadingProps & { result: LocationResult | undefined }): ReactNode {
  function renderContent(): ReactNode {
    if (!result) {
      return (
        <>
          <Text role="heading" variant="title" align="center">
            Finding you…
          </Text>
          <Note>{LOCATION_USE_NOTE}</Note>
        </>
      );
    }
    return result.status === 'located' ? (
      <DistanceReading booking={booking} position={result.position} onRetry={onRetry} />
    ) : (
      <FailedReading failure={result.status} onRetry={onRetry} />
    );
  }

  return (
    <View aria-live="polite" style={styles.reading}>
      {renderContent()}
    </View>
  );
}

const styles = StyleSheet.create({
  reading: { alignItems: 'center' },
  subtitle: { maxWidth: 260, marginTop: spacing.xs, marginBottom: spacing.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
  note: { maxWidth: 280, marginTop: spacing.lg },
});
