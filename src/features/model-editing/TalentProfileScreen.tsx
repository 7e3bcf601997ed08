import { router } from 'expo-router';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Pencil from 'lucide-react-native/icons/pencil';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { TabHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { MenuGroup, MenuRow } from '@/components/ui/MenuRow';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { useModel, type Model } from '@/features/models/queries';
import { PendingChangesNotice } from '@/features/offline/PendingChangesNotice';
import { useQueuedPatches } from '@/features/offline/use-queued-changes';
import { AboutSection } from '@/features/profile/AboutSection';
import { StatsSection } from '@/features/profile/StatsSection';
import { useCurrentUser } from '@/stores/session';
import { CoverCard, CoverCardSkeleton } from './CoverCard';
import { PortfolioRow, PublicProfileRow } from './ProfileRows';

function ProfileOverview({ model }: { model: Model }): ReactNode {
  const hasUnsentEdit = useQueuedPatches('/models/{id}')(model.id).length > 0;
  return (
    <>
      <CoverCard model={model} />
      {!model.published && (
        <Notice
          icon={EyeOff}
          message="Clients will see your profile once the agency publishes it."
        />
      )}
      <MenuGroup>
        <MenuRow
          icon={Pencil}
          title="Edit profile"
          subtitle={hasUnsentEdit ? 'Waiting to send' : 'Measurements, city and bio'}
          onPress={() => router.push('/talent/edit-profile')}
        />
        <PortfolioRow model={model} href="/talent/portfolio" />
        <PublicProfileRow model={model} />
      </MenuGroup>
      <StatsSection model={model} />
      <AboutSection model={model} />
    </>
  );
}

function ProfileContent({ modelId }: { modelId: string }): ReactNode {
  const query = useModel(modelId);
  return (
    <ScrollContent query={query}>
      <PendingChangesNotice />
      <QueryView query={query} skeleton={<CoverCardSkeleton />}>
        {(model) => <ProfileOverview model={model} />}
      </QueryView>
    </ScrollContent>
  );
}

export function TalentProfileScreen(): ReactNode {
  const modelId = useCurrentUser()?.modelId;
  return (
    <Screen
      header={
        <TabHeader
          overline="How clients see you"
          title="Profile"
          accessory={
            <IconButton
              icon={Settings}
              label="Settings"
              onPress={() => router.push('/account/settings')}
            />
          }
        />
      }
    >
      {modelId ? <ProfileContent modelId={modelId} /> : null}
    </Screen>
  );
}
