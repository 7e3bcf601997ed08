import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';
import { colors, spacing } from '@/constants/theme';
import { inputStyles } from '../ui/Input';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { Field, type FieldLabelProps } from './Field';

export interface PickerControls<Value> {
  value: Value;
  /** Sets the field and closes the picker. */
  onSelect: (value: Value) => void;
  onClose: () => void;
}

interface PickerFieldProps<Value> extends FieldLabelProps {
  name: string;
  icon: LucideIcon;
  placeholder: string;
  /** Returns a falsy value while nothing is chosen. */
  formatValue: (value: Value) => string | null | undefined;
  /** Renders the sheet; called only while it is open. */
  renderPicker: (controls: PickerControls<Value>) => ReactNode;
}

/** A field that looks like an input and opens a sheet. */
export function PickerField<Value>({
  name,
  icon: Icon,
  placeholder,
  formatValue,
  renderPicker,
  ...labelProps
}: PickerFieldProps<Value>): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ name });
  const [isOpen, setIsOpen] = useState(false);
  const valueText = formatValue(value);

  function selectValue(selectedValue: Value): void {
    onChange(selectedValue);
    setIsOpen(false);
  }

  return (
    <Field {...labelProps} error={error?.message} focusRef={ref}>
      <Touchable
        aria-label={`${labelProps.label}: ${valueText || placeholder}`}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
        style={[inputStyles.container, error && inputStyles.invalid]}
      >
        <Icon size={18} color={valueText ? colors.textPrimary : colors.textMuted} />
        <Text color={valueText ? 'textPrimary' : 'textMuted'} style={styles.value}>
          {valueText || placeholder}
        </Text>
      </Touchable>
      {isOpen && renderPicker({ value, onSelect: selectValue, onClose: () => setIsOpen(false) })}
    </Field>
  );
}

const styles = StyleSheet.create({ value: { flex: 1, paddingVertical: spacing.sm } });
