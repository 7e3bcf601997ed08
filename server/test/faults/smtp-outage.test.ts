import { expect, test } from 'vitest';
import { getVisitorEmail, postEnquiry } from './support/clients.js';
import { useDeployment } from './support/deployment.js';

const deployment = useDeployment();

test('an enquiry is accepted while SMTP is down, and its mail is sent afterwards', async () => {
  const { smtpServer } = deployment;
  const server = await deployment.startServer();
  await smtpServer.stop();

  const { status } = await postEnquiry(server, deployment.modelId, 0);
  await expect.poll(() => server.hasLogged('Job failed')).toBe(true);
  await smtpServer.start();

  expect(status).toBe(201);
  await expect.poll(() => smtpServer.listRecipients()).toEqual([getVisitorEmail(0)]);
});
