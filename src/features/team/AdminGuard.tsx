import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { GO_BACK_ACTION, StackHeader } from '@/components/ui/Header';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { useCurrentUser } from '@/stores/session';

/** Replaces an admin's screen for other staff, who can reach it only by a link. */
export function AdminGuard({ children }: { children: ReactNode }): ReactNode {
  if (useCurrentUser()?.role === 'admin') return children;
  return (
    <Screen header={<StackHeader />}>
      <ScrollContent>
        <EmptyState
          icon={Lock}
          title="For admins only"
          message="Ask an admin to invite or remove someone."
          action={GO_BACK_ACTION}
        />
      </ScrollContent>
    </Screen>
  );
}
