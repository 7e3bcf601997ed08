import dayjs from 'dayjs';
import type { BadgeProps } from '@/components/ui/Badge';
import type { Schemas } from '@/services/api/types';
import { joinDetails, preventWrapping } from '@/utils/text';

export type AuditionResponse = Schemas['AuditionResponse'];

export const RESPONSE_BADGES: Record<AuditionResponse, BadgeProps> = {
  attending: { label: 'Attending', tone: 'success' },
  declined: { label: 'Declined', tone: 'danger' },
  pending: { label: 'No answer', tone: 'neutral' },
};

/** Talent can answer until the audition starts. */
export function hasStarted({ startsAt }: Schemas['Audition'], now: number): boolean {
  return !dayjs(startsAt).isAfter(now);
}

export function getTalentBadge(response: AuditionResponse, isClosed: boolean): BadgeProps {
  if (response === 'pending' && !isClosed) return { label: 'Answer needed', tone: 'accent' };
  return RESPONSE_BADGES[response];
}

/** "2 attending · 1 declined · 2 no answer", with no line break inside a count. */
export function summarizeResponses(responses: AuditionResponse[]): string {
  const counts = Object.entries(RESPONSE_BADGES).map(([response, { label }]) => {
    const count = responses.filter((other) => other === response).length;
    return count > 0 && preventWrapping(`${count} ${label.toLowerCase()}`);
  });
  return joinDetails(...counts) || 'No models yet';
}
