import { useLocalSearchParams } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { StackHeader } from '@/components/ui/Header';
import { getAvailableData, QueryView } from '@/components/ui/QueryView';
import { EqualColumns } from '@/components/ui/Row';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { PendingMark } from '@/features/offline/PendingMark';
import { useNow } from '@/utils/use-now';
import { AuditionDetails } from './AuditionDetails';
import { AuditionHeading } from './AuditionHeading';
import { AuditionNotFound } from './AuditionNotFound';
import { useAnswerAudition } from './mutations';
import { useAudition, useResponseLookup, type Assignment, type Audition } from './queries';
import { getTalentBadge, hasStarted, type AuditionResponse } from './responses';

function getPrompt(response: AuditionResponse, isClosed: boolean): string {
  if (isClosed) return 'Answers closed when this audition started';
  return response === 'pending'
    ? 'Let the agency know before it starts'
    : 'You can change your answer until it starts';
}

interface AssignmentProps {
  audition: Audition;
  assignment: Assignment;
}

function ResponseBadges({ audition, assignment }: AssignmentProps): ReactNode {
  const response = useResponseLookup()(assignment);
  const isClosed = hasStarted(audition, useNow());
  return (
    <>
      <PendingMark recordId={assignment.id} />
      <Badge {...getTalentBadge(response, isClosed)} />
    </>
  );
}

function AnswerButtons({ audition, assignment }: AssignmentProps): ReactNode {
  const answerAudition = useAnswerAudition(audition);
  const response = useResponseLookup()(assignment);
  const isClosed = hasStarted(audition, useNow());

  function getButtonProps(answer: AuditionResponse): { isLoading: boolean; onPress(): void } {
    return {
      isLoading: answerAudition.isPending && answerAudition.variables.response === answer,
      onPress: () => answerAudition.mutate({ assignmentId: assignment.id, response: answer }),
    };
  }

  return (
    <>
      <ErrorNotice error={answerAudition.error} />
      <Text variant="caption" color="textSecondary" align="center">
        {getPrompt(response, isClosed)}
      </Text>
      {!isClosed && (
        <EqualColumns>
          <Button
            {...getButtonProps('declined')}
            label={response === 'declined' ? 'Declined' : 'Decline'}
            variant="secondary"
            icon={response === 'declined' ? Check : undefined}
            isDisabled={response === 'declined'}
          />
          <Button
            {...getButtonProps('attending')}
            label={response === 'attending' ? 'Attending' : 'I’ll attend'}
            variant={response === 'pending' ? 'primary' : 'secondary'}
            icon={response === 'attending' ? Check : undefined}
            isDisabled={response === 'attending'}
          />
        </EqualColumns>
      )}
    </>
  );
}

export function TalentAuditionScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useAudition(id);
  const audition = getAvailableData(query);
  const assignment = audition?.assignments[0];
  const assignmentProps = audition && assignment && { audition, assignment };
  return (
    <Screen
      header={
        <StackHeader accessory={assignmentProps && <ResponseBadges {...assignmentProps} />} />
      }
      footer={assignmentProps && <AnswerButtons {...assignmentProps} />}
    >
      <ScrollContent query={query}>
        <QueryView query={query} notFound={<AuditionNotFound />}>
          {(loadedAudition) => (
            <>
              <AuditionHeading audition={loadedAudition} />
              <AuditionDetails audition={loadedAudition} />
            </>
          )}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
