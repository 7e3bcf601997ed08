import CloudCheck from 'lucide-react-native/icons/cloud-check';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge, type BadgeProps } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { useConfirmation } from '@/components/ui/ConfirmDialog';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackHeader } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { EqualColumns } from '@/components/ui/Row';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useServices } from '@/services/context';
import type { QueueEntry } from '@/services/offline-queue/entries';
import { useQueueEntries } from '@/services/offline-queue/hooks';
import { formatTimeAgo } from '@/utils/dates';
import { describeBody } from './describe-body';
import { useRetryWrite } from './use-retry-write';

const STATUS_BADGES: Record<QueueEntry['status'], BadgeProps> = {
  queued: { label: 'Waiting to send', tone: 'info' },
  sending: { label: 'Sending', tone: 'info' },
  rejected: { label: 'Not saved', tone: 'danger' },
  sent: { label: 'Sent', tone: 'success' },
};

/** What the user entered. It starts expanded for a rejected write, which they may need to copy. */
function EnteredValues({ entry }: { entry: QueueEntry }): ReactNode {
  const [wasExpanded, setWasExpanded] = useState(false);
  const values = describeBody(entry.request.body);
  if (values.length === 0) return null;
  if (!wasExpanded && entry.status !== 'rejected') {
    return (
      <Button
        label="Show what you entered"
        variant="link"
        onPress={() => setWasExpanded(true)}
        style={styles.expandButton}
      />
    );
  }
  return values.map(({ label, text }) => (
    <View key={label}>
      <Text variant="overline" color="textMuted">
        {label}
      </Text>
      <Text selectable color="textSecondary">
        {text}
      </Text>
    </View>
  ));
}

function PendingChangeCard({ entry }: { entry: QueueEntry }): ReactNode {
  const { offlineQueue } = useServices();
  const askConfirmation = useConfirmation();
  const retryWrite = useRetryWrite();
  const { problem, status } = entry;
  const reason = problem?.errors?.map(({ message }) => message).join('\n') ?? problem?.detail;

  async function discardEntry(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: 'Discard this change?',
      message: `“${entry.label}” will be deleted from this phone and never sent.`,
      confirmLabel: 'Discard',
    });
    if (isConfirmed) await offlineQueue.discard(entry.id);
  }

  return (
    <Card style={styles.card}>
      <View style={styles.statusRow}>
        <Text variant="overline" color="textMuted">
          {formatTimeAgo(entry.createdAt)}
        </Text>
        <Badge {...STATUS_BADGES[status]} />
      </View>
      <Text variant="heading">{entry.label}</Text>
      {reason ? (
        <Notice tone={status === 'rejected' ? 'danger' : 'neutral'} message={reason} />
      ) : null}
      <EnteredValues entry={entry} />
      <EqualColumns>
        <Button
          label="Discard"
          variant="danger"
          isCompact
          isDisabled={status === 'sending'}
          onPress={discardEntry}
        />
        <Button
          label={status === 'rejected' ? 'Try again' : 'Send now'}
          variant="secondary"
          isCompact
          isLoading={status === 'sending'}
          onPress={() => retryWrite(entry.id)}
        />
      </EqualColumns>
    </Card>
  );
}

export function PendingChangesScreen(): ReactNode {
  const entries = useQueueEntries((entry) => !entry.isVisitorWrite);
  return (
    <Screen header={<StackHeader title="Unsent changes" />}>
      <ScrollContent>
        {entries.length === 0 && (
          <EmptyState
            icon={CloudCheck}
            title="Everything is sent"
            message="Changes you make without a signal wait here until you’re back online."
          />
        )}
        {entries.map((entry) => (
          <PendingChangeCard key={entry.id} entry={entry} />
        ))}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  expandButton: { alignSelf: 'flex-start', marginVertical: -spacing.sm },
  statusRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
