import { afterEach, describe, expect, test, vi } from 'vitest';
import { useTestServer } from '../../../test/support/test-server.js';

const server = useTestServer();

afterEach(() => vi.restoreAllMocks());

async function getTimeZones(time = '2027-02-01T00:00Z') {
  server.clock.setTime(time);
  const staff = await server.signIn('staff');
  return (await staff.get('/time-zones').expect(200)).body;
}

describe('GET /time-zones', () => {
  test('defaults to the agency’s zone', async () => {
    expect((await getTimeZones()).defaultTimeZone).toBe('Asia/Kolkata');
  });

  test('lists a renamed zone under its current name', async () => {
    expect((await getTimeZones()).items).toContainEqual({
      id: 'Asia/Kolkata',
      city: 'Kolkata',
      name: 'India Standard Time',
      offset: 'GMT+5:30',
    });
  });

  test('sorts by city, not by id', async () => {
    const cities = (await getTimeZones()).items.map(({ city }) => city);

    expect(cities.filter((city) => ['New York', 'London'].includes(city))).toEqual([
      'London',
      'New York',
    ]);
  });

  test('changes a zone’s offset, but not its name, when daylight saving starts', async () => {
    const lists = [
      await getTimeZones('2027-03-14T06:59Z'),
      await getTimeZones('2027-03-14T07:00Z'),
    ];

    expect(lists.map(({ items }) => items.find(({ city }) => city === 'New York'))).toMatchObject([
      { name: 'Eastern Time', offset: 'GMT-5' },
      { name: 'Eastern Time', offset: 'GMT-4' },
    ]);
  });

  test('constructs no formatter after the first request', async () => {
    await getTimeZones();
    const formatterConstructor = vi.spyOn(Intl, 'DateTimeFormat');

    await getTimeZones();

    expect(formatterConstructor).not.toHaveBeenCalled();
  });
});
