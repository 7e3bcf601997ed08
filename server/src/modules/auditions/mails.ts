import { and, eq, ne, type SQL } from 'drizzle-orm';
import type { Transaction } from '../../db/database.js';
import type { Dependencies } from '../../dependencies.js';
import { composeMail, createContactFootnote, createMapAction } from '../../mail/compose.js';
import { enqueueMail } from '../../mail/jobs.js';
import type { Mail } from '../../mail/mailer.js';
import { formatDayAndTime } from '../../time/format.js';
import { users } from '../users/table.js';
import { assignments, type AuditionRow } from './table.js';

const MAIL_WORDING = {
  assigned: {
    heading: 'New audition',
    paragraph: 'The agency has put you forward. Open Auditions in the Chhavi app to answer.',
  },
  rescheduled: {
    heading: 'Audition moved',
    paragraph: 'This audition has a new time. Open Auditions in the Chhavi app to answer again.',
  },
  relocated: {
    heading: 'Audition venue changed',
    paragraph: 'This audition is now at a different place. The time is the same.',
  },
  cancelled: {
    heading: 'Audition cancelled',
    paragraph: 'You no longer need to attend this audition.',
  },
};

type AuditionEvent = keyof typeof MAIL_WORDING;

function composeAuditionMail(
  to: string,
  event: AuditionEvent,
  audition: AuditionRow,
  agencyEmail: string,
): Mail {
  const { heading, paragraph } = MAIL_WORDING[event];
  const details = [
    { label: 'Audition', value: audition.title },
    { label: 'When', value: formatDayAndTime(audition.startsAt, audition.timeZone) },
    { label: 'Place', value: audition.place },
  ];
  const isCancelled = event === 'cancelled';
  if (!isCancelled) {
    details.push(
      { label: 'Brief', value: audition.brief },
      { label: 'What to bring', value: audition.bring },
    );
  }
  return composeMail({
    to,
    subject: `${heading}: ${audition.title}`,
    heading,
    paragraphs: [paragraph],
    details: details.filter((detail) => detail.value),
    action: isCancelled ? undefined : createMapAction(audition.place),
    footnote: createContactFootnote(agencyEmail),
  });
}

/** Mails the assigned models that have an account and have not declined, until `startsAt`. */
export async function enqueueAuditionMails(
  transaction: Transaction,
  { clock, config }: Dependencies,
  event: AuditionEvent,
  audition: AuditionRow,
  assignmentCondition?: SQL,
): Promise<void> {
  if (audition.startsAt <= clock.now()) return;
  const recipients = await transaction
    .select({ email: users.email })
    .from(assignments)
    .innerJoin(users, eq(users.modelId, assignments.modelId))
    .where(
      and(
        eq(assignments.auditionId, audition.id),
        ne(assignments.response, 'declined'),
        assignmentCondition,
      ),
    );
  for (const { email } of recipients) {
    await enqueueMail(transaction, composeAuditionMail(email, event, audition, config.agencyEmail));
  }
}
