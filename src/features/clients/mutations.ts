import type { Body } from '@/services/api/types';
import { useSubmitWrite } from '@/services/offline-queue/hooks';
import type { WriteOutcome } from '@/services/offline-queue/offline-queue';
import type { Client } from './queries';

type ClientInput = Body<'post', '/clients'> & { id: string };
type ClientChanges = Body<'patch', '/clients/{id}'>;

export function useCreateClient(): (body: ClientInput) => Promise<WriteOutcome> {
  const submitWrite = useSubmitWrite();
  return (body) =>
    submitWrite('post', '/clients', {
      body,
      label: `Add ${body.company}`,
      recordIds: [body.id],
      invalidates: ['clients'],
    });
}

export function useUpdateClient({
  id,
  company,
}: Client): (body: ClientChanges) => Promise<WriteOutcome> {
  const submitWrite = useSubmitWrite();
  return (body) =>
    submitWrite('patch', '/clients/{id}', {
      params: { id },
      body,
      label: `Edit ${company}`,
      recordIds: [id],
      invalidates: ['clients', 'bookings', 'dashboard'],
    });
}
