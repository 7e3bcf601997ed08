import type { ReactNode } from 'react';
import { FormProvider, useFormState, type FieldValues } from 'react-hook-form';
import { Button } from '../ui/Button';
import { StackHeader } from '../ui/Header';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { FormScrollView } from './FormScrollView';
import { useFormSubmit, type FormSubmitOptions } from './use-form-submit';
import { useLeaveGuard } from './use-leave-guard';

interface FormScreenProps<Values extends FieldValues, Output> extends FormSubmitOptions<
  Values,
  Output
> {
  title: string;
  submitLabel: string;
  isDestructive?: boolean;
  /** Skips the question on leaving, for a form that stores its own draft. */
  skipsLeaveGuard?: boolean;
  headerAccessory?: ReactNode;
  children: ReactNode;
}

/** A form with a pinned submit button, inline refusals and a question before losing changes. */
export function FormScreen<Values extends FieldValues, Output>({
  title,
  submitLabel,
  isDestructive,
  skipsLeaveGuard,
  headerAccessory,
  children,
  ...submitOptions
}: FormScreenProps<Values, Output>): ReactNode {
  const { form } = submitOptions;
  const { isDirty, isSubmitting, isSubmitSuccessful, errors } = useFormState({
    control: form.control,
  });
  const submitForm = useFormSubmit(submitOptions);
  useLeaveGuard(isDirty && !skipsLeaveGuard && !isSubmitting && !isSubmitSuccessful);

  return (
    <FormProvider {...form}>
      <Screen
        header={<StackHeader title={title} accessory={headerAccessory} />}
        footer={
          <>
            {errors.root?.message ? <Notice tone="danger" message={errors.root.message} /> : null}
            <Button
              label={submitLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              isLoading={isSubmitting}
              onPress={submitForm}
            />
          </>
        }
      >
        <FormScrollView>{children}</FormScrollView>
      </Screen>
    </FormProvider>
  );
}
