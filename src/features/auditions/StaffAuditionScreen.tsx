import { router, useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { useConfirmation } from '@/components/ui/ConfirmDialog';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { navigateBack, StackHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { getAvailableData, QueryView } from '@/components/ui/QueryView';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { Section } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { PendingMark } from '@/features/offline/PendingMark';
import { useNow } from '@/utils/use-now';
import { AddModelsSheet } from './AddModelsSheet';
import { AssignmentRow } from './AssignmentRow';
import { AuditionDetails } from './AuditionDetails';
import { AuditionHeading } from './AuditionHeading';
import { AuditionNotFound } from './AuditionNotFound';
import { useAssignModels, useDeleteAudition } from './mutations';
import { useAudition, useResponseLookup, type Audition } from './queries';
import { hasStarted, summarizeResponses } from './responses';

interface AuditionProps {
  audition: Audition;
}

function HeaderActions({ audition }: AuditionProps): ReactNode {
  const isPast = hasStarted(audition, useNow());
  return (
    <>
      <PendingMark recordId={audition.id} />
      {isPast && <Badge label="Past" />}
      <IconButton
        icon={Pencil}
        label="Edit audition"
        onPress={() => router.push(`/staff/auditions/${audition.id}/edit`)}
      />
    </>
  );
}

function ResponsesSection({ audition }: AuditionProps): ReactNode {
  const getResponse = useResponseLookup();
  return (
    <Section title={`Models · ${audition.assignments.length}`}>
      <View>
        <Text variant="caption" color="textSecondary">
          {summarizeResponses(audition.assignments.map(getResponse))}
        </Text>
        {audition.assignments.map((assignment) => (
          <AssignmentRow key={assignment.id} audition={audition} assignment={assignment} />
        ))}
      </View>
    </Section>
  );
}

function AddModelsButton({ audition }: AuditionProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const assignModels = useAssignModels(audition);
  return (
    <>
      <ErrorNotice error={assignModels.error} />
      <Button
        label="Add models"
        icon={UserPlus}
        isLoading={assignModels.isPending}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <AddModelsSheet
          assignedIds={audition.assignments.map((assignment) => assignment.modelId)}
          onAdd={assignModels.mutate}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

function DeleteButton({ audition }: AuditionProps): ReactNode {
  const deleteAudition = useDeleteAudition(audition);
  const askConfirmation = useConfirmation();
  const isPast = hasStarted(audition, useNow());

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: 'Delete this audition?',
      message: isPast
        ? 'Its brief and every answer will be lost.'
        : 'Its brief and every answer will be lost. Models with an account are told by email, unless they declined.',
      confirmLabel: 'Delete',
    });
    if (isConfirmed) deleteAudition.mutate(undefined, { onSuccess: navigateBack });
  }

  return (
    <>
      <ErrorNotice error={deleteAudition.error} />
      <Button
        label="Delete audition"
        variant="danger"
        icon={Trash}
        isLoading={deleteAudition.isPending}
        onPress={confirmDeletion}
      />
    </>
  );
}

export function StaffAuditionScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useAudition(id);
  const audition = getAvailableData(query);
  return (
    <Screen
      header={<StackHeader accessory={audition && <HeaderActions audition={audition} />} />}
      footer={audition && <AddModelsButton audition={audition} />}
    >
      <ScrollContent query={query}>
        <QueryView query={query} notFound={<AuditionNotFound />}>
          {(loadedAudition) => (
            <>
              <AuditionHeading audition={loadedAudition} />
              <ResponsesSection audition={loadedAudition} />
              <Section title="Details">
                <AuditionDetails audition={loadedAudition} />
              </Section>
              <DeleteButton audition={loadedAudition} />
            </>
          )}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
