import Globe from 'lucide-react-native/icons/globe';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { OptionSearchSheet } from '@/components/forms/OptionSearchSheet';
import { PickerField } from '@/components/forms/PickerField';
import { EmptyState } from '@/components/ui/EmptyState';
import { joinDetails } from '@/utils/text';
import { useTimeZones } from './queries';

/** Edits an IANA time zone id. */
export function TimeZoneField({ name }: { name: string }): ReactNode {
  const query = useTimeZones();
  return (
    <PickerField<string>
      name={name}
      label="Time zone"
      icon={Globe}
      placeholder="Choose"
      formatValue={(id) => query.data?.items.find((timeZone) => timeZone.id === id)?.name ?? id}
      renderPicker={({ value, onSelect, onClose }) => (
        <OptionSearchSheet
          title="Time zone"
          placeholder="Search by city or zone"
          query={query}
          toOption={(timeZone) => ({
            label: timeZone.city,
            description: joinDetails(timeZone.name, timeZone.offset),
            isSelected: timeZone.id === value,
            onPress: () => onSelect(timeZone.id),
          })}
          renderEmptyState={() => (
            <EmptyState
              icon={SearchX}
              title="No zones found"
              message="Each zone is listed under one large city. All of India is under Kolkata."
            />
          )}
          onClose={onClose}
        />
      )}
    />
  );
}
