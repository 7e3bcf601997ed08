import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StackHeader } from '@/components/ui/Header';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { DetailSkeleton } from '@/components/ui/Skeleton';
import { useHasHydrated } from '@/stores/persistence';
import { useDraftStore } from './draft-store';
import { ENQUIRY_FORM_TITLE, EnquiryForm } from './EnquiryForm';
import { useRequestedModels } from './use-requested-models';

export function EnquiryFormScreen(): ReactNode {
  const modelIdsParam = String(useLocalSearchParams().modelIds ?? '');
  const requestedModels = useRequestedModels(modelIdsParam);
  const hasDraftLoaded = useHasHydrated(useDraftStore);

  if (!requestedModels || !hasDraftLoaded) {
    return (
      <Screen header={<StackHeader title={ENQUIRY_FORM_TITLE} />}>
        <ScrollContent>
          <DetailSkeleton />
        </ScrollContent>
      </Screen>
    );
  }
  return <EnquiryForm modelIdsParam={modelIdsParam} requestedModels={requestedModels} />;
}
