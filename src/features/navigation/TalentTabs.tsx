import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Newspaper from 'lucide-react-native/icons/newspaper';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { useUnansweredAuditionCount } from '@/features/auditions/queries';
import { RoleTabs } from './RoleTabs';

export function TalentTabs(): ReactNode {
  const unansweredCount = useUnansweredAuditionCount();
  return (
    <RoleTabs
      tabs={[
        { name: 'index', label: 'Calendar', icon: CalendarDays },
        { name: 'auditions', label: 'Auditions', icon: Clapperboard, badgeCount: unansweredCount },
        { name: 'profile', label: 'Profile', icon: User },
        { name: 'insider', label: 'Insider', icon: Newspaper },
      ]}
    />
  );
}
