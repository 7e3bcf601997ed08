import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { navigateBack } from '@/components/ui/Header';
import { useWriteFeedback } from '@/features/offline/use-write-feedback';
import { useSubmitWrite } from '@/services/offline-queue/hooks';
import { toClientFormValues, type ClientFormOutput } from './client-form-schema';
import { ClientForm } from './ClientForm';

export function NewClientScreen(): ReactNode {
  const [id] = useState(randomUUID);
  const submitWrite = useSubmitWrite();
  const showWriteFeedback = useWriteFeedback();

  async function createClient(fields: ClientFormOutput): Promise<void> {
    const outcome = await submitWrite('post', '/clients', {
      body: { ...fields, id },
      label: `Add ${fields.company}`,
      recordIds: [id],
      invalidates: ['clients'],
    });
    showWriteFeedback(outcome, 'Client added');
    if (outcome.status === 'sent') router.replace(`/staff/clients/${id}`);
    else navigateBack();
  }

  return (
    <ClientForm title="New client" initialValues={toClientFormValues()} onSubmit={createClient} />
  );
}
