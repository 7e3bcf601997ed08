import { eq, inArray } from 'drizzle-orm';
import type { Job } from '../../jobs/job.js';
import { enqueueMail } from '../../mail/jobs.js';
import { loadModelSummaries } from '../models/summaries.js';
import { users } from '../users/table.js';
import { composeReceiptMail, composeStaffMail } from './mails.js';
import { enquiries } from './table.js';

/** Enqueues one job per mail, so that a refused recipient neither delays nor repeats the others. */
export const mailEnquiryJob: Job<{ enquiryId: string }> = {
  name: 'mail-enquiry',
  async run(dependencies, { enquiryId }) {
    const { database, config } = dependencies;
    const [enquiry] = await database.select().from(enquiries).where(eq(enquiries.id, enquiryId));
    // It was erased on request while this job waited.
    if (!enquiry) return;
    const getModelSummary = await loadModelSummaries(dependencies, enquiry.modelIds);
    const models = enquiry.modelIds.map(getModelSummary);
    const staffUsers = await database
      .select({ email: users.email })
      .from(users)
      .where(inArray(users.role, ['staff', 'admin']));

    const mails = [
      composeReceiptMail(config, enquiry, models),
      ...staffUsers.map(({ email }) => composeStaffMail(email, enquiry, models)),
    ];
    await database.transaction(async (transaction) => {
      for (const mail of mails) await enqueueMail(transaction, mail);
    });
  },
};

export const enquiryJobs: Job[] = [mailEnquiryJob];
