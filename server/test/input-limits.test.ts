import { describe, expect, test } from 'vitest';
import { buildParagraph } from './factories/articles.js';
import { buildEnquiryInput } from './factories/enquiries.js';
import { createJpeg, postMedia } from './factories/media-files.js';
import { insertModel } from './factories/models.js';
import { getPermittedActor } from './support/access-table.js';
import { getBodyContentType, listInputFields, operations } from './support/api-document.js';
import { replaceField, sendRequest } from './support/api-requests.js';
import { insertScenario } from './support/scenario.js';
import { useTestServer } from './support/test-server.js';
import { buildValidRequest } from './support/valid-requests.js';

// Uploads have byte limits, which the media tests cover.
const FORMATS_WITHOUT_MAX_LENGTH = ['uuid', 'date', 'binary'];

const server = useTestServer();

function isBoundedPattern(pattern = '') {
  const structure = pattern.replace(/\\.|\[[^\]]*\]/g, 'x');
  return /^\^.*\$$/.test(structure) && !/[*+]|,\}/.test(structure);
}

function hasLimit(schema) {
  const types = [schema.type].flat();
  if ('enum' in schema || 'const' in schema) return true;
  if (types.includes('array')) return 'maxItems' in schema;
  if (types.includes('string')) {
    return (
      'maxLength' in schema ||
      FORMATS_WITHOUT_MAX_LENGTH.includes(schema.format) ||
      isBoundedPattern(schema.pattern)
    );
  }
  return schema.type !== undefined;
}

/** The top-level fields of a JSON body that have a documented maximum size. */
function listLimitedBodyFields(operation) {
  if (getBodyContentType(operation) !== 'application/json') return [];
  return listInputFields(operation).filter(
    ({ path, schema }) =>
      path[0] === 'body' && path.length === 2 && (schema.maxLength ?? schema.maxItems),
  );
}

function buildOversizedValue({ maxLength, maxItems }, validValue) {
  return maxItems ? Array(maxItems + 1).fill(validValue[0]) : '1'.repeat(maxLength + 1);
}

test('openapi.json gives every string and array in a request a limit', () => {
  const unlimitedFields = operations.flatMap((operation) =>
    listInputFields(operation)
      .filter(({ schema }) => !hasLimit(schema))
      .map(({ path }) => `${operation.operationId} ${path.join('.')}`),
  );

  expect(unlimitedFields).toEqual([]);
});

describe('beyond a limit', () => {
  test.each(operations.filter((operation) => listLimitedBodyFields(operation).length > 0))(
    '$operationId names the field',
    async (operation) => {
      const scenario = await insertScenario(server);
      const validRequest = buildValidRequest(scenario, operation);

      for (const { path, schema } of listLimitedBodyFields(operation)) {
        const field = path.at(-1);
        const request = replaceField(
          validRequest,
          path,
          buildOversizedValue(schema, validRequest.body[field]),
        );
        const { body } = await sendRequest(
          getPermittedActor(scenario, operation),
          operation,
          request,
        );

        expect.soft(body.errors?.[0]?.field, field).toBe(field);
      }
    },
  );

  test('a JSON body is a 413', async () => {
    const response = await server.visitor.post('/auth/login').send({ email: 'a'.repeat(600_000) });

    expect(response.body).toMatchObject({ status: 413, detail: 'That is too large to send.' });
  });
});

describe('the limits admit', () => {
  test('an enquiry for 100 models with a full-length Hindi message', async () => {
    const models = await Promise.all(Array.from({ length: 100 }, () => insertModel(server)));
    const input = buildEnquiryInput(
      models.map(({ id }) => id),
      { message: 'छ'.repeat(2000) },
    );

    const response = await server.visitor
      .post('/enquiries')
      .set('X-Device-Id', 'phone')
      .send(input);

    expect(response.status).toBe(201);
  });

  test('a Hindi article of 10,000 words', async () => {
    const staff = await server.signIn('staff');
    const body = Array(100).fill(buildParagraph('तस्वीरें '.repeat(100)));

    const response = await staff
      .post('/articles')
      .send({ title: 'छवि', category: 'feature', body });

    expect(response.status).toBe(201);
  });

  test('a cursor after a name whose search key expands', async () => {
    const staff = await server.signIn('staff');
    const input = { displayName: '\ufdfa'.repeat(80), division: 'men', heightCm: 180 };
    await Promise.all([staff.post('/models').send(input), staff.post('/models').send(input)]);
    const { body } = await staff.get('/models').query({ limit: 1 });

    const response = await staff.get('/models').query({ cursor: body.nextCursor });

    expect(response.body.items).toHaveLength(1);
  });

  test.each([
    [12_000, 1],
    [1, 12_000],
  ])('a photo of %d × %d pixels', async (width, height) => {
    const [model, staff] = [await insertModel(server), await server.signIn('staff')];

    const response = await postMedia(staff, model.id, await createJpeg({ width, height }));

    expect(response.status).toBe(201);
  });
});
