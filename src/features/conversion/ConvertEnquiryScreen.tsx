import { router, useLocalSearchParams } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useState, type ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackHeader } from '@/components/ui/Header';
import { QueryView } from '@/components/ui/QueryView';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { DetailSkeleton } from '@/components/ui/Skeleton';
import { useEnquiry } from '@/features/inbox/queries';
import { DEFAULT_TIME_ZONE, useTimeZones } from '@/features/time-zones/queries';
import { CONVERSION_TITLE, ConversionForm } from './ConversionForm';
import { useMatchingClient } from './queries';

export function ConvertEnquiryScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const enquiryQuery = useEnquiry(id);
  const enquiry = enquiryQuery.data;
  const clientQuery = useMatchingClient(enquiry);
  const timeZonesQuery = useTimeZones();

  // An open form stays when another booker converts first; submitting it then shows the refusal.
  const [isFormOpen, setIsFormOpen] = useState(false);
  const hasDefaults = !clientQuery.isPending && !timeZonesQuery.isPending;
  if (!isFormOpen && enquiry && enquiry.status !== 'converted' && hasDefaults) setIsFormOpen(true);

  if (isFormOpen && enquiry) {
    return (
      <ConversionForm
        enquiry={enquiry}
        matchedClient={clientQuery.data ?? null}
        timeZone={timeZonesQuery.data?.defaultTimeZone ?? DEFAULT_TIME_ZONE}
      />
    );
  }
  return (
    <Screen header={<StackHeader title={CONVERSION_TITLE} />}>
      <ScrollContent>
        <QueryView query={enquiryQuery}>
          {({ status }) =>
            status === 'converted' ? (
              <EmptyState
                icon={CalendarCheck}
                title="Already converted"
                message="This enquiry’s bookings are on the agenda."
                action={{
                  label: 'See the enquiry',
                  onPress: () => router.dismissTo(`/staff/enquiries/${id}`),
                }}
              />
            ) : (
              <DetailSkeleton />
            )
          }
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
