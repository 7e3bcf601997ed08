import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { navigateBack } from '@/components/ui/Header';
import { useWriteFeedback } from '@/features/offline/use-write-feedback';
import { toClientFormValues, type ClientFormOutput } from './client-form-schema';
import { ClientForm } from './ClientForm';
import { useCreateClient } from './mutations';

export function NewClientScreen(): ReactNode {
  const [id] = useState(randomUUID);
  const submitNewClient = useCreateClient();
  const showWriteFeedback = useWriteFeedback();

  async function createClient(fields: ClientFormOutput): Promise<void> {
    const outcome = await submitNewClient({ ...fields, id });
    showWriteFeedback(outcome, 'Client added');
    if (outcome.status === 'sent') router.replace(`/staff/clients/${id}`);
    else navigateBack();
  }

  return (
    <ClientForm title="New client" initialValues={toClientFormValues()} onSubmit={createClient} />
  );
}
