import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import type { FieldLabelProps } from '@/components/forms/Field';
import { PickerField } from '@/components/forms/PickerField';
import { ModelPickerSheet } from './ModelPickerSheet';
import type { ModelSummary } from './queries';

/** Edits a `ModelSummary`, or `null`. */
export function ModelField(props: FieldLabelProps & { name: string }): ReactNode {
  return (
    <PickerField<ModelSummary | null>
      {...props}
      icon={User}
      placeholder="Choose a model"
      formatValue={(model) => model?.displayName}
      renderPicker={({ value, onSelect, onClose }) => (
        <ModelPickerSheet
          title="Choose a model"
          selectedIds={value ? [value.id] : []}
          onPressModel={onSelect}
          onClose={onClose}
        />
      )}
    />
  );
}
