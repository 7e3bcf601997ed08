import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import SquareUser from 'lucide-react-native/icons/square-user';
import UserMinus from 'lucide-react-native/icons/user-minus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { FieldError } from '@/components/forms/Field';
import { BadgeLine } from '@/components/ui/BadgeLine';
import { useConfirmation } from '@/components/ui/ConfirmDialog';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { formatDivisionAndCity } from '@/features/models/divisions';
import { ModelRow } from '@/features/models/ModelRow';
import { PendingMark } from '@/features/offline/PendingMark';
import { getErrorMessage } from '@/services/api/errors';
import { useAnswerAudition, useRemoveAssignment } from './mutations';
import { useResponseLookup, type Assignment, type Audition } from './queries';
import { RESPONSE_BADGES } from './responses';

const RESPONSE_OPTIONS = [
  { response: 'attending', label: 'Mark as attending', icon: Check },
  { response: 'declined', label: 'Mark as declined', icon: X },
  { response: 'pending', label: 'Clear the answer', icon: Clock },
] as const;

interface AssignmentRowProps {
  audition: Audition;
  assignment: Assignment;
}

/** A model's response. Staff can record one given by phone, or remove the model. */
export function AssignmentRow({ audition, assignment }: AssignmentRowProps): ReactNode {
  const { id: assignmentId, model } = assignment;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const currentResponse = useResponseLookup()(assignment);
  const answerAudition = useAnswerAudition(audition);
  const removeAssignment = useRemoveAssignment(audition);
  const askConfirmation = useConfirmation();
  const error = answerAudition.error ?? removeAssignment.error;

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: `Remove ${model.displayName}?`,
      message: 'The audition leaves their list, and their answer is lost.',
      confirmLabel: 'Remove',
    });
    if (isConfirmed) removeAssignment.mutate(assignment);
  }

  const responseOptions = RESPONSE_OPTIONS.filter(
    ({ response }) => response !== currentResponse,
  ).map(({ response, ...option }) => ({
    ...option,
    onPress: () => answerAudition.mutate({ assignmentId, response }),
  }));

  return (
    <>
      <ModelRow model={model} onPress={() => setIsSheetOpen(true)}>
        <BadgeLine text={formatDivisionAndCity(model)} badge={RESPONSE_BADGES[currentResponse]} />
        <PendingMark recordId={assignmentId} />
        {error && <FieldError message={getErrorMessage(error)} />}
      </ModelRow>
      <OptionSheet
        title={model.displayName}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        options={[
          ...responseOptions,
          {
            label: 'Open model',
            icon: SquareUser,
            onPress: () => router.push(`/staff/models/${model.id}`),
          },
          {
            label: 'Remove from audition',
            icon: UserMinus,
            isDestructive: true,
            onPress: confirmRemoval,
          },
        ]}
      />
    </>
  );
}
