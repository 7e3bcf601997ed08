import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { StackHeader } from '@/components/ui/Header';
import { RemoteImage } from '@/components/ui/RemoteImage';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/theme';
import { PendingMark } from '@/features/offline/PendingMark';
import { AuditionCard } from './AuditionCard';
import { AuditionList } from './AuditionList';
import { useResponseLookup, type Audition } from './queries';
import { summarizeResponses } from './responses';

const MAX_THUMBNAIL_COUNT = 5;

function StaffAuditionCard({ audition }: { audition: Audition }): ReactNode {
  const { id, assignments } = audition;
  const getResponse = useResponseLookup();
  return (
    <AuditionCard audition={audition} onPress={() => router.push(`/staff/auditions/${id}`)}>
      {assignments.length > 0 && (
        <View style={styles.thumbnails}>
          {assignments.slice(0, MAX_THUMBNAIL_COUNT).map(({ model }) => (
            <RemoteImage
              key={model.id}
              image={model.cover}
              width={30}
              height={40}
              radius={radii.small}
            />
          ))}
          {assignments.length > MAX_THUMBNAIL_COUNT && (
            <Text variant="badge" color="textMuted">
              +{assignments.length - MAX_THUMBNAIL_COUNT}
            </Text>
          )}
        </View>
      )}
      <Text variant="caption" color="textSecondary">
        {summarizeResponses(assignments.map(getResponse))}
      </Text>
      <PendingMark recordId={id} />
    </AuditionCard>
  );
}

export function StaffAuditionsScreen(): ReactNode {
  return (
    <Screen
      header={<StackHeader title="Auditions" />}
      footer={
        <Button
          label="New audition"
          icon={Plus}
          onPress={() => router.push('/staff/auditions/new')}
        />
      }
    >
      <AuditionList
        emptyMessage="Create one and choose the models. They get the brief by email and answer in the app."
        renderAudition={(audition) => <StaffAuditionCard audition={audition} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  thumbnails: { width: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
