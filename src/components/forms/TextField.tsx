import { useRef, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import type { TextInput } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { Input, type InputProps } from '../ui/Input';
import { Field, type FieldLabelProps } from './Field';

export const EMAIL_INPUT = {
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
  placeholder: 'name@company.com',
} satisfies InputProps;

export const PHONE_INPUT = {
  inputMode: 'tel',
  autoComplete: 'tel',
  placeholder: '98765 43210',
} satisfies InputProps;

/** Two lines, which fit most addresses. */
export const ADDRESS_INPUT = {
  multiline: true,
  autoComplete: 'off',
  autoCapitalize: 'words',
  style: { minHeight: 72 },
} satisfies InputProps;

export interface TextFieldProps extends FieldLabelProps, InputProps {
  /** A string field of the enclosing form. */
  name: string;
}

export function TextField({
  name,
  label,
  isOptional,
  hint,
  ...inputProps
}: TextFieldProps): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ name });
  const inputRef = useRef<TextInput>(null);
  const nextFieldProps: InputProps = {
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => KeyboardController.setFocusTo('next'),
  };
  return (
    <Field
      label={label}
      isOptional={isOptional}
      hint={hint}
      error={error?.message}
      focusRef={ref}
      inputRef={inputRef}
    >
      <Input
        ref={inputRef}
        aria-label={label}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        hasError={Boolean(error)}
        {...(!inputProps.multiline && nextFieldProps)}
        {...inputProps}
      />
    </Field>
  );
}
