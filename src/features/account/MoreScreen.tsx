import { router } from 'expo-router';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Images from 'lucide-react-native/icons/images';
import Inbox from 'lucide-react-native/icons/inbox';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Settings from 'lucide-react-native/icons/settings';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactNode } from 'react';
import { TabHeader } from '@/components/ui/Header';
import { MenuGroup, MenuRow } from '@/components/ui/MenuRow';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { Section } from '@/components/ui/SectionLabel';
import { PendingChangesNotice } from '@/features/offline/PendingChangesNotice';
import { useCurrentUser } from '@/stores/session';

export function MoreScreen(): ReactNode {
  const user = useCurrentUser();
  return (
    <Screen header={<TabHeader overline="Back office" title="More" />}>
      <ScrollContent>
        <PendingChangesNotice />
        <Section title="Review">
          <MenuGroup>
            <MenuRow icon={Inbox} title="Enquiries" onPress={() => router.push('/staff/enquiries')} />
            <MenuRow icon={MapPinCheck} title="Check-ins" onPress={() => router.push('/staff/check-ins')} />
            <MenuRow icon={Images} title="Media approvals" onPress={() => router.push('/staff/media-approvals')} />
          </MenuGroup>
        </Section>
        <Section title="Agency">
          <MenuGroup>
            <MenuRow icon={Clapperboard} title="Auditions" onPress={() => router.push('/staff/auditions')} />
            <MenuRow icon={Newspaper} title="Insider editor" onPress={() => router.push('/staff/articles')} />
            {user?.role === 'admin' && (
              <MenuRow icon={UserRoundPlus} title="Team and invitations" onPress={() => router.push('/staff/team')} />
            )}
          </MenuGroup>
        </Section>
        <Section title="You">
          <MenuGroup>
            <MenuRow icon={Settings} title="Settings" subtitle={user?.email} onPress={() => router.push('/account/settings')} />
          </MenuGroup>
        </Section>
      </ScrollContent>
    </Screen>
  );
}
