import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { navigateBack, StackHeader } from '@/components/ui/Header';
import { getAvailableData, QueryView } from '@/components/ui/QueryView';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { useQueuedChanges } from '@/features/offline/use-queued-changes';
import { useWriteFeedback } from '@/features/offline/use-write-feedback';
import { getChangedFields } from '@/utils/changes';
import { toClientFormValues, type ClientFormOutput } from './client-form-schema';
import { ClientForm } from './ClientForm';
import { useClient, type Client } from './queries';
import { useUpdateClient } from './mutations';

const TITLE = 'Edit client';

function EditClientForm({ client }: { client: Client }): ReactNode {
  const queuedChanges = useQueuedChanges('/clients/{id}')(client.id);
  // A refetch may bring a colleague's edits, which must not count as changes made here.
  const [initialValues] = useState(() => toClientFormValues({ ...client, ...queuedChanges }));
  const submitChanges = useUpdateClient(client);
  const showWriteFeedback = useWriteFeedback();

  async function updateClient(fields: ClientFormOutput): Promise<void> {
    const outcome = await submitChanges(
      getChangedFields({ ...initialValues, gstin: initialValues.gstin || null }, fields),
    );
    showWriteFeedback(outcome, 'Client saved');
    navigateBack();
  }

  return <ClientForm title={TITLE} initialValues={initialValues} onSubmit={updateClient} />;
}

export function EditClientScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useClient(id);
  const client = getAvailableData(query);
  if (client) return <EditClientForm client={client} />;
  return (
    <Screen header={<StackHeader title={TITLE} />}>
      <ScrollContent>
        <QueryView query={query}>{() => null}</QueryView>
      </ScrollContent>
    </Screen>
  );
}
