import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { navigateBack } from '@/components/ui/Header';
import { QueryFallbackScreen } from '@/components/ui/QueryFallbackScreen';
import { getAvailableData } from '@/components/ui/QueryView';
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
  const updateClient = useUpdateClient(client);
  const showFeedback = useWriteFeedback();

  async function saveChanges(fields: ClientFormOutput): Promise<void> {
    const changes = getChangedFields(
      { ...initialValues, gstin: initialValues.gstin || null },
      fields,
    );
    if (Object.keys(changes).length > 0) showFeedback(await updateClient(changes), 'Client saved');
    navigateBack();
  }

  return <ClientForm title={TITLE} initialValues={initialValues} onSubmit={saveChanges} />;
}

export function EditClientScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useClient(id);
  const client = getAvailableData(query);
  if (client) return <EditClientForm client={client} />;
  return <QueryFallbackScreen query={query} title={TITLE} />;
}
