import { router } from 'expo-router';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { spacing } from '@/constants/theme';
import { useQueueEntries } from '@/services/offline-queue/hooks';
import { formatCount } from '@/utils/text';

/** Leads to the account's unsent writes. Renders nothing when there are none. */
export function PendingChangesNotice(): ReactNode {
  const entries = useQueueEntries((entry) => !entry.isVisitorWrite);
  if (entries.length === 0) return null;
  const rejectedCount = entries.filter((entry) => entry.status === 'rejected').length;
  return (
    <Notice
      tone={rejectedCount > 0 ? 'danger' : 'info'}
      icon={CloudUpload}
      message={
        rejectedCount > 0
          ? `${formatCount(rejectedCount, 'change')} couldn’t be saved.`
          : `${formatCount(entries.length, 'change')} waiting to send.`
      }
      action={{ label: 'View', onPress: () => router.push('/account/pending-changes') }}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({ notice: { marginBottom: spacing.sm } });
