import { router } from 'expo-router';
import Briefcase from 'lucide-react-native/icons/briefcase';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { MenuGroup, MenuRow } from '@/components/ui/MenuRow';
import { Section } from '@/components/ui/SectionLabel';
import { useModels } from '@/features/models/queries';
import { useCurrentUser } from '@/stores/session';

/** Links to the forms that a new agency needs first. Renders nothing once the roster has a model. */
export function FirstSteps(): ReactNode {
  const user = useCurrentUser();
  const isRosterEmpty = useModels({}).data?.pages[0]?.items.length === 0;
  if (!isRosterEmpty) return null;
  return (
    <Section title="Get started">
      <MenuGroup>
        <MenuRow
          icon={UsersRound}
          title="Add your first model"
          subtitle="Clients can enquire once a model is published"
          onPress={() => router.push('/staff/models/new')}
        />
        <MenuRow
          icon={Briefcase}
          title="Add a client"
          onPress={() => router.push('/staff/clients/new')}
        />
        {user?.role === 'admin' && (
          <MenuRow
            icon={UserRoundPlus}
            title="Invite your bookers"
            onPress={() => router.push('/staff/invite')}
          />
        )}
      </MenuGroup>
    </Section>
  );
}
