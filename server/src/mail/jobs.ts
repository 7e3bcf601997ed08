import type { Executor } from '../db/database.js';
import { enqueueJob, type Job } from '../jobs/job.js';
import type { Mail } from './mailer.js';

export const sendMailJob: Job<Mail> = {
  name: 'send-mail',
  run: ({ mailer }, mail) => mailer.send(mail),
};

export function enqueueMail(executor: Executor, mail: Mail): Promise<void> {
  return enqueueJob(executor, sendMailJob, mail);
}
