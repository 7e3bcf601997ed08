import { FlashList } from '@shopify/flash-list';
import Globe from 'lucide-react-native/icons/globe';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PickerField, type PickerControls } from '@/components/forms/PickerField';
import { EmptyState } from '@/components/ui/EmptyState';
import { OptionRow } from '@/components/ui/OptionSheet';
import { QueryView } from '@/components/ui/QueryView';
import { SearchBox } from '@/components/ui/SearchBox';
import { Sheet } from '@/components/ui/Sheet';
import { ListSkeleton } from '@/components/ui/Skeleton';
import { spacing } from '@/constants/theme';
import type { Schemas } from '@/services/api/types';
import { joinDetails } from '@/utils/text';
import { useTimeZones } from './queries';

type TimeZone = Schemas['TimeZone'];

/** Returns the zones that match `searchText`, with `selectedId` first. */
function filterTimeZones(
  timeZones: TimeZone[],
  searchText: string,
  selectedId: string,
): TimeZone[] {
  const search = searchText.trim().toLowerCase();
  return timeZones
    .filter(({ city, name, offset }) => `${city} ${name} ${offset}`.toLowerCase().includes(search))
    .sort((first, second) => Number(second.id === selectedId) - Number(first.id === selectedId));
}

function TimeZoneSheet({ value, onSelect, onClose }: PickerControls<string>): ReactNode {
  const query = useTimeZones();
  const [searchText, setSearchText] = useState('');
  return (
    <Sheet title="Time zone" isOpen isFullHeight onClose={onClose}>
      <SearchBox value={searchText} onChange={setSearchText} placeholder="Search by city or zone" />
      <View style={styles.list}>
        <QueryView query={query} skeleton={<ListSkeleton />}>
          {({ items }) => (
            <FlashList
              data={filterTimeZones(items, searchText, value)}
              keyExtractor={(timeZone) => timeZone.id}
              keyboardShouldPersistTaps="handled"
              maintainVisibleContentPosition={{ disabled: true }}
              ListEmptyComponent={
                <EmptyState
                  icon={SearchX}
                  title="No zone found"
                  message="Try the nearest capital or large city."
                />
              }
              renderItem={({ item }) => (
                <OptionRow
                  label={item.city}
                  description={joinDetails(item.name, item.offset)}
                  isSelected={item.id === value}
                  onPress={() => onSelect(item.id)}
                />
              )}
            />
          )}
        </QueryView>
      </View>
    </Sheet>
  );
}

/** Edits an IANA time zone id. */
export function TimeZoneField({ name }: { name: string }): ReactNode {
  const timeZones = useTimeZones().data?.items;
  return (
    <PickerField<string>
      name={name}
      label="Time zone"
      icon={Globe}
      placeholder="Choose"
      formatValue={(id) => timeZones?.find((timeZone) => timeZone.id === id)?.name ?? id}
      renderPicker={(controls) => <TimeZoneSheet {...controls} />}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
});
