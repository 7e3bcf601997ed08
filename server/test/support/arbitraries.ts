import fc from 'fast-check';

const UNKNOWN_ID = '7c9e6679-7425-40de-944b-e07fc1f90ae7';

const edgeText = fc.constantFrom(
  '',
  ' ',
  '\0',
  'Meher\0Sethi',
  '\ud83d',
  '\u202e\u200b',
  'मेहर 👩🏽‍🎤',
  'a\r\nBcc: x@example.com',
  `'"\\%_;--`,
  '<b>&',
  '../../full.jpg',
  '__proto__',
  'constructor',
  'null',
);
const edgeNumber = fc.constantFrom(
  0,
  -1,
  0.5,
  1e-320,
  1e-46,
  2 ** 31,
  2 ** 53,
  1e21,
  1e308,
  -1e308,
);
const edgeId = fc.constantFrom(
  UNKNOWN_ID,
  UNKNOWN_ID.toUpperCase(),
  UNKNOWN_ID.slice(1),
  '00000000-0000-0000-0000-000000000000',
);
const edgeDate = fc.constantFrom(
  '2027-02-31',
  '2027-13-01',
  '0000-01-01',
  '2000-01-01',
  '2100-12-31',
  '9999-12-31',
);
const edgeTimeOfDay = fc.constantFrom('T00:00', 'T23:59', 'T24:00', 'T02:60');
const edgeSeconds = fc.constantFrom(':00.000Z', ':60Z', ':00+23:59', `:00.${'9'.repeat(200)}Z`);

const date = fc.oneof(edgeDate, fc.constant('2027-02-01'));
const localTime = fc.tuple(date, edgeTimeOfDay).map((parts) => parts.join(''));
const instant = fc.tuple(localTime, edgeSeconds).map((parts) => parts.join(''));
const text = fc.oneof(edgeText, fc.string(), fc.string({ unit: 'binary' }));

/** Well-encoded cursors in the shapes that the lists use, with edge values as keys. */
const cursor = fc
  .oneof(
    fc.tuple(fc.oneof(edgeId, text)),
    fc.tuple(text, edgeId),
    fc.tuple(instant, edgeId),
    fc.tuple(date, instant, edgeId),
    fc.jsonValue(),
  )
  .map((sortKey) => Buffer.from(JSON.stringify(sortKey)).toString('base64url'));

const anyValue = fc.oneof(
  fc.constantFrom(undefined, null, true, [], {}),
  edgeNumber,
  text,
  fc.jsonValue(),
);

function createStringArbitrary({ format, pattern, maxLength = 64 }, recordIds) {
  if (format === 'uuid') return fc.oneof(edgeId, fc.constantFrom(...recordIds));
  if (format === 'date') return date;
  if (format === 'date-time') return instant;
  if (format === 'binary') return fc.uint8Array();
  if (pattern && new RegExp(pattern).test('2027-02-01T00:00')) return localTime;
  // U+FDFA has the longest Unicode decomposition, so it grows most in a search key.
  const longText = fc
    .constantFrom('W', 'म', '\ufdfa')
    .map((character) => character.repeat(maxLength));
  return fc.oneof(text, longText);
}

function createTypedArbitrary({ path, schema }, recordIds) {
  if (path.at(-1) === 'cursor') return cursor;
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (schema.type === 'string') return createStringArbitrary(schema, recordIds);
  if (schema.type === 'number' || schema.type === 'integer') {
    return fc.oneof(edgeNumber, fc.constantFrom(schema.minimum, schema.maximum), fc.double());
  }
  return schema.type === 'boolean' ? fc.boolean() : anyValue;
}

/**
 * Values for one of `listInputFields`. Most have the field's type, so that they pass validation and
 * reach the database. `recordIds` are the ids of stored records, of any kind.
 */
export function createFieldArbitrary(field, recordIds) {
  return fc.oneof(
    { weight: 3, arbitrary: createTypedArbitrary(field, recordIds) },
    { weight: 1, arbitrary: anyValue },
  );
}
