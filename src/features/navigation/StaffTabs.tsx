import Briefcase from 'lucide-react-native/icons/briefcase';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { RoleTabs } from './RoleTabs';

export function StaffTabs(): ReactNode {
  return (
    <RoleTabs
      tabs={[
        { name: 'index', label: 'Dashboard', icon: LayoutDashboard },
        { name: 'roster', label: 'Roster', icon: UsersRound },
        { name: 'bookings', label: 'Bookings', icon: CalendarDays },
        { name: 'clients', label: 'Clients', icon: Briefcase },
        { name: 'more', label: 'More', icon: Ellipsis },
      ]}
    />
  );
}
