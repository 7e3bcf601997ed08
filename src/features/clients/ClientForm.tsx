import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { FormScreen } from '@/components/forms/FormScreen';
import { TextField } from '@/components/forms/TextField';
import {
  clientFormSchema,
  type ClientFormOutput,
  type ClientFormValues,
} from './client-form-schema';
import { ClientFields } from './ClientFields';

interface ClientFormProps {
  title: string;
  initialValues: ClientFormValues;
  onSubmit: (fields: ClientFormOutput) => Promise<void>;
}

export function ClientForm({ title, initialValues, onSubmit }: ClientFormProps): ReactNode {
  const form = useForm({ resolver: zodResolver(clientFormSchema), defaultValues: initialValues });
  return (
    <FormScreen title={title} submitLabel="Save client" form={form} onSubmit={onSubmit}>
      <ClientFields />
      <TextField name="notes" label="Notes" isOptional multiline hint="Only staff can see these." />
    </FormScreen>
  );
}
