import type { Mail, Mailer } from '../../src/mail/mailer.js';

export class ConsoleMailer implements Mailer {
  async send({ to, subject, text }: Mail): Promise<void> {
    console.log(`\n──── Mail to ${to}: ${subject}\n${text}\n────\n`);
  }
}
