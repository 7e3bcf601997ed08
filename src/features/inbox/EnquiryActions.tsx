import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { ActionRow } from '@/components/ui/Row';
import { useQueuedChanges } from '@/features/offline/use-queued-changes';
import { useSetEnquiryStatus, type SettableStatus } from './mutations';
import type { InboxEnquiry } from './queries';
import { ENQUIRY_STATUS_BADGES } from './statuses';

const STATUS_CHOICES: { status: SettableStatus; description: string }[] = [
  { status: 'new', description: 'Nobody has picked it up' },
  { status: 'in_progress', description: 'A booker is talking to the client' },
  { status: 'closed', description: 'It isn’t going ahead' },
];

/** The footer of an enquiry that is not converted yet. */
export function EnquiryActions({ enquiry }: { enquiry: InboxEnquiry }): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const statusChange = useSetEnquiryStatus(enquiry);
  const currentStatus = useQueuedChanges('/enquiries/{id}')(enquiry.id).status ?? enquiry.status;

  return (
    <>
      <ErrorNotice error={statusChange.error} />
      <ActionRow
        leading={
          <Button
            label="Status"
            variant="secondary"
            isLoading={statusChange.isPending}
            onPress={() => setIsSheetOpen(true)}
          />
        }
      >
        <Button
          label="Convert to booking"
          onPress={() => router.push(`/staff/enquiries/${enquiry.id}/convert`)}
        />
      </ActionRow>
      <OptionSheet
        title="Status"
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        options={STATUS_CHOICES.map(({ status, description }) => ({
          label: ENQUIRY_STATUS_BADGES[status].label,
          description,
          isSelected: status === currentStatus,
          onPress: () => statusChange.mutate(status),
        }))}
      />
    </>
  );
}
