import type { Question } from '@/components/ui/ConfirmDialog';
import { formatDay } from '@/utils/dates';
import { preventWrapping } from '@/utils/text';
import type { Booking, BookingStatus } from './queries';

export type TargetStatus = Exclude<BookingStatus, 'option'>;

interface StatusChangeWording {
  question: Question;
  verb: string;
  sentMessage: string;
}

/** No status change can be undone, so each one asks first. */
export function describeStatusChange(booking: Booking, status: TargetStatus): StatusChangeWording {
  const modelName = booking.model.displayName;
  const shoot = `${booking.client.company} on ${preventWrapping(formatDay(booking.callDate))}`;

  if (status === 'confirmed') {
    const overlapWarning = booking.hasOverlap ? ' It overlaps another confirmed booking.' : '';
    return {
      verb: 'Confirm',
      sentMessage: 'Booking confirmed',
      question: {
        title: 'Confirm this booking?',
        message: `${modelName} will be booked for ${shoot}.${overlapWarning}`,
        confirmLabel: 'Confirm',
        cancelLabel: 'Not yet',
        isDestructive: false,
      },
    };
  }
  if (status === 'completed') {
    return {
      verb: 'Complete',
      sentMessage: 'Booking completed',
      question: {
        title: 'Mark this booking completed?',
        message: `${modelName} will no longer be able to check in, and it can’t be cancelled afterwards.`,
        confirmLabel: 'Mark as completed',
        cancelLabel: 'Not yet',
        isDestructive: false,
      },
    };
  }
  const isOption = booking.status === 'option';
  return {
    verb: 'Cancel',
    sentMessage: isOption ? 'Option released' : 'Booking cancelled',
    question: {
      title: isOption ? 'Release this option?' : 'Cancel this booking?',
      message: `${modelName} will be released from ${shoot}. This can’t be undone.`,
      confirmLabel: isOption ? 'Release option' : 'Cancel booking',
      cancelLabel: 'Keep it',
    },
  };
}
