import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { spacing } from '@/constants/theme';
import { getErrorMessage, NetworkError } from '@/services/api/errors';
import { EmptyState } from './EmptyState';
import { Notice } from './Notice';
import type { RefreshableQuery } from './use-query-refresh';

function isOfflineError(error: Error | null): boolean {
  return error instanceof NetworkError && !error.isTimeout;
}

/** Replaces content that could not be loaded. */
export function LoadErrorState({ query }: { query: RefreshableQuery }): ReactNode {
  const { error } = query;
  const isOffline = isOfflineError(error);
  return (
    <EmptyState
      icon={isOffline ? WifiOff : CloudAlert}
      title={isOffline ? 'You’re offline' : 'We couldn’t load this'}
      message={getErrorMessage(error)}
      action={{ label: 'Retry', onPress: () => void query.refetch(), isLoading: query.isFetching }}
    />
  );
}

interface StaleDataNoticeProps {
  query: RefreshableQuery;
  style?: ViewStyle;
}

/** Sits above saved data that could not be refreshed. Renders nothing otherwise. */
export function StaleDataNotice({ query, style }: StaleDataNoticeProps): ReactNode {
  const { error } = query;
  if (!error || query.data === undefined) return null;
  const isOffline = isOfflineError(error);
  return (
    <Notice
      icon={isOffline ? WifiOff : CloudAlert}
      message={`${isOffline ? 'You’re offline' : 'Couldn’t refresh'}. Showing what was saved.`}
      action={{ label: 'Retry', onPress: () => void query.refetch() }}
      style={[styles.notice, style]}
    />
  );
}

const styles = StyleSheet.create({ notice: { marginBottom: spacing.md } });
