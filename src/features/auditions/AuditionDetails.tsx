import dayjs from 'dayjs';
import FileText from 'lucide-react-native/icons/file-text';
import MapPin from 'lucide-react-native/icons/map-pin';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { FigurePair } from '@/components/ui/FigurePair';
import { navigateBack, TitleBlock } from '@/components/ui/Header';
import { parseWallClock } from '@/utils/dates';
import { joinDetails } from '@/utils/text';
import { useNow } from '@/utils/use-now';
import type { Audition } from './queries';

/** The title, date and time. */
export function AuditionHeading({ audition }: { audition: Audition }): ReactNode {
  const startTime = parseWallClock(audition.startsAt);
  const relativeTime = dayjs(audition.startsAt).from(useNow());
  return (
    <>
      <TitleBlock overline={joinDetails('Audition', relativeTime)} title={audition.title} />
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

export function AuditionDetails({ audition }: { audition: Audition }): ReactNode {
  return (
    <>
      <DetailRow icon={MapPin} label="Place" value={audition.place} />
      <DetailRow icon={FileText} label="Brief" value={audition.brief} />
      <DetailRow icon={ShoppingBag} label="What to bring" value={audition.bring} />
    </>
  );
}

export function AuditionNotFound(): ReactNode {
  return (
    <EmptyState
      title="This audition is off"
      message="It was cancelled, or it’s no longer on your list."
      action={{ label: 'Go back', onPress: navigateBack }}
    />
  );
}
