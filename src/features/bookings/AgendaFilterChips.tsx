import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { spacing } from '@/constants/theme';
import { ClientPickerSheet } from '@/features/clients/ClientPickerSheet';
import { ModelPickerSheet } from '@/features/models/ModelPickerSheet';
import { BOOKING_STATUS_BADGES, BOOKING_STATUSES } from './BookingStatusBadge';
import type { BookingStatus } from './queries';

type FilterName = 'status' | 'model' | 'client';

/** Route parameters, so that a link to the agenda replaces them. */
export interface AgendaFilters {
  status?: BookingStatus;
  modelId?: string;
  modelName?: string;
  clientId?: string;
  clientName?: string;
}

export const CLEARED_FILTERS: Record<FilterName, AgendaFilters> = {
  status: { status: undefined },
  model: { modelId: undefined, modelName: undefined },
  client: { clientId: undefined, clientName: undefined },
};

interface AgendaFilterChipsProps {
  filters: AgendaFilters;
  onChange: (change: AgendaFilters) => void;
}

/** A chip opens its picker while it is unset, and clears itself once it is set. */
export function AgendaFilterChips({ filters, onChange }: AgendaFilterChipsProps): ReactNode {
  const [openPicker, setOpenPicker] = useState<FilterName | null>(null);

  function closePicker(): void {
    setOpenPicker(null);
  }

  function applyFilter(change: AgendaFilters): void {
    closePicker();
    onChange(change);
  }

  function renderChip(name: FilterName, label: string, valueLabel?: string): ReactNode {
    return valueLabel ? (
      <Chip
        role="button"
        label={valueLabel}
        accessibilityLabel={`Clear filter: ${valueLabel}`}
        icon={X}
        isSelected
        onPress={() => applyFilter(CLEARED_FILTERS[name])}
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
        {renderChip('model', 'Model', filters.modelName)}
        {renderChip('client', 'Client', filters.clientName)}
      </ScrollView>
      <OptionSheet
        title="Filter by status"
        isOpen={openPicker === 'status'}
        onClose={closePicker}
        options={BOOKING_STATUSES.map((status) => ({
          label: BOOKING_STATUS_BADGES[status].label,
          description: status === 'cancelled' ? 'Otherwise left out of the agenda' : undefined,
          onPress: () => applyFilter({ status }),
        }))}
      />
      {openPicker === 'model' && (
        <ModelPickerSheet
          title="Filter by model"
          selectedIds={[]}
          onPressModel={({ id, displayName }) =>
            applyFilter({ modelId: id, modelName: displayName })
          }
          onClose={closePicker}
        />
      )}
      {openPicker === 'client' && (
        <ClientPickerSheet
          title="Filter by client"
          onSelect={({ id, company }) => applyFilter({ clientId: id, clientName: company })}
          onClose={closePicker}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The row scrolls to the screen's edges, past the gutters of the list that holds it.
  row: { marginHorizontal: -spacing.gutter },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
