import { useRef, useState, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import type { TextInput } from 'react-native';
import { Field } from '@/components/forms/Field';
import { TextField } from '@/components/forms/TextField';
import { Input } from '@/components/ui/Input';
import { EqualColumns } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useMeasurementUnit } from '@/stores/preferences';
import { formatHeight, toWholeInches } from '@/utils/measurements';
import { parseDecimal, toCentimetreText, toImperialText, type ImperialText } from './length-input';
import { MAX_LENGTH_CM, MIN_LENGTH_CM } from './model-form-schema';

const HEIGHT_MESSAGE = 'Enter a height like 5 ft 9 in';
const INCH_MESSAGE = `Enter inches from ${toWholeInches(MIN_LENGTH_CM)} to ${toWholeInches(MAX_LENGTH_CM)}`;

interface LengthFieldProps {
  /** A field that holds centimetres as text. */
  name: string;
  label: string;
  hint?: string;
  isHeight?: boolean;
}

export function UnitSuffix({ unit }: { unit: string }): ReactNode {
  return (
    <Text variant="caption" color="textMuted">
      {unit}
    </Text>
  );
}

function MetricField({ name, label, hint, isHeight }: LengthFieldProps): ReactNode {
  const lengthCm = parseDecimal(useWatch({ name }));
  const equivalent =
    lengthCm && (isHeight ? formatHeight(lengthCm, 'in') : `${toWholeInches(lengthCm)}″`);
  return (
    <TextField
      name={name}
      label={label}
      hint={hint}
      inputMode="numeric"
      trailing={<UnitSuffix unit={equivalent ? `cm · ${equivalent}` : 'cm'} />}
    />
  );
}

function ImperialField({ name, label, hint, isHeight = false }: LengthFieldProps): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ name });
  // Held apart from the form's value, which is rounded and would rewrite "34.5" as it is typed.
  const [text, setText] = useState(() => toImperialText(value, isHeight));
  const lengthCm = parseDecimal(value);
  const inputRef = useRef<TextInput>(null);
  const sharedProps = { inputMode: 'decimal', hasError: Boolean(error), onBlur } as const;

  function changeText(changes: Partial<ImperialText>): void {
    const changedText = { ...text, ...changes };
    setText(changedText);
    onChange(toCentimetreText(changedText));
  }

  return (
    <Field
      label={label}
      hint={hint}
      error={error && (isHeight ? HEIGHT_MESSAGE : INCH_MESSAGE)}
      focusRef={ref}
      inputRef={inputRef}
    >
      <EqualColumns>
        {isHeight && (
          <Input
            {...sharedProps}
            aria-label={`${label} in feet`}
            value={text.feet}
            onChangeText={(feet) => changeText({ feet })}
            trailing={<UnitSuffix unit="ft" />}
          />
        )}
        <Input
          {...sharedProps}
          ref={inputRef}
          aria-label={`${label} in inches`}
          value={text.inches}
          onChangeText={(inches) => changeText({ inches })}
          trailing={<UnitSuffix unit={lengthCm ? `in · ${lengthCm} cm` : 'in'} />}
        />
      </EqualColumns>
    </Field>
  );
}

/** Edits a length in the user's preferred unit, and shows it in the other. */
export function LengthField(props: LengthFieldProps): ReactNode {
  return useMeasurementUnit() === 'cm' ? <MetricField {...props} /> : <ImperialField {...props} />;
}
