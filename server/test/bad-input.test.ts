import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { rateLimits } from '../src/http/table.js';
import { getPermittedActor } from './support/access-table.js';
import { getBodyContentType, listInputFields, operations } from './support/api-document.js';
import { replaceField, sendRequest, startRequest } from './support/api-requests.js';
import { createFieldArbitrary } from './support/arbitraries.js';
import { insertScenario } from './support/scenario.js';
import { useTestServer } from './support/test-server.js';
import { buildValidRequest } from './support/valid-requests.js';

const SEED = Number(process.env.FUZZ_SEED ?? 1);
const RUNS_PER_FIELD = Number(process.env.FUZZ_RUNS_PER_FIELD ?? 6);
const TIMEOUT_MS = RUNS_PER_FIELD * 20_000;

const server = useTestServer();

function listRecordIds(scenario) {
  return Object.values(scenario).flatMap((record) => record.id ?? []);
}

/** Runs the jobs that the accepted requests enqueued, such as mail built from their values. */
async function collectJobErrors() {
  await server.runJobs();
  const { rows } = await server.database.$client.query(
    'select last_error from graphile_worker.jobs where last_error is not null',
  );
  return rows;
}

const operationsWithInput = operations.filter((operation) => listInputFields(operation).length > 0);

test.each(operationsWithInput)(
  '$operationId never fails when one field is replaced',
  { timeout: TIMEOUT_MS },
  async (operation) => {
    const fields = listInputFields(operation);
    let scenario = await insertScenario(server);
    const recordIds = listRecordIds(scenario);
    const mutation = fc.oneof(
      ...fields.map((field) =>
        fc.tuple(fc.constant(field.path), createFieldArbitrary(field, recordIds)),
      ),
    );

    const property = fc.asyncProperty(mutation, async ([path, value]) => {
      const request = replaceField(buildValidRequest(scenario, operation), path, value);

      const { status } = await sendRequest(
        getPermittedActor(scenario, operation),
        operation,
        request,
      );

      expect(status).toBeLessThan(500);
      // A used token, a deleted record or a rate limit would refuse every later request early.
      if ([401, 409, 410, 429].includes(status)) {
        await server.database.delete(rateLimits);
        scenario = await insertScenario(server);
      }
    });
    await fc.assert(property, { seed: SEED, numRuns: fields.length * RUNS_PER_FIELD });

    expect(await collectJobErrors()).toEqual([]);
  },
);

describe.each(operations.filter(getBodyContentType))('$operationId', (operation) => {
  test('refuses a body that cannot be decoded', async () => {
    const scenario = await insertScenario(server);
    const request = buildValidRequest(scenario, operation);
    const contentType = getBodyContentType(operation);
    const brokenBodies = [
      [{ 'Content-Type': contentType }, '{"name": "Meh'],
      [{ 'Content-Type': `${contentType}; boundary=part` }, '--part\r\nContent-Dispo'],
      [{ 'Content-Type': `${contentType}; charset=koi8-r` }, '{}'],
      [{ 'Content-Type': contentType, 'Content-Encoding': 'gzip' }, 'not gzip'],
      [{ 'Content-Type': contentType }, '['.repeat(5000) + ']'.repeat(5000)],
      [{ 'Content-Type': 'text/plain' }, JSON.stringify(request.body)],
    ];

    for (const [headers, body] of brokenBodies) {
      const actor = getPermittedActor(scenario, operation);
      const { status } = await startRequest(actor, operation, request).set(headers).send(body);

      expect
        .soft([400, 413, 415, 422], `${JSON.stringify(headers)} ${body.slice(0, 20)}`)
        .toContain(status);
    }
  });
});

test('a malformed percent escape in a path is a 400', async () => {
  expect((await server.visitor.get('/models/%E0%A4')).status).toBe(400);
});
