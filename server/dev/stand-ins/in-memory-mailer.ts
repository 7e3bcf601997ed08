import type { Mail, Mailer } from '../../src/mail/mailer.js';

export class InMemoryMailer implements Mailer {
  sentMails: Mail[] = [];

  async send(mail: Mail): Promise<void> {
    this.sentMails.push(mail);
  }
}
