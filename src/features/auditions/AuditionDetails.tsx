import FileText from 'lucide-react-native/icons/file-text';
import MapPin from 'lucide-react-native/icons/map-pin';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import type { ReactNode } from 'react';
import { DetailRow } from '@/components/ui/DetailRow';
import { useOpenMap } from '@/components/ui/use-open-map';
import type { Audition } from './queries';

/** Where to go, the brief and what to bring. */
export function AuditionDetails({ audition }: { audition: Audition }): ReactNode {
  const openMap = useOpenMap();
  return (
    <>
      <DetailRow
        icon={MapPin}
        label="Place"
        value={audition.place}
        action={{ label: 'Open in Maps', onPress: () => openMap({ addressQuery: audition.place }) }}
      />
      <DetailRow icon={FileText} label="Brief" value={audition.brief} />
      <DetailRow icon={ShoppingBag} label="What to bring" value={audition.bring} />
    </>
  );
}
