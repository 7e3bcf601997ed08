import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { navigateBack } from '@/components/ui/Header';
import { Screen, ScrollContent } from '@/components/ui/Screen';

export function NotFoundScreen(): ReactNode {
  return (
    <Screen>
      <ScrollContent>
        <EmptyState
          title="This link leads nowhere"
          message="It may be incomplete or out of date."
          action={{ label: 'Back to Chhavi', onPress: navigateBack }}
        />
      </ScrollContent>
    </Screen>
  );
}
