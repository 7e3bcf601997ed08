import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Newspaper from 'lucide-react-native/icons/newspaper';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { RoleTabs } from './RoleTabs';

export function TalentTabs(): ReactNode {
  return (
    <RoleTabs
      tabs={[
        { name: 'index', label: 'Calendar', icon: CalendarDays },
        { name: 'auditions', label: 'Auditions', icon: Clapperboard },
        { name: 'profile', label: 'Profile', icon: User },
        { name: 'insider', label: 'Insider', icon: Newspaper },
      ]}
    />
  );
}
