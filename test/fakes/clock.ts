import { act } from '@testing-library/react-native';

afterEach(() => jest.useRealTimers());

/** Sets the phone's clock, which keeps running from `time`. */
export function startClockAt(time) {
  jest.useFakeTimers({
    now: new Date(time),
    advanceTimers: true,
    doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'],
  });
}

export function advanceClockBy(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}
