import { FakeLocationProvider } from '@test/fakes/location';
import { locateDevice } from '../location';

const PENDING_READING = new Promise(() => undefined);

function createProvider(readings) {
  return Object.assign(new FakeLocationProvider(), { readings });
}

function buildReading(accuracyM) {
  return { lat: 26.9, lng: 75.8, accuracyM };
}

async function locateWithTimeout(provider) {
  const result = locateDevice(provider);
  await jest.runAllTimersAsync();
  return result;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('an accuracy of 200 m needs no second reading', async () => {
  const result = await locateDevice(createProvider([buildReading(200), buildReading(5)]));

  expect(result.position.accuracyM).toBe(200);
});

test.each([201, null])('an accuracy of %s is replaced by a better reading', async (accuracyM) => {
  const result = await locateDevice(createProvider([buildReading(accuracyM), buildReading(30)]));

  expect(result.position.accuracyM).toBe(30);
});

test('the first reading is kept when the second is worse, and no third is taken', async () => {
  const readings = [buildReading(400), buildReading(900), buildReading(5)];

  const result = await locateDevice(createProvider(readings));

  expect(result.position.accuracyM).toBe(400);
});

test('the first reading is kept when the second times out', async () => {
  const result = await locateWithTimeout(createProvider([buildReading(400), PENDING_READING]));

  expect(result.position.accuracyM).toBe(400);
});

test('a reading that never settles ends as no_fix', async () => {
  expect(await locateWithTimeout(createProvider([PENDING_READING]))).toEqual({ status: 'no_fix' });
});

test('a reading that fails ends as no_fix', async () => {
  expect(await locateDevice(createProvider([]))).toEqual({ status: 'no_fix' });
});

test.each(['denied', 'services_off'])('access that is %s is the result', async (access) => {
  const provider = Object.assign(createProvider([buildReading(5)]), { access });

  expect(await locateDevice(provider)).toEqual({ status: access });
});
