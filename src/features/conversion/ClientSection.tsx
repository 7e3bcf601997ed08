import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { Section } from '@/components/ui/SectionLabel';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { ClientField } from '@/features/bookings/ClientField';
import { ClientFields } from '@/features/clients/ClientFields';
import type { ConversionFormValues } from './conversion-form-schema';

const CLIENT_KIND_OPTIONS = [
  { value: 'existing', label: 'Existing client' },
  { value: 'new', label: 'New client' },
];

export function ClientSection({
  matchedClientId,
}: {
  matchedClientId: string | undefined;
}): ReactNode {
  const {
    field: { value: clientKind, onChange: setClientKind },
  } = useController<ConversionFormValues, 'clientKind'>({ name: 'clientKind' });
  const existingClient = useWatch<ConversionFormValues, 'existingClient'>({
    name: 'existingClient',
  });
  const isMatch = existingClient && existingClient.id === matchedClientId;

  return (
    <Section title="Who it’s for">
      <SegmentedControl options={CLIENT_KIND_OPTIONS} value={clientKind} onChange={setClientKind} />
      {clientKind === 'new' ? (
        <ClientFields namePrefix="client." />
      ) : (
        <ClientField
          name="existingClient"
          hint={isMatch ? 'Matched from the enquiry’s details.' : undefined}
          onAddClient={() => setClientKind('new')}
        />
      )}
    </Section>
  );
}
