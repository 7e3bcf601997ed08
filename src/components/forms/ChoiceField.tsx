import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Chip, ChipWrap, type Option } from '../ui/Chip';
import { Field, type FieldLabelProps } from './Field';

interface ChoiceFieldProps<Value> extends FieldLabelProps {
  name: string;
  options: readonly Option<Value>[];
}

/** A single choice among a few options, shown as chips. */
export function ChoiceField<Value>({
  name,
  options,
  ...labelProps
}: ChoiceFieldProps<Value>): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ name });
  return (
    <Field {...labelProps} error={error?.message} focusRef={ref}>
      <ChipWrap>
        {options.map((option) => (
          <Chip
            key={option.label}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ChipWrap>
    </Field>
  );
}
