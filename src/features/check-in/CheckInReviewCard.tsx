import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Clock from 'lucide-react-native/icons/clock';
import Flag from 'lucide-react-native/icons/flag';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { EqualColumns } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useOpenMap } from '@/components/ui/use-open-map';
import { colors, spacing } from '@/constants/theme';
import { ModelRow } from '@/features/models/ModelRow';
import { PendingMark } from '@/features/offline/PendingMark';
import { useQueuedChanges } from '@/features/offline/use-queued-changes';
import { formatDay } from '@/utils/dates';
import { useReviewCheckIn } from './mutations';
import type { CheckIn } from './queries';
import { describeArrival, describePosition, describeReviewReason } from './review-text';

const DECISION_BUTTONS = [
  { decision: 'disputed', label: 'Dispute', queuedLabel: 'Disputed', icon: Flag },
  { decision: 'accepted', label: 'Accept', queuedLabel: 'Accepted', icon: Check },
] as const;

interface FactProps {
  icon: LucideIcon;
  text: string;
  accessory?: ReactNode;
}

function Fact({ icon: Icon, text, accessory }: FactProps): ReactNode {
  return (
    <View style={styles.fact}>
      <Icon size={16} color={colors.textMuted} style={styles.factIcon} />
      <Text variant="caption" color="textSecondary" style={styles.factText}>
        {text}
      </Text>
      {accessory}
    </View>
  );
}

export function CheckInReviewCard({ checkIn }: { checkIn: CheckIn }): ReactNode {
  const { model, booking, lat, lng } = checkIn;
  const review = useReviewCheckIn(checkIn);
  const openMap = useOpenMap();
  const getQueuedChanges = useQueuedChanges('/checkins/{id}');
  const queuedDecision = getQueuedChanges(checkIn.id).reviewStatus;

  return (
    <Card style={styles.card}>
      <ModelRow
        model={model}
        overline={formatDay(booking.callTime)}
        subtitle={booking.clientCompany}
        accessory={<ChevronRight size={18} color={colors.textMuted} />}
        onPress={() => router.push(`/staff/bookings/${checkIn.bookingId}`)}
      />
      <View style={styles.badges}>
        {checkIn.reviewReasons.length === 0 && <Badge label="On location" tone="success" />}
        {checkIn.reviewReasons.map((reason) => (
          <Badge key={reason} label={describeReviewReason(reason, checkIn)} tone="accent" />
        ))}
        <PendingMark recordId={checkIn.id} />
      </View>
      <View style={styles.facts}>
        <Fact icon={Clock} text={describeArrival(checkIn)} />
        <Fact
          icon={MapPin}
          text={describePosition(checkIn)}
          accessory={
            lat !== null &&
            lng !== null && (
              <Button
                label="Map"
                accessibilityLabel={`Show where ${model.displayName} checked in`}
                variant="link"
                onPress={() => openMap({ lat, lng, locationName: 'Check-in' })}
                style={styles.mapLink}
              />
            )
          }
        />
      </View>
      <ErrorNotice error={review.error} />
      <EqualColumns>
        {DECISION_BUTTONS.filter(({ decision }) => decision !== checkIn.reviewStatus).map(
          ({ decision, label, queuedLabel, icon }) => (
            <Button
              key={decision}
              label={decision === queuedDecision ? queuedLabel : label}
              accessibilityLabel={`${label} ${model.displayName}’s check-in`}
              icon={icon}
              variant="secondary"
              isCompact
              isDisabled={decision === queuedDecision}
              isLoading={review.isPending && review.variables === decision}
              onPress={() => review.mutate(decision)}
            />
          ),
        )}
      </EqualColumns>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, marginBottom: spacing.md, paddingTop: spacing.xs },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  facts: { gap: spacing.sm, marginBottom: spacing.xs },
  fact: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  factIcon: { marginTop: 2 },
  factText: { flex: 1 },
  // Keeps the 44-point touch target without making its line taller than the others.
  mapLink: { justifyContent: 'flex-end', marginVertical: -spacing.md },
});
