import { router } from 'expo-router';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Images from 'lucide-react-native/icons/images';
import Inbox from 'lucide-react-native/icons/inbox';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Settings from 'lucide-react-native/icons/settings';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { TabHeader } from '@/components/ui/Header';
import { MenuGroup, MenuRow } from '@/components/ui/MenuRow';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { Section } from '@/components/ui/SectionLabel';
import { useDashboard } from '@/features/dashboard/queries';
import { PendingChangesNotice } from '@/features/offline/PendingChangesNotice';
import { useCurrentUser } from '@/stores/session';

function CountBadge({ count, suffix }: { count: number | undefined; suffix: string }): ReactNode {
  return count ? <Badge label={`${count} ${suffix}`} tone="accent" /> : null;
}

export function MoreScreen(): ReactNode {
  const user = useCurrentUser();
  const query = useDashboard();
  const counts = query.data;
  return (
    <Screen header={<TabHeader overline="Back office" title="More" />}>
      <ScrollContent query={query}>
        <PendingChangesNotice />
        <Section title="Review">
          <MenuGroup>
            <MenuRow
              icon={Inbox}
              title="Enquiries"
              accessory={<CountBadge count={counts?.newEnquiryCount} suffix="new" />}
              onPress={() => router.push('/staff/enquiries')}
            />
            <MenuRow
              icon={MapPinCheck}
              title="Check-ins"
              accessory={<CountBadge count={counts?.pendingCheckInCount} suffix="to review" />}
              onPress={() => router.push('/staff/check-ins')}
            />
            <MenuRow
              icon={Images}
              title="Media"
              accessory={<CountBadge count={counts?.pendingMediaCount} suffix="to approve" />}
              onPress={() => router.push('/staff/media-approvals')}
            />
          </MenuGroup>
        </Section>
        <Section title="Agency">
          <MenuGroup>
            <MenuRow
              icon={Clapperboard}
              title="Auditions"
              onPress={() => router.push('/staff/auditions')}
            />
            <MenuRow
              icon={Newspaper}
              title="Insider editor"
              onPress={() => router.push('/staff/articles')}
            />
            {user?.role === 'admin' && (
              <MenuRow
                icon={UserRoundPlus}
                title="Team and invitations"
                onPress={() => router.push('/staff/team')}
              />
            )}
          </MenuGroup>
        </Section>
        <Section title="You">
          <MenuGroup>
            <MenuRow
              icon={Settings}
              title="Settings"
              subtitle={user?.email}
              onPress={() => router.push('/account/settings')}
            />
          </MenuGroup>
        </Section>
      </ScrollContent>
    </Screen>
  );
}
