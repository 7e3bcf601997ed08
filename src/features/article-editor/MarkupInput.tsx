import { useImperativeHandle, useRef, useState, type ReactNode, type RefObject } from 'react';
import { useController } from 'react-hook-form';
import { FieldError } from '@/components/forms/Field';
import { Input, type InputProps } from '@/components/ui/Input';
import type { SelectedText, TextSelection } from './formatting';

/** Lets the toolbar edit the input's text. */
export interface MarkupTarget {
  getSelectedText(): SelectedText;
  setSelectedText(selectedText: SelectedText): void;
}

export type MarkupTargetRef = RefObject<MarkupTarget | null>;

interface MarkupInputProps extends InputProps {
  name: string;
  onActivate: (targetRef: MarkupTargetRef) => void;
}

export function MarkupInput({ name, onActivate, ...inputProps }: MarkupInputProps): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ name });
  const targetRef = useRef<MarkupTarget>(null);
  const currentSelection = useRef<TextSelection>({ start: value.length, end: value.length });
  // Set only after a toolbar edit: a controlled selection breaks Android's IME while typing.
  const [requestedSelection, setRequestedSelection] = useState<TextSelection>();

  useImperativeHandle(targetRef, () => ({
    getSelectedText: () => ({ text: value, selection: currentSelection.current }),
    setSelectedText({ text, selection }) {
      onChange(text);
      currentSelection.current = selection;
      setRequestedSelection(selection);
    },
  }));

  return (
    <>
      <Input
        ref={ref}
        multiline
        scrollEnabled={false}
        value={value}
        selection={requestedSelection}
        hasError={Boolean(error)}
        onFocus={() => onActivate(targetRef)}
        onChangeText={(text) => {
          setRequestedSelection(undefined);
          onChange(text);
        }}
        onSelectionChange={({ nativeEvent: { selection } }) => {
          currentSelection.current = selection;
          setRequestedSelection(undefined);
        }}
        {...inputProps}
      />
      <FieldError message={error?.message} />
    </>
  );
}
