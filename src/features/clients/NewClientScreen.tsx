import { randomUUID } from 'expo-crypto';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { navigateBack } from '@/components/ui/Header';
import { useWriteFeedback } from '@/features/offline/use-write-feedback';
import { useAddedClientStore } from './added-client';
import { toClientFormValues, type ClientFormOutput } from './client-form-schema';
import { ClientForm } from './ClientForm';
import { useCreateClient } from './mutations';

export function NewClientScreen(): ReactNode {
  const isForBooking = useLocalSearchParams<{ origin?: string }>().origin === 'booking';
  const [id] = useState(randomUUID);
  const createClient = useCreateClient();
  const showFeedback = useWriteFeedback();

  async function saveClient(fields: ClientFormOutput): Promise<void> {
    const outcome = await createClient({ ...fields, id });
    showFeedback(outcome, 'Client added');
    if (isForBooking) useAddedClientStore.setState({ client: { id, company: fields.company } });
    if (outcome.status === 'sent' && !isForBooking) router.replace(`/staff/clients/${id}`);
    else navigateBack();
  }

  return (
    <ClientForm title="New client" initialValues={toClientFormValues()} onSubmit={saveClient} />
  );
}
