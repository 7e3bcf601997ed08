import { describe, expect, test } from 'vitest';
import { z } from 'zod';
import { insertModel } from './factories/models.js';
import { getPermittedActor } from './support/access-table.js';
import { sendAllOperations } from './support/all-operations.js';
import { apiDocument, operations } from './support/api-document.js';
import { sendRequest } from './support/api-requests.js';
import { ACTOR_NAMES, insertScenario } from './support/scenario.js';
import { useTestServer } from './support/test-server.js';
import { buildValidRequest } from './support/valid-requests.js';

const STAFF = ['staff', 'admin'];
const OWNER_AND_STAFF = ['owner', ...STAFF];

/** Each private value of a scenario, and the actors who may find it in any response. */
const PRIVATE_VALUES = [
  ['unpublished model', STAFF, ({ unpublishedModel }) => unpublishedModel.id],
  ['unpublished model’s city', STAFF, ({ unpublishedModel }) => unpublishedModel.city],
  ['pending photo', OWNER_AND_STAFF, ({ pendingPhoto }) => pendingPhoto.id],
  ['rejected photo', OWNER_AND_STAFF, ({ rejectedPhoto }) => rejectedPhoto.id],
  ['talent’s email', OWNER_AND_STAFF, ({ actors }) => actors.owner.user.email],
  ['shoot address', OWNER_AND_STAFF, ({ booking }) => booking.address],
  ['check-in position', OWNER_AND_STAFF, ({ checkIn }) => checkIn.lat],
  ['audition', OWNER_AND_STAFF, ({ audition }) => audition.id],
  [
    'answer to a shared audition',
    OWNER_AND_STAFF,
    (scenario) => scenario.sharedAuditionAssignment.id,
  ],
  ['rate', STAFF, ({ booking }) => booking.rate],
  ['client’s email', STAFF, ({ client }) => client.email],
  ['enquiry', STAFF, ({ enquiry }) => enquiry.refCode],
  ['admin’s email', ['admin'], ({ actors }) => actors.admin.user.email],
  ['enquiry’s device id', [], ({ enquiry }) => enquiry.deviceId],
  ['password hash', [], ({ user }) => user.passwordHash],
  ['invitation’s token hash', [], ({ invitation }) => invitation.tokenHash],
];

const server = useTestServer();

function getSuccessSchema({ responses }) {
  return (responses[200] ?? responses[201])?.content['application/json']?.schema;
}

/** Builds a validator from openapi.json, whose response objects allow no additional property. */
function createValidator(schema) {
  const json = JSON.stringify({ ...schema, $defs: apiDocument.components.schemas });
  return z.fromJSONSchema(JSON.parse(json.replaceAll('#/components/schemas/', '#/$defs/')));
}

describe('the documented schema', () => {
  test.each(operations.filter(getSuccessSchema))(
    'matches the response of $operationId',
    async (operation) => {
      const scenario = await insertScenario(server);
      const actor = getPermittedActor(scenario, operation);

      const { body } = await sendRequest(actor, operation, buildValidRequest(scenario, operation));

      expect(createValidator(getSuccessSchema(operation)).safeParse(body).error).toBeUndefined();
    },
  );

  test('rejects an undeclared field', () => {
    const validator = createValidator({ $ref: '#/components/schemas/Bounds' });

    expect(validator.safeParse({ min: 1, max: 2, median: 1 }).error.issues).toMatchObject([
      { code: 'unrecognized_keys' },
    ]);
  });
});

test.each(ACTOR_NAMES)(
  'across all operations, %s finds only the private values meant for them',
  async (actorName) => {
    const scenario = {
      ...(await insertScenario(server)),
      unpublishedModel: await insertModel(server, { published: false, city: 'Shillong' }),
    };

    const responses = await sendAllOperations(scenario, scenario.actors[actorName]);

    const text = responses.map((response) => response.text).join();
    const foundValues = PRIVATE_VALUES.filter(([, , getValue]) =>
      text.includes(getValue(scenario)),
    );
    const expectedValues = PRIVATE_VALUES.filter(([, actorNames]) =>
      actorNames.includes(actorName),
    );
    expect(foundValues.map(([name]) => name)).toEqual(expectedValues.map(([name]) => name));
  },
);
