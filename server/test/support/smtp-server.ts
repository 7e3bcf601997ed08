import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on a loopback port, which keeps that port across `stop` and `start`. */
export class TestSmtpServer {
  receivedMails = [];
  /** When set, every recipient is refused with this `{ responseCode, message }`. */
  recipientRefusal = undefined;
  private acknowledgement = Promise.resolve();
  private port = 0;
  private server;

  get url() {
    return `smtp://127.0.0.1:${this.port}`;
  }

  async start() {
    this.server = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      closeTimeout: 1,
      onRcptTo: (_address, _session, callback) =>
        callback(this.recipientRefusal && Object.assign(new Error(), this.recipientRefusal)),
      onData: (stream, _session, callback) =>
        this.receiveMail(stream).then(() => callback(), callback),
    });
    await once(this.server.listen(this.port, '127.0.0.1'), 'listening');
    // A killed sender resets its connection.
    this.server.on('error', () => undefined);
    this.port = this.server.server.address().port;
  }

  private async receiveMail(stream) {
    this.receivedMails.push(await simpleParser(stream));
    await this.acknowledgement;
  }

  stop() {
    return new Promise((resolve) => this.server.close(resolve));
  }

  /** Keeps each sender waiting after its message, until the returned function is called. */
  holdAcknowledgements() {
    let release;
    this.acknowledgement = new Promise((resolve) => (release = resolve));
    return release;
  }

  listRecipients() {
    return this.receivedMails.map((mail) => mail.to.text);
  }
}
