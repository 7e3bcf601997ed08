import { describe, expect, test } from 'vitest';
import { getDistanceM } from './rules.js';

describe('getDistanceM', () => {
  test('matches the published great-circle distance from Nashville to Los Angeles airport', () => {
    const distanceM = getDistanceM({ lat: 36.12, lng: -86.67 }, { lat: 33.94, lng: -118.4 });

    expect(distanceM / 1000).toBeCloseTo(2886.45, 1);
  });

  test('returns the shorter arc across the antimeridian', () => {
    expect(getDistanceM({ lat: 0, lng: 179.9995 }, { lat: 0, lng: -179.9995 })).toBe(111);
  });

  test('returns half the circumference for antipodal points', () => {
    expect(getDistanceM({ lat: 19.07, lng: 72.87 }, { lat: -19.07, lng: -107.13 })).toBe(20015114);
  });
});
