import { describe, expect, test } from 'vitest';
import { countStatuses } from '../../../test/support/concurrency.js';
import { createLogRecorder } from '../../../test/support/log-recorder.js';
import { useTestServer } from '../../../test/support/test-server.js';
import { ERROR_REPORT_RATE_LIMIT } from './routes.js';

const REPORT = {
  errorName: 'TypeError',
  frames: [{ functionName: 'ProfileScreen', line: 1, column: 48213 }],
  platform: 'android',
  appVersion: '1.0.0',
};

const server = useTestServer({ createOverrides: createLogRecorder });

function listLoggedReports() {
  return server.logLines.flatMap((line) => line.report ?? []);
}

function postReport(body) {
  return server.visitor.post('/error-reports').send(body);
}

describe('POST /error-reports', () => {
  test('logs the report', async () => {
    await postReport(REPORT).expect(204);

    expect(listLoggedReports()).toEqual([REPORT]);
  });

  test('drops fields outside the schema', async () => {
    await postReport({ ...REPORT, message: 'No user meher@example.com' }).expect(204);

    expect(listLoggedReports()).toEqual([REPORT]);
  });

  test('refuses free text as the error name', async () => {
    await postReport({ ...REPORT, errorName: 'No user meher@example.com' }).expect(422);

    expect(listLoggedReports()).toEqual([]);
  });

  test('logs no more than the hourly limit from one address', async () => {
    const { maxRequests } = ERROR_REPORT_RATE_LIMIT;

    const counts = await countStatuses(maxRequests + 1, () => postReport(REPORT));

    expect(counts).toEqual({ 204: maxRequests, 429: 1 });
    expect(listLoggedReports()).toHaveLength(maxRequests);
  });
});
