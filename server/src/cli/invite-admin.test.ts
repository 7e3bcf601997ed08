import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { PASSWORD } from '../../test/factories/users.js';
import { getLinkToken } from '../../test/support/mailed-links.js';
import { useTestServer } from '../../test/support/test-server.js';

const SCRIPT_PATH = fileURLToPath(new URL('invite-admin.ts', import.meta.url));
const EMAIL = 'founder@example.com';

const server = useTestServer();

function runCommand(...commandArguments) {
  const { config } = server;
  return promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', SCRIPT_PATH, ...commandArguments],
    {
      env: {
        DATABASE_URL: config.databaseUrl,
        PORT: '0',
        PUBLIC_URL: config.publicUrl,
        JWT_SECRET: config.jwtSecret,
        SMTP_URL: config.smtpUrl,
        MAIL_FROM: config.mailFrom,
        MEDIA_DIRECTORY: config.mediaDirectory,
      },
    },
  );
}

async function acceptPrintedLink({ stdout }) {
  // The command uses the system time.
  server.clock.setTime(new Date());
  const token = getLinkToken({ text: stdout });
  return server.visitor.post('/auth/invite-accept').send({ token, password: PASSWORD });
}

test('prints a link that creates an admin', async () => {
  const { body } = await acceptPrintedLink(await runCommand(EMAIL));

  expect(body.user).toMatchObject({ email: EMAIL, role: 'admin' });
});

test('prints a new link when run again', async () => {
  await runCommand(EMAIL);

  expect((await acceptPrintedLink(await runCommand(EMAIL))).status).toBe(200);
});

test('fails for an email that has an account', async () => {
  await server.signIn('staff', { email: EMAIL });

  await expect(runCommand(EMAIL)).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('already has an account'),
  });
});

test('prints the usage without an email', async () => {
  await expect(runCommand()).rejects.toMatchObject({
    code: 2,
    stderr: expect.stringContaining('Usage:'),
  });
});
