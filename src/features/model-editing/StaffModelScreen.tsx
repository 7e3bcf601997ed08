import { router, useLocalSearchParams } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { StackHeader } from '@/components/ui/Header';
import { MenuGroup, MenuRow } from '@/components/ui/MenuRow';
import { Notice } from '@/components/ui/Notice';
import { getAvailableData, QueryView } from '@/components/ui/QueryView';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { ModelBookingsSection } from '@/features/bookings/ModelBookingsSection';
import { useModel, type Model } from '@/features/models/queries';
import { PendingMark } from '@/features/offline/PendingMark';
import { useQueuedChanges } from '@/features/offline/use-queued-changes';
import { useWriteFeedback } from '@/features/offline/use-write-feedback';
import { AboutSection } from '@/features/profile/AboutSection';
import { StatsSection } from '@/features/profile/StatsSection';
import { ModelAccountSection } from '@/features/team/ModelAccountSection';
import { CoverCard, CoverCardSkeleton } from './CoverCard';
import { useUpdateModel } from './mutations';
import { PortfolioRow, PublicProfileRow } from './ProfileRows';
import { PublishedRow } from './PublishedRow';

function ModelOverview({ model }: { model: Model }): ReactNode {
  const updateModel = useUpdateModel(model);
  const showFeedback = useWriteFeedback();
  const isPublished = useQueuedChanges('/models/{id}')(model.id).published ?? model.published;

  function setPublished(published: boolean): void {
    const message = published ? 'Now on the public roster' : 'Hidden from visitors';
    updateModel.mutate({ published }, { onSuccess: (outcome) => showFeedback(outcome, message) });
  }

  return (
    <>
      <CoverCard model={model} />
      <ErrorNotice error={updateModel.error} />
      {isPublished && !model.cover && (
        <Notice tone="accent" message="Visitors see no photo until you approve one." />
      )}
      <MenuGroup>
        <PublishedRow value={isPublished} onChange={setPublished} />
        <PortfolioRow model={model} href={`/staff/models/${model.id}/portfolio`} />
        <MenuRow
          icon={Pencil}
          title="Edit details"
          onPress={() => router.push(`/staff/models/${model.id}/edit`)}
        />
        <PublicProfileRow model={model} />
      </MenuGroup>
      <ModelBookingsSection modelId={model.id} />
      <StatsSection model={model} />
      <AboutSection model={model} />
      <ModelAccountSection modelId={model.id} />
    </>
  );
}

export function StaffModelScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useModel(id);
  return (
    <Screen
      header={<StackHeader title="Model" accessory={<PendingMark recordId={id} />} />}
      footer={
        getAvailableData(query) && (
          <Button
            label="New booking"
            icon={CalendarPlus}
            onPress={() => router.push(`/staff/bookings/new?modelId=${id}`)}
          />
        )
      }
    >
      <ScrollContent query={query}>
        <QueryView query={query} skeleton={<CoverCardSkeleton />}>
          {(model) => <ModelOverview model={model} />}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
