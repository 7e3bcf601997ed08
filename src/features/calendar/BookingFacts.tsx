import MapPin from 'lucide-react-native/icons/map-pin';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Shirt from 'lucide-react-native/icons/shirt';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { DetailRow } from '@/components/ui/DetailRow';
import { useOpenMap } from '@/components/ui/use-open-map';
import type { Booking } from '@/features/bookings/queries';

/** Where to go, whom to ask for and what to bring. */
export function BookingFacts({ booking }: { booking: Booking }): ReactNode {
  const openMap = useOpenMap();
  return (
    <>
      <DetailRow
        icon={MapPin}
        label="Location"
        value={booking.locationName}
        caption={booking.address}
        action={{ label: 'Open in Maps', onPress: () => openMap(booking) }}
      />
      <DetailRow icon={User} label="Ask for" value={booking.contactRole} />
      <DetailRow icon={Shirt} label="Wardrobe" value={booking.wardrobe} />
      <DetailRow icon={NotebookPen} label="Notes" value={booking.notes} />
    </>
  );
}
