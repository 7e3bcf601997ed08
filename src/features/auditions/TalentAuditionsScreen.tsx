import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { TabHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { PendingMark } from '@/features/offline/PendingMark';
import { useNow } from '@/utils/use-now';
import { AuditionCard } from './AuditionCard';
import { AuditionList } from './AuditionList';
import { useResponseLookup, useUnansweredAuditionCount, type Audition } from './queries';
import { getTalentBadge, hasStarted } from './responses';

function TalentAuditionCard({ audition }: { audition: Audition }): ReactNode {
  const getResponse = useResponseLookup();
  const isClosed = hasStarted(audition, useNow());
  const [assignment] = audition.assignments;
  if (!assignment) return null;
  const response = getResponse(assignment);
  return (
    <AuditionCard
      audition={audition}
      isHighlighted={response === 'pending' && !isClosed}
      onPress={() => router.push(`/talent/auditions/${audition.id}`)}
    >
      <Badge {...getTalentBadge(response, isClosed)} />
      <PendingMark recordId={assignment.id} />
    </AuditionCard>
  );
}

export function TalentAuditionsScreen(): ReactNode {
  const unansweredCount = useUnansweredAuditionCount();
  const overline = unansweredCount > 0 ? `${unansweredCount} to answer` : 'Castings and go-sees';
  return (
    <Screen header={<TabHeader overline={overline} title="Auditions" />}>
      <AuditionList
        emptyMessage="When the agency puts you forward, you’ll get an email and find the brief here."
        renderAudition={(audition) => <TalentAuditionCard audition={audition} />}
      />
    </Screen>
  );
}
