import { afterEach, expect, test } from 'vitest';
import { createLogRecorder } from '../../test/support/log-recorder.js';
import { TestSmtpServer } from '../../test/support/smtp-server.js';
import { useTestServer } from '../../test/support/test-server.js';
import { enqueueMail } from './jobs.js';
import { createSmtpMailer } from './mailer.js';

const RECIPIENT = 'ira@example.com';

const smtpServer = new TestSmtpServer();
const server = useTestServer({
  async createOverrides() {
    await smtpServer.start();
    return {
      mailer: createSmtpMailer(smtpServer.url, 'bookings@chhavi.test'),
      ...createLogRecorder(),
    };
  },
});

afterEach(() => smtpServer.stop());

/** Makes one refused delivery attempt. */
async function sendRefusedMail(responseCode, enhancedStatusCode) {
  smtpServer.recipientRefusal = {
    responseCode,
    message: `${enhancedStatusCode} <${RECIPIENT}>: refused`,
  };
  await enqueueMail(server.database, { to: RECIPIENT, subject: 'Hi', text: 'Hi', html: 'Hi' });
  await server.runJobs();
}

async function listJobs() {
  const query =
    'select attempts, locked_at, run_at > created_at as is_delayed from graphile_worker.jobs';
  return (await server.database.$client.query(query)).rows;
}

test('mail to an unknown recipient is not retried', async () => {
  await sendRefusedMail(550, '5.1.1');

  await expect.poll(listJobs, { timeout: 30_000 }).toEqual([]);
});

test.each([
  ['a temporary refusal', 450, '4.2.0'],
  ['a refusal to relay', 554, '5.7.1'],
])('mail is kept for a delayed retry after %s', async (_name, responseCode, enhancedStatusCode) => {
  await sendRefusedMail(responseCode, enhancedStatusCode);

  await expect
    .poll(listJobs, { timeout: 30_000 })
    .toMatchObject([{ locked_at: null, is_delayed: true }]);
});

test('a refusal is logged with its code and without the recipient', async () => {
  await sendRefusedMail(550, '5.1.1');

  const log = JSON.stringify(server.logLines);
  expect(log).toContain('responseCode=550');
  expect(log).not.toContain(RECIPIENT);
});
