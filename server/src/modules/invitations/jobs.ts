import { lte } from 'drizzle-orm';
import type { Job } from '../../jobs/job.js';
import { DAY_MS } from '../../time/durations.js';
import { issueInvitationLink } from './links.js';
import { composeInvitationMail } from './mails.js';
import { invitations } from './table.js';

/** An expired invitation stays listed for this long, so that an admin can resend it. */
const EXPIRED_RETENTION_DAYS = 30;

/** Issues the link here rather than in the request, so that no job payload stores its token. */
export const sendInvitationJob: Job<{ invitationId: string }> = {
  name: 'send-invitation',
  async run(dependencies, { invitationId }) {
    const link = await issueInvitationLink(dependencies, invitationId);
    if (link) await dependencies.mailer.send(composeInvitationMail(link.invitation, link.url));
  },
};

export const deleteExpiredInvitationsJob: Job = {
  name: 'delete-expired-invitations',
  schedule: '25 21 * * *',
  async run({ database, clock }) {
    const cutoff = new Date(clock.now().getTime() - EXPIRED_RETENTION_DAYS * DAY_MS);
    await database.delete(invitations).where(lte(invitations.expiresAt, cutoff));
  },
};

export const invitationJobs: Job[] = [sendInvitationJob, deleteExpiredInvitationsJob];
