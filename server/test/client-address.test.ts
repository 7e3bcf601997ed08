import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { buildEnquiryInput } from './factories/enquiries.js';
import { insertModel } from './factories/models.js';
import { useTestServer } from './support/test-server.js';

function useLimitedServer(trustedProxyCount) {
  return useTestServer({
    environment: { TRUSTED_PROXY_COUNT: trustedProxyCount, ENQUIRIES_PER_IP_PER_HOUR: '1' },
  });
}

/** Sends one enquiry for each X-Forwarded-For value, and returns the statuses. */
async function postEnquiriesFrom(server, headerValues) {
  const input = buildEnquiryInput([(await insertModel(server)).id]);
  const statuses = [];
  for (const headerValue of headerValues) {
    const headers = { 'X-Forwarded-For': headerValue, 'X-Device-Id': randomUUID() };
    statuses.push((await server.visitor.post('/enquiries').set(headers).send(input)).status);
  }
  return statuses;
}

describe('without a proxy', () => {
  const server = useLimitedServer('0');

  test('X-Forwarded-For does not evade a rate limit', async () => {
    expect(await postEnquiriesFrom(server, ['192.0.2.1', '192.0.2.2'])).toEqual([201, 429]);
  });
});

describe('behind one proxy', () => {
  const server = useLimitedServer('1');

  test.each([
    ['192.0.2.1', '192.0.2.2'],
    ['::ffff:192.0.2.1', '::ffff:192.0.2.2'],
    ['2001:db8:0:1::1', '2001:db8:0:2::1'],
  ])('%s and %s have separate limits', async (...addresses) => {
    expect(await postEnquiriesFrom(server, addresses)).toEqual([201, 201]);
  });

  test.each([
    ['2001:db8:0:1::1', '2001:0DB8:0:1:ffff::2'],
    ['192.0.2.1', '::ffff:192.0.2.1'],
    ['unknown', 'unknown'],
  ])('%s and %s share one limit', async (...addresses) => {
    expect(await postEnquiriesFrom(server, addresses)).toEqual([201, 429]);
  });

  test('an address that the client prepended does not evade the limit', async () => {
    const headerValues = ['198.51.100.1, 192.0.2.1', '198.51.100.2, 192.0.2.1'];

    expect(await postEnquiriesFrom(server, headerValues)).toEqual([201, 429]);
  });
});
