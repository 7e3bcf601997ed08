import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { FigurePair } from '@/components/ui/FigurePair';
import { TitleBlock } from '@/components/ui/Header';
import { formatRelativeDay, parseWallClock } from '@/utils/dates';
import { joinDetails } from '@/utils/text';
import { useNow } from '@/utils/use-now';
import type { Audition } from './queries';

/** The title, date and time. */
export function AuditionHeading({ audition }: { audition: Audition }): ReactNode {
  const startTime = parseWallClock(audition.startsAt);
  const relativeDay = formatRelativeDay(audition.startsAt, useNow());
  return (
    <>
      <TitleBlock overline={joinDetails('Audition', relativeDay)} title={audition.title} />
      <Card>
        <FigurePair
          left={{
            label: startTime.format('dddd'),
            value: startTime.format('D MMM'),
            unit: startTime.format('YYYY'),
          }}
          right={{
            label: 'Starts',
            value: startTime.format('h:mm'),
            unit: `${startTime.format('a')} ${audition.timeZoneAbbreviation}`,
          }}
        />
      </Card>
    </>
  );
}
