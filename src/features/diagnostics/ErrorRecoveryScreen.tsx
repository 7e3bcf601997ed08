import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { useServices } from '@/services/context';
import { createErrorReport } from './error-report';

/** Replaces the app after a render error. `retry` remounts the navigator at its first screen. */
export function ErrorRecoveryScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { api, queryClient } = useServices();

  useEffect(() => {
    // Sent as a visitor, so that it identifies no account. A report that fails is dropped.
    api
      .sendAs(null, { method: 'post', path: '/error-reports', body: createErrorReport(error) })
      .catch(() => undefined);
  }, [api, error]);

  /** Saved server data that cannot be rendered would otherwise fail on every launch. */
  function retryWithoutCache(): void {
    queryClient.clear();
    void retry();
  }

  return (
    <Screen
      footer={
        <>
          <Button label="Start again" onPress={() => void retry()} />
          <Button
            label="Still stuck? Reload everything"
            variant="link"
            onPress={retryWithoutCache}
          />
        </>
      }
    >
      <ScrollContent>
        <EmptyState
          title="Something went wrong"
          message="This screen couldn’t be shown. Your shortlist and anything waiting to send are safe."
        />
      </ScrollContent>
    </Screen>
  );
}
