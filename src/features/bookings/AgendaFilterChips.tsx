import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { spacing } from '@/constants/theme';
import { ClientPickerSheet } from '@/features/clients/ClientPickerSheet';
import { ModelPickerSheet } from '@/features/models/ModelPickerSheet';
import type { ModelSummary } from '@/features/models/queries';
import { BOOKING_STATUS_BADGES } from './BookingStatusBadge';
import type { BookingStatus } from './queries';
import type { ClientChoice } from './shoot-form-schema';

const STATUSES = Object.keys(BOOKING_STATUS_BADGES) as BookingStatus[];

export interface AgendaFilters {
  status?: BookingStatus;
  model?: ModelSummary;
  client?: ClientChoice;
}

interface AgendaFilterChipsProps {
  filters: AgendaFilters;
  onChange: (filters: AgendaFilters) => void;
}

/** A chip opens its picker while it is unset, and clears itself once it is set. */
export function AgendaFilterChips({ filters, onChange }: AgendaFilterChipsProps): ReactNode {
  const [openPicker, setOpenPicker] = useState<keyof AgendaFilters | null>(null);

  function closePicker(): void {
    setOpenPicker(null);
  }

  function applyFilter(change: AgendaFilters): void {
    closePicker();
    onChange({ ...filters, ...change });
  }

  function renderChip(name: keyof AgendaFilters, label: string, valueLabel?: string): ReactNode {
    return valueLabel ? (
      <Chip
        role="button"
        label={valueLabel}
        accessibilityLabel={`Clear filter: ${valueLabel}`}
        icon={X}
        isSelected
        onPress={() => applyFilter({ [name]: undefined })}
      />
    ) : (
      <Chip
        role="button"
        label={label}
        accessibilityLabel={`Filter by ${name}`}
        icon={ChevronDown}
        onPress={() => setOpenPicker(name)}
      />
    );
  }

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.row}
        contentContainerStyle={styles.chips}
      >
        {renderChip(
          'status',
          'Status',
          filters.status && BOOKING_STATUS_BADGES[filters.status].label,
        )}
        {renderChip('model', 'Model', filters.model?.displayName)}
        {renderChip('client', 'Client', filters.client?.company)}
      </ScrollView>
      <OptionSheet
        title="Filter by status"
        isOpen={openPicker === 'status'}
        onClose={closePicker}
        options={STATUSES.map((status) => ({
          label: BOOKING_STATUS_BADGES[status].label,
          description: status === 'cancelled' ? 'Otherwise left out of the agenda' : undefined,
          onPress: () => applyFilter({ status }),
        }))}
      />
      {openPicker === 'model' && (
        <ModelPickerSheet
          title="Filter by model"
          selectedIds={[]}
          onPressModel={(model) => applyFilter({ model })}
          onClose={closePicker}
        />
      )}
      {openPicker === 'client' && (
        <ClientPickerSheet onSelect={(client) => applyFilter({ client })} onClose={closePicker} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The row scrolls to the screen's edges, past the gutters of the list that holds it.
  row: { marginHorizontal: -spacing.gutter },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
