import { useRef } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { AccessibilityInfo } from 'react-native';
import { ApiError, getErrorMessage } from '@/services/api/errors';
import { playHaptic } from '@/utils/haptics';

const INVALID_FORM_MESSAGE = 'Some details need correcting.';

/** iOS has no live regions, so the outcome is announced. */
function reportFailure(message: string): void {
  AccessibilityInfo.announceForAccessibility(message);
  playHaptic('error');
}

export interface FormSubmitOptions<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  /** Receives the validated values. A thrown error is shown in the form and the input is kept. */
  onSubmit: (values: Output) => Promise<void>;
  /** Maps an API field to its form field where their names differ. */
  fieldNames?: Record<string, Path<Values>>;
}

/** Returns the submit handler. An error that belongs to no field is stored as `errors.root`. */
export function useFormSubmit<Values extends FieldValues, Output>({
  form,
  onSubmit,
  fieldNames,
}: FormSubmitOptions<Values, Output>): () => Promise<void> {
  const isSubmitting = useRef(false);

  function showError(error: unknown): void {
    const fieldErrors = (error instanceof ApiError ? (error.problem.errors ?? []) : [])
      .map(({ field, message }) => ({
        name: fieldNames?.[field] ?? (field as Path<Values>),
        message,
      }))
      .filter(({ name }) => form.getValues(name) !== undefined);
    fieldErrors.forEach(({ name, message }, index) =>
      form.setError(name, { message }, { shouldFocus: index === 0 }),
    );
    if (fieldErrors.length === 0) form.setError('root', { message: getErrorMessage(error) });
    reportFailure(getErrorMessage(error));
  }

  return async () => {
    // A second tap can arrive before the button re-renders as busy.
    if (isSubmitting.current) return;
    isSubmitting.current = true;
    await form.handleSubmit(
      (values) => onSubmit(values).catch(showError),
      () => reportFailure(INVALID_FORM_MESSAGE),
    )();
    isSubmitting.current = false;
  };
}
