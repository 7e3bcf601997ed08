import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { OptionSearchSheet } from '@/components/forms/OptionSearchSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { useBookingLocations, type BookingLocation } from './queries';

interface LocationPickerSheetProps {
  onSelect: (location: BookingLocation) => void;
  onClose: () => void;
}

/** The locations of earlier bookings. */
export function LocationPickerSheet({ onSelect, onClose }: LocationPickerSheetProps): ReactNode {
  const query = useBookingLocations();
  return (
    <OptionSearchSheet
      title="Used before"
      placeholder="Search by name or address"
      query={query}
      toOption={(location) => ({
        icon: MapPin,
        label: location.locationName,
        description: location.address,
        onPress: () => onSelect(location),
      })}
      renderEmptyState={(search) => (
        <EmptyState
          icon={MapPin}
          title={search ? 'No locations found' : 'No locations yet'}
          message="Enter it in the form once, and it will be here next time."
        />
      )}
      onClose={onClose}
    />
  );
}
