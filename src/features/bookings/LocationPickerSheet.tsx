import { FlashList } from '@shopify/flash-list';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { OptionRow } from '@/components/ui/OptionSheet';
import { QueryView } from '@/components/ui/QueryView';
import { SearchBox } from '@/components/ui/SearchBox';
import { Sheet } from '@/components/ui/Sheet';
import { ListSkeleton } from '@/components/ui/Skeleton';
import { spacing } from '@/constants/theme';
import { useBookingLocations, type BookingLocation } from './queries';

interface LocationPickerSheetProps {
  onSelect: (location: BookingLocation) => void;
  onClose: () => void;
}

/** The locations of earlier bookings. It is open for as long as it is mounted. */
export function LocationPickerSheet({ onSelect, onClose }: LocationPickerSheetProps): ReactNode {
  const query = useBookingLocations();
  const [searchText, setSearchText] = useState('');
  const search = searchText.trim().toLowerCase();

  return (
    <Sheet title="Used before" isOpen isFullHeight onClose={onClose}>
      <SearchBox
        value={searchText}
        onChange={setSearchText}
        placeholder="Search by name or address"
      />
      <View style={styles.list}>
        <QueryView query={query} skeleton={<ListSkeleton />}>
          {({ items }) => (
            <FlashList
              data={items.filter(({ locationName, address }) =>
                `${locationName} ${address}`.toLowerCase().includes(search),
              )}
              keyboardShouldPersistTaps="handled"
              maintainVisibleContentPosition={{ disabled: true }}
              ListEmptyComponent={
                <EmptyState
                  icon={MapPin}
                  title={search ? 'No location found' : 'No locations yet'}
                  message="Enter it in the form once, and it will be here next time."
                />
              }
              renderItem={({ item }) => (
                <OptionRow
                  icon={MapPin}
                  label={item.locationName}
                  description={item.address}
                  onPress={() => onSelect(item)}
                />
              )}
            />
          )}
        </QueryView>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
});
