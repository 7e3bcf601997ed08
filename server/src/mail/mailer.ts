import { createTransport } from 'nodemailer';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
  icalEvent?: { method: string; content: string };
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

/** The SMTP server reported that the recipient's address does not exist, so a retry is useless. */
export class UnknownRecipientError extends Error {}

// nodemailer waits up to 10 minutes by default, which outlasts a job's lock.
const SMTP_TIMEOUTS = {
  dnsTimeout: 10_000,
  connectionTimeout: 10_000,
  greetingTimeout: 20_000,
  socketTimeout: 45_000,
};

// RFC 3463 destination address errors. Other 5xx replies, such as "relaying denied", can result
// from our own configuration, so their mail must keep waiting.
const UNKNOWN_RECIPIENT_PATTERN = /^5\d\d[ -]5\.1\.(1|2|3|6|10)\b/;

interface SmtpFailure {
  code?: string;
  command?: string;
  response?: string;
  responseCode?: number;
}

/** Omits the server's reply and nodemailer's message, which can both quote the recipient. */
function toMailError({ code, command, response = '', responseCode }: SmtpFailure): Error {
  const message = `SMTP delivery failed: code=${code} command=${command} responseCode=${responseCode}`;
  const isRecipientUnknown = command === 'RCPT TO' && UNKNOWN_RECIPIENT_PATTERN.test(response);
  return isRecipientUnknown ? new UnknownRecipientError(message) : new Error(message);
}

export function createSmtpMailer(smtpUrl: string, fromAddress: string): Mailer {
  const transport = createTransport({ url: smtpUrl, ...SMTP_TIMEOUTS });
  return {
    async send(mail) {
      try {
        await transport.sendMail({ ...mail, from: { name: 'Chhavi', address: fromAddress } });
      } catch (error) {
        throw toMailError(error as SmtpFailure);
      }
    },
  };
}
