import { deliverMails } from './jobs.js';

export function getLink(mail) {
  return new URL(mail.text.match(/https?:\/\/\S+/)[0]);
}

export function getLinkToken(mail) {
  return getLink(mail).searchParams.get('token');
}

/** Runs the queued jobs and returns the token in the most recent mail. */
export async function getMailedToken(server) {
  return getLinkToken((await deliverMails(server)).at(-1));
}
