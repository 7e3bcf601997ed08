export function getLink(mail) {
  return new URL(mail.text.match(/https?:\/\/\S+/)[0]);
}

/** Runs the queued jobs and returns the token in the most recent mail. */
export async function getMailedToken(server) {
  await server.runJobs();
  return getLink(server.mailer.sentMails.at(-1)).searchParams.get('token');
}
