import type { BookingRow } from './table.js';

export type NoticeKind = 'confirmed' | 'moved' | 'cancelled' | 'released';

/** A change that is mailed to the model of `booking`. */
export interface Notice {
  kind: NoticeKind;
  booking: BookingRow;
}

function hasMoved(previous: BookingRow, current: BookingRow): boolean {
  return (
    previous.callTime.getTime() !== current.callTime.getTime() ||
    previous.wrapTime.getTime() !== current.wrapTime.getTime() ||
    previous.locationName !== current.locationName ||
    previous.address !== current.address ||
    previous.lat !== current.lat ||
    previous.lng !== current.lng
  );
}

export function getCreationNotices(booking: BookingRow): Notice[] {
  return booking.status === 'confirmed' ? [{ kind: 'confirmed', booking }] : [];
}

/** Describes the booking as its model last knew it, under the new revision. */
function getWithdrawalNotices(previous: BookingRow, { revision }: BookingRow): Notice[] {
  const booking = { ...previous, revision };
  if (previous.status === 'confirmed') return [{ kind: 'cancelled', booking }];
  return previous.status === 'option' ? [{ kind: 'released', booking }] : [];
}

export function getChangeNotices(previous: BookingRow, current: BookingRow): Notice[] {
  if (current.status === 'cancelled' || previous.modelId !== current.modelId) {
    return [...getWithdrawalNotices(previous, current), ...getCreationNotices(current)];
  }
  if (previous.status !== 'confirmed') return getCreationNotices(current);
  const isMove = current.status === 'confirmed' && hasMoved(previous, current);
  return isMove ? [{ kind: 'moved', booking: current }] : [];
}
