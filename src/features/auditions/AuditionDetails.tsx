import dayjs from 'dayjs';
import FileText from 'lucide-react-native/icons/file-text';
import MapPin from 'lucide-react-native/icons/map-pin';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { TitleBlock } from '@/components/ui/Header';
import { Text } from '@/components/ui/Text';
import { colors, spacing } from '@/constants/theme';
import { parseWallClock } from '@/utils/dates';
import { joinDetails } from '@/utils/text';
import { useNow } from '@/utils/use-now';
import type { Audition } from './queries';

function Figure({ label, value, unit }: Record<'label' | 'value' | 'unit', string>): ReactNode {
  return (
    <View accessible style={styles.figure}>
      <Text variant="overline" color="textMuted">
        {label}
      </Text>
      <Text variant="title">
        {value}{' '}
        <Text variant="caption" color="textSecondary">
          {unit}
        </Text>
      </Text>
    </View>
  );
}

/** The title, date and time. */
export function AuditionHeading({ audition }: { audition: Audition }): ReactNode {
  const startTime = parseWallClock(audition.startsAt);
  const relativeTime = dayjs(audition.startsAt).from(useNow());
  return (
    <>
      <TitleBlock overline={joinDetails('Audition', relativeTime)} title={audition.title} />
      <Card style={styles.schedule}>
        <Figure
          label={startTime.format('dddd')}
          value={startTime.format('D MMM')}
          unit={startTime.format('YYYY')}
        />
        <View style={styles.rule} />
        <Figure
          label="Starts"
          value={startTime.format('h:mm')}
          unit={`${startTime.format('a')} ${audition.timeZoneAbbreviation}`}
        />
      </Card>
    </>
  );
}

export function AuditionDetails({ audition }: { audition: Audition }): ReactNode {
  return (
    <>
      <DetailRow icon={MapPin} label="Place" value={audition.place} />
      <DetailRow icon={FileText} label="Brief" value={audition.brief} />
      <DetailRow icon={ShoppingBag} label="What to bring" value={audition.bring} />
    </>
  );
}

export function AuditionNotFound(): ReactNode {
  return (
    <EmptyState
      title="This audition is off"
      message="It was cancelled, or it’s no longer on your list."
    />
  );
}

const styles = StyleSheet.create({
  schedule: { flexDirection: 'row', gap: spacing.lg },
  figure: { flex: 1 },
  rule: { width: 1, backgroundColor: colors.border },
});
