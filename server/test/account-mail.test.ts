import { afterEach, expect, test } from 'vitest';
import { createSmtpMailer } from '../src/mail/mailer.js';
import { signInWithPassword } from './factories/users.js';
import { makeJobsDue } from './support/jobs.js';
import { getLink } from './support/mailed-links.js';
import { TestSmtpServer } from './support/smtp-server.js';
import { useTestServer } from './support/test-server.js';

const EMAIL = 'booker@example.com';
const NEW_PASSWORD = 'jasmine at dawn';

let smtpServer;

async function startSmtpServer() {
  smtpServer = new TestSmtpServer();
  await smtpServer.start();
  return { mailer: createSmtpMailer(smtpServer.url, 'bookings@chhavi.test') };
}

const server = useTestServer({ createOverrides: startSmtpServer });

afterEach(() => smtpServer.stop());

async function inviteStaff() {
  const admin = await server.signIn('admin');
  await admin.post('/auth/invite').send({ email: EMAIL, role: 'staff' }).expect(201);
  await server.runJobs();
}

/** Sets `NEW_PASSWORD` on the page that the only received mail links to, then signs in with it. */
async function logInThroughMailedLink() {
  expect(smtpServer.receivedMails).toMatchObject([{ to: { text: EMAIL } }]);
  const { pathname, search } = getLink(smtpServer.receivedMails[0]);
  await server.visitor
    .post(pathname + search)
    .type('form')
    .send({ password: NEW_PASSWORD, confirmation: NEW_PASSWORD });
  return server.visitor.post('/auth/login').send({ email: EMAIL, password: NEW_PASSWORD });
}

test('an invitation received over SMTP creates the account', async () => {
  await inviteStaff();

  expect((await logInThroughMailedLink()).status).toBe(200);
});

test('a reset link received over SMTP changes the password', async () => {
  await signInWithPassword(server, 'staff', { email: EMAIL });
  await server.visitor.post('/auth/reset-request').send({ email: EMAIL });
  await server.runJobs();

  expect((await logInThroughMailedLink()).status).toBe(200);
});

test('the HTML and text parts carry the same link to our server', async () => {
  await inviteStaff();

  const link = getLink(smtpServer.receivedMails[0]);
  expect(link.origin).toBe(server.config.publicUrl);
  expect(smtpServer.receivedMails[0].html).toContain(`href="${link}"`);
});

test('an invitation is delivered after an SMTP outage', async () => {
  await smtpServer.stop();
  await inviteStaff();
  expect(smtpServer.receivedMails).toEqual([]);

  await smtpServer.start();
  await makeJobsDue(server);
  await server.runJobs();

  expect((await logInThroughMailedLink()).status).toBe(200);
});
