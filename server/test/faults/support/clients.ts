import supertest from 'supertest';
import { onTestFinished } from 'vitest';
import { buildEnquiryInput } from '../../factories/enquiries.js';

export function getVisitorEmail(index) {
  return `visitor-${index}@example.com`;
}

/** Sends the enquiry of visitor `index` over a keep-alive connection. The same `index` is a replay. */
export async function postEnquiry(server, modelId, index) {
  const response = await fetch(`${server.url}/enquiries`, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      'X-Device-Id': `device-${index}`,
      'Idempotency-Key': `enquiry-${index}`,
    },
    body: JSON.stringify(buildEnquiryInput([modelId], { email: getVisitorEmail(index) })),
  });
  return { status: response.status, body: await response.json() };
}

export function createAgent(server, accessToken) {
  return supertest.agent(server.url).auth(accessToken, { type: 'bearer' });
}

/** Calls `sendRequest(index)` in a loop from several clients, until `stop` is called. */
export function startLoad(sendRequest, clientCount = 12) {
  const statuses = [];
  let nextIndex = 0;
  let isStopped = false;

  async function runClient() {
    while (!isStopped) {
      const response = await sendRequest(nextIndex++).catch(() => ({ status: 'no response' }));
      statuses.push(response.status);
    }
  }

  const clients = Array.from({ length: clientCount }, runClient);
  async function stop() {
    isStopped = true;
    await Promise.all(clients);
  }
  onTestFinished(stop);
  return { statuses, stop };
}
