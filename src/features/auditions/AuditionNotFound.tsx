import Clapperboard from 'lucide-react-native/icons/clapperboard';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { GO_BACK_ACTION } from '@/components/ui/Header';

export function AuditionNotFound(): ReactNode {
  return (
    <EmptyState
      icon={Clapperboard}
      title="This audition is off"
      message="It was cancelled, or it’s no longer on your list."
      action={GO_BACK_ACTION}
    />
  );
}
