import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { useConfirmation } from '@/components/ui/ConfirmDialog';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { IconButton } from '@/components/ui/IconButton';
import { OptionSheet, type SheetOption } from '@/components/ui/OptionSheet';
import { ActionRow } from '@/components/ui/Row';
import { useQueuedChanges } from '@/features/offline/use-queued-changes';
import { playHaptic } from '@/utils/haptics';
import type { Booking, BookingStatus } from './queries';
import { describeStatusChange, type TargetStatus } from './status-changes';
import { useUpdateBooking } from './mutations';

/** The footer of a booking: its next step, and the other actions that its status allows. */
export function BookingActions({ booking }: { booking: Booking }): ReactNode {
  const askConfirmation = useConfirmation();
  const updateBooking = useUpdateBooking(booking);
  const statusUpdate = useMutation({
    mutationFn: updateBooking,
    onError: () => playHaptic('error'),
  });
  const currentStatus = useQueuedChanges('/bookings/{id}')(booking.id).status ?? booking.status;
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  async function changeStatus(status: TargetStatus): Promise<void> {
    const { question, ...wording } = describeStatusChange(
      { ...booking, status: currentStatus },
      status,
    );
    if (await askConfirmation(question)) statusUpdate.mutate({ changes: { status }, ...wording });
  }

  const editAction: SheetOption = {
    label: 'Edit booking',
    icon: Pencil,
    onPress: () => router.push(`/staff/bookings/${booking.id}/edit`),
  };
  const duplicateAction: SheetOption = {
    label: 'Duplicate',
    description: 'For another model or another day',
    icon: Copy,
    onPress: () => router.push(`/staff/bookings/${booking.id}/duplicate`),
  };
  const confirmAction: SheetOption = {
    label: 'Confirm booking',
    onPress: () => changeStatus('confirmed'),
  };
  const completeAction: SheetOption = {
    label: 'Mark as completed',
    icon: CircleCheck,
    onPress: () => changeStatus('completed'),
  };
  const cancelAction: SheetOption = {
    label: currentStatus === 'option' ? 'Release option' : 'Cancel booking',
    icon: CircleX,
    isDestructive: true,
    onPress: () => changeStatus('cancelled'),
  };
  const actionsByStatus: Record<BookingStatus, [SheetOption, ...SheetOption[]]> = {
    option: [confirmAction, editAction, duplicateAction, cancelAction],
    confirmed: [editAction, duplicateAction, completeAction, cancelAction],
    completed: [editAction, duplicateAction],
    cancelled: [{ ...duplicateAction, label: 'Book again' }, editAction],
  };
  const [mainAction, ...otherActions] = actionsByStatus[currentStatus];

  return (
    <>
      <ErrorNotice error={statusUpdate.error} />
      <ActionRow
        leading={
          <IconButton
            icon={Ellipsis}
            label="More actions"
            variant="action"
            isDisabled={statusUpdate.isPending}
            onPress={() => setIsMenuOpen(true)}
          />
        }
      >
        <Button
          label={mainAction.label}
          isLoading={statusUpdate.isPending}
          onPress={mainAction.onPress}
        />
      </ActionRow>
      <OptionSheet
        title={booking.title}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        options={otherActions}
      />
    </>
  );
}
