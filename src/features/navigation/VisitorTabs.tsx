import Heart from 'lucide-react-native/icons/heart';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Newspaper from 'lucide-react-native/icons/newspaper';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { useShortlistStore } from '@/stores/shortlist';
import { RoleTabs } from './RoleTabs';

export function VisitorTabs(): ReactNode {
  const shortlistCount = useShortlistStore((state) => state.items.length);
  return (
    <RoleTabs
      tabs={[
        { name: 'index', label: 'Roster', icon: LayoutGrid },
        { name: 'shortlist', label: 'Shortlist', icon: Heart, badgeCount: shortlistCount },
        { name: 'insider', label: 'Insider', icon: Newspaper },
        { name: 'sign-in', label: 'Sign in', icon: User },
      ]}
    />
  );
}
