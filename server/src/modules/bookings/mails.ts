import { eq } from 'drizzle-orm';
import ical, { ICalCalendarMethod, ICalEventStatus } from 'ical-generator';
import type { Transaction } from '../../db/database.js';
import type { Dependencies } from '../../dependencies.js';
import { composeMail, createContactFootnote, createMapAction } from '../../mail/compose.js';
import { enqueueMail } from '../../mail/jobs.js';
import type { Mail } from '../../mail/mailer.js';
import { formatDay, formatDayAndTime } from '../../time/format.js';
import { clients } from '../clients/table.js';
import { users } from '../users/table.js';
import type { Notice, NoticeKind } from './notices.js';
import type { BookingRow } from './table.js';

interface AddressedNotice extends Notice {
  email: string;
  company: string;
}

const WORDING: Record<NoticeKind, { subject: string; heading: string; paragraph: string }> = {
  confirmed: {
    subject: 'Confirmed',
    heading: 'You’re booked',
    paragraph: 'This booking is confirmed. The attachment adds it to your calendar.',
  },
  moved: {
    subject: 'Changed',
    heading: 'Your booking has moved',
    paragraph: 'The time or place has changed. Open Chhavi so that your reminder moves too.',
  },
  cancelled: {
    subject: 'Cancelled',
    heading: 'Your booking is cancelled',
    paragraph: 'You’re no longer needed for this shoot. Open Chhavi to clear its reminder.',
  },
  released: {
    subject: 'Option released',
    heading: 'This option is released',
    paragraph: 'You no longer need to hold this date.',
  },
};

function listInstructions(booking: BookingRow): { label: string; value: string }[] {
  return [
    { label: 'Ask for', value: booking.contactRole },
    { label: 'Wardrobe', value: booking.wardrobe },
    { label: 'Notes', value: booking.notes },
  ].filter(({ value }) => value);
}

/** The booking's id is the event's UID, so a later attachment updates the same event. */
function buildCalendarAttachment(
  { clock, config }: Dependencies,
  { kind, booking, email, company }: AddressedNotice,
): Mail['icalEvent'] {
  const isCancelled = kind === 'cancelled';
  const method = isCancelled ? ICalCalendarMethod.CANCEL : ICalCalendarMethod.REQUEST;
  const calendar = ical({ method, prodId: { company: 'Chhavi', product: 'Bookings' } });
  calendar.createEvent({
    id: booking.id,
    sequence: booking.revision,
    stamp: clock.now(),
    status: isCancelled ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
    start: booking.callTime,
    end: booking.wrapTime,
    summary: `${company}: ${booking.title}`,
    description: listInstructions(booking)
      .map(({ label, value }) => `${label}: ${value}`)
      .join('\n'),
    location: {
      title: booking.locationName,
      address: booking.address,
      geo: { lat: booking.lat, lon: booking.lng },
    },
    organizer: { name: 'Chhavi', email: config.agencyEmail },
    attendees: [{ email, rsvp: false }],
  });
  return { method, content: calendar.toString() };
}

function composeBookingMail(dependencies: Dependencies, notice: AddressedNotice): Mail {
  const { kind, booking, email, company } = notice;
  const { subject, heading, paragraph } = WORDING[kind];
  const isConfirmed = kind === 'confirmed' || kind === 'moved';
  const mail = composeMail({
    to: email,
    subject: `${subject}: ${company}, ${formatDay(booking.callTime, booking.timeZone)}`,
    heading,
    paragraphs: [paragraph],
    details: [
      { label: 'Booking', value: `${booking.title} for ${company}` },
      { label: 'Call', value: formatDayAndTime(booking.callTime, booking.timeZone) },
      { label: 'Wrap', value: formatDayAndTime(booking.wrapTime, booking.timeZone) },
      { label: 'Location', value: `${booking.locationName}\n${booking.address}` },
      ...(isConfirmed ? listInstructions(booking) : []),
    ],
    action: isConfirmed ? createMapAction(`${booking.lat},${booking.lng}`) : undefined,
    footnote: createContactFootnote(dependencies.config.agencyEmail),
  });
  // An option was never sent as an event, so there is none to cancel.
  if (kind === 'released') return mail;
  return { ...mail, icalEvent: buildCalendarAttachment(dependencies, notice) };
}

/** Skips a model without an account, and a booking that has already wrapped. */
export async function enqueueBookingMails(
  transaction: Transaction,
  dependencies: Dependencies,
  notices: Notice[],
): Promise<void> {
  const now = dependencies.clock.now();
  for (const notice of notices.filter(({ booking }) => booking.wrapTime > now)) {
    const [recipient] = await transaction
      .select({ email: users.email, company: clients.company })
      .from(users)
      .innerJoin(clients, eq(clients.id, notice.booking.clientId))
      .where(eq(users.modelId, notice.booking.modelId));
    if (!recipient) continue;
    await enqueueMail(transaction, composeBookingMail(dependencies, { ...notice, ...recipient }));
  }
}
