import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { models } from '../src/modules/models/table.js';
import { ACCESS_TABLE } from './support/access-table.js';
import { operations } from './support/api-document.js';
import { sendRequest } from './support/api-requests.js';
import { ACTOR_NAMES, insertScenario } from './support/scenario.js';
import { useTestServer } from './support/test-server.js';
import { buildValidRequest } from './support/valid-requests.js';

const server = useTestServer();

/** Returns each actor's status. A successful write changes its scenario, so the next actor gets a new one. */
async function collectStatuses(operation, scenario) {
  const statuses = [];
  for (const actorName of ACTOR_NAMES) {
    scenario ??= await insertScenario(server);
    const request = buildValidRequest(scenario, operation);
    const { status, ok } = await sendRequest(scenario.actors[actorName], operation, request);
    statuses.push(status);
    if (ok && operation.method !== 'get') scenario = undefined;
  }
  return statuses;
}

function getOperation(operationId) {
  return operations.find((operation) => operation.operationId === operationId);
}

test('the access table lists exactly the operations in openapi.json', () => {
  const operationIds = operations.map(({ operationId }) => operationId);

  expect(Object.keys(ACCESS_TABLE).sort()).toEqual(operationIds.sort());
});

test.each(operations)(
  '$operationId answers each actor as the access table says',
  async (operation) => {
    expect(await collectStatuses(operation)).toEqual(ACCESS_TABLE[operation.operationId]);
  },
);

describe('for an unpublished model', () => {
  test.each([
    ['getModel', [404, 200, 404, 200, 200]],
    ['getFile', [404, 404, 404, 404, 404]],
    ['getCompCard', [404, 404, 404, 404, 404]],
    ['getModelSharePage', [404, 404, 404, 404, 404]],
    ['getModelSharePreview', [404, 404, 404, 404, 404]],
  ])('%s answers %j', async (operationId, expectedStatuses) => {
    const scenario = await insertScenario(server);
    await server.database
      .update(models)
      .set({ published: false })
      .where(eq(models.id, scenario.model.id));

    expect(await collectStatuses(getOperation(operationId), scenario)).toEqual(expectedStatuses);
  });
});

test('a draft article is a 404 for everyone but staff', async () => {
  const scenario = await insertScenario(server);

  const statuses = await collectStatuses(getOperation('getArticle'), {
    ...scenario,
    article: scenario.draftArticle,
  });

  expect(statuses).toEqual([404, 404, 404, 200, 200]);
});
