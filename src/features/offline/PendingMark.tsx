import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { useQueueEntries } from '@/services/offline-queue/hooks';

/** Marks a record that has an unsent write. Renders nothing otherwise. */
export function PendingMark({ recordId }: { recordId: string }): ReactNode {
  const entries = useQueueEntries(
    (entry) => !entry.isVisitorWrite && entry.recordIds[0] === recordId,
  );
  if (entries.length === 0) return null;
  const isRejected = entries.some((entry) => entry.status === 'rejected');
  return (
    <View style={styles.row}>
      {isRejected ? (
        <Badge label="Not saved" tone="danger" />
      ) : (
        <Badge label="Waiting to send" tone="info" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
