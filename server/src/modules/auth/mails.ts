import { composeMail } from '../../mail/compose.js';
import type { Mail } from '../../mail/mailer.js';

export const RESET_PAGE_PATH = '/reset-password';
export const RESET_LIFETIME_MINUTES = 60;

export function composeResetMail(publicUrl: string, email: string, token: string): Mail {
  return composeMail({
    to: email,
    subject: 'Reset your Chhavi password',
    heading: 'Reset your password',
    paragraphs: [
      `We received a request to reset the password for ${email}.`,
      `The link works once, for the next ${RESET_LIFETIME_MINUTES} minutes.`,
    ],
    action: {
      label: 'Choose a new password',
      url: `${publicUrl}${RESET_PAGE_PATH}?token=${token}`,
    },
    footnote: 'If you didn’t ask for this, ignore this email. Your password won’t change.',
  });
}
