import { describe, expect, test } from 'vitest';
import { useTestServer } from '../../../test/support/test-server.js';
import { createLogger } from '../../logger.js';
import { ERROR_REPORT_RATE_LIMIT } from './routes.js';

const report = {
  errorName: 'TypeError',
  frames: [{ functionName: 'ProfileScreen', line: 1, column: 48213 }],
  platform: 'android',
  appVersion: '1.0.0',
};

let loggedReports;

const server = useTestServer({
  createOverrides() {
    loggedReports = [];
    const write = (line) => loggedReports.push(JSON.parse(line).report);
    return { logger: createLogger('error', { write }) };
  },
});

function postReport(body) {
  return server.visitor.post('/error-reports').send(body);
}

describe('POST /error-reports', () => {
  test('logs the report', async () => {
    await postReport(report).expect(204);

    expect(loggedReports).toEqual([report]);
  });

  test('drops fields outside the schema', async () => {
    await postReport({ ...report, message: 'No user meher@example.com' }).expect(204);

    expect(loggedReports).toEqual([report]);
  });

  test('refuses free text as the error name', async () => {
    await postReport({ ...report, errorName: 'No user meher@example.com' }).expect(422);

    expect(loggedReports).toEqual([]);
  });

  test('logs no more than the hourly limit from one address', async () => {
    const { maxRequests } = ERROR_REPORT_RATE_LIMIT;

    const responses = await Promise.all(
      Array.from({ length: maxRequests + 1 }, () => postReport(report)),
    );

    expect(responses.filter(({ status }) => status === 429)).toHaveLength(1);
    expect(loggedReports).toHaveLength(maxRequests);
  });
});
