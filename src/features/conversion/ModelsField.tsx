import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Field } from '@/components/forms/Field';
import { Button } from '@/components/ui/Button';
import { SelectionMark } from '@/components/ui/SelectionMark';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/theme';
import { BOOKING_STATUS_BADGES } from '@/features/bookings/BookingStatusBadge';
import type { EnquiryDetail } from '@/features/inbox/queries';
import { formatDivisionAndCity } from '@/features/models/divisions';
import { ModelPickerSheet } from '@/features/models/ModelPickerSheet';
import { ModelRow } from '@/features/models/ModelRow';
import type { ModelSummary } from '@/features/models/queries';
import { formatDay } from '@/utils/dates';
import { preventWrapping } from '@/utils/text';
import type { ConversionFormValues } from './conversion-form-schema';

/** The enquiry's models as checkboxes, and any others that staff add. */
export function ModelsField({ enquiry }: { enquiry: EnquiryDetail }): ReactNode {
  const {
    field: { ref, value: selectedIds, onChange },
    fieldState: { error },
  } = useController<ConversionFormValues, 'modelIds'>({ name: 'modelIds' });
  const dates = useWatch<ConversionFormValues, 'dates'>({ name: 'dates' });
  const [models, setModels] = useState(enquiry.models);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const bookingsOnChosenDays = enquiry.otherBookings.filter(({ callDate }) =>
    dates.includes(callDate),
  );

  function toggleModel({ id }: ModelSummary): void {
    onChange(
      selectedIds.includes(id) ? selectedIds.filter((other) => other !== id) : [...selectedIds, id],
    );
  }

  function addModel(model: ModelSummary): void {
    if (!models.some(({ id }) => id === model.id)) setModels([...models, model]);
    if (!selectedIds.includes(model.id)) toggleModel(model);
    setIsPickerOpen(false);
  }

  return (
    <Field label="Models" error={error?.message} focusRef={ref}>
      <View>
        {models.map((model) => {
          const isSelected = selectedIds.includes(model.id);

          return (
            <Touchable
              key={model.id}
              role="checkbox"
              aria-checked={isSelected}
              onPress={() => toggleModel(model)}
            >
              <ModelRow
                model={model}
                subtitle={formatDivisionAndCity(model)}
                accessory={<SelectionMark isSelected={isSelected} />}
              >
                {bookingsOnChosenDays
                  .filter(({ modelId }) => modelId === model.id)
                  .map(({ id, status, callDate }) => (
                    <Text key={id} variant="label" color={status === 'option' ? 'info' : 'accent'}>
                      {BOOKING_STATUS_BADGES[status].label} for{' '}
                      {preventWrapping(formatDay(callDate))}
                    </Text>
                  ))}
              </ModelRow>
            </Touchable>
          );
        })}
        <Button
          label="Add another model"
          icon={Plus}
          variant="link"
          isCompact
          onPress={() => setIsPickerOpen(true)}
          style={styles.addButton}
        />
      </View>
      {isPickerOpen && (
        <ModelPickerSheet
          title="Add a model"
          selectedIds={selectedIds}
          onPressModel={addModel}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({ addButton: { alignSelf: 'flex-start', marginTop: spacing.xs } });
