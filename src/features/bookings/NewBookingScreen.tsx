import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { usePagedItems } from '@/components/ui/QueryList';
import { useClient } from '@/features/clients/queries';
import { useKnownModel, useModels } from '@/features/models/queries';
import { DEFAULT_TIME_ZONE, useTimeZones } from '@/features/time-zones/queries';
import { parseDateParam } from './agenda';
import { BookingForm } from './BookingForm';
import { createShootFormValues } from './shoot-form-schema';
import { useCreateBooking } from './mutations';

type NewBookingParams = Partial<Record<'modelId' | 'clientId' | 'date', string>>;

export function NewBookingScreen(): ReactNode {
  const { modelId = '', clientId = '', date } = useLocalSearchParams<NewBookingParams>();
  const createBooking = useCreateBooking();
  const timeZone = useTimeZones().data?.defaultTimeZone ?? DEFAULT_TIME_ZONE;
  const client = useClient(clientId).data;
  // Without `modelId`, this loads the list that the model picker opens with.
  const listedModels = usePagedItems(useModels({ ids: modelId ? [modelId] : undefined }));
  const model = useKnownModel(modelId) ?? listedModels.find(({ id }) => id === modelId);

  return (
    <BookingForm
      title="New booking"
      initialValues={{
        ...createShootFormValues(timeZone),
        model: model ?? null,
        client: client ? { id: client.id, company: client.company } : null,
        date: parseDateParam(date) ?? '',
      }}
      onSubmit={createBooking}
    />
  );
}
