/** Makes every delayed job and pending retry due now. */
export async function makeJobsDue({ database }) {
  await database.$client.query(
    'select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at := now())',
  );
}

/** Runs the queued jobs and returns every mail sent so far. */
export async function deliverMails(server) {
  await server.runJobs();
  return server.mailer.sentMails;
}
