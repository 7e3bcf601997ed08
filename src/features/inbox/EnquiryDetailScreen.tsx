import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { EmptyState } from '@/components/ui/EmptyState';
import { GO_BACK_ACTION, StackHeader } from '@/components/ui/Header';
import { getAvailableData, QueryView } from '@/components/ui/QueryView';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { EnquiryActions } from './EnquiryActions';
import { EnquiryDetails } from './EnquiryDetails';
import { useEnquiry } from './queries';
import { ENQUIRY_STATUS_BADGES } from './statuses';

export function EnquiryDetailScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useEnquiry(id);
  const enquiry = getAvailableData(query);

  return (
    <Screen
      header={
        <StackHeader accessory={enquiry && <Badge {...ENQUIRY_STATUS_BADGES[enquiry.status]} />} />
      }
      footer={enquiry && enquiry.status !== 'converted' && <EnquiryActions enquiry={enquiry} />}
    >
      <ScrollContent query={query}>
        <QueryView
          query={query}
          notFound={
            <EmptyState
              title="We couldn’t find that enquiry"
              message="Search for its reference in Enquiries."
              action={GO_BACK_ACTION}
            />
          }
        >
          {(data) => <EnquiryDetails enquiry={data} />}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
