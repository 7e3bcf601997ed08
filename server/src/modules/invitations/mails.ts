import type { Role } from '../../http/caller.js';
import { composeMail } from '../../mail/compose.js';
import type { Mail } from '../../mail/mailer.js';
import { INVITATION_LIFETIME_DAYS } from './links.js';
import type { InvitationRow } from './table.js';

const INTRODUCTIONS: Record<Role, string> = {
  talent:
    'Your agency has invited you to the Chhavi app, where you’ll find your bookings, call times and auditions, and keep your portfolio up to date.',
  staff:
    'You’ve been invited to join the team on the Chhavi app, to look after the roster, enquiries and bookings.',
  admin:
    'You’ve been invited to the Chhavi app as an admin, to look after the roster, enquiries and bookings, and to invite others.',
};

export function composeInvitationMail({ email, role }: InvitationRow, url: string): Mail {
  return composeMail({
    to: email,
    subject: 'You’re invited to Chhavi',
    heading: 'Welcome to Chhavi',
    paragraphs: [
      INTRODUCTIONS[role],
      `Choose a password to get started. The link works once, for the next ${INVITATION_LIFETIME_DAYS} days.`,
    ],
    action: { label: 'Accept invitation', url },
    footnote:
      'If you weren’t expecting this, ignore this email. No account is made until you accept.',
  });
}
