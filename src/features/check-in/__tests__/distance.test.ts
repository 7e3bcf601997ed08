import { getPositionNorthOf } from '@test/factories/check-ins';
import { formatDistance, getBearing, getDistanceM, isOnSite } from '../distance';

const SITE = { lat: 26.9124, lng: 75.7873 };

test('the distance from Nashville to Los Angeles airport matches the published one', () => {
  const distanceM = getDistanceM({ lat: 36.12, lng: -86.67 }, { lat: 33.94, lng: -118.4 });

  expect(distanceM / 1000).toBeCloseTo(2886.45, 1);
});

test.each([
  [300, true],
  [301, false],
])('%i m from the site is on site: %s', (distanceM, isExpectedOnSite) => {
  expect(isOnSite(getDistanceM(getPositionNorthOf(SITE, distanceM), SITE))).toBe(isExpectedOnSite);
});

test('due east is a quarter turn from north', () => {
  expect(getBearing(SITE, { ...SITE, lng: SITE.lng + 0.001 })).toBeCloseTo(Math.PI / 2);
});

test.each([
  [12.4, '12 m'],
  [999, '999 m'],
  [1000, '1 km'],
  [1440, '1.4 km'],
  [1_150_400, '1,150 km'],
])('%d metres read "%s"', (distanceM, expectedText) => {
  expect(formatDistance(distanceM)).toBe(expectedText);
});
