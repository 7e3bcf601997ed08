import { FakeApi, throwNetworkError } from '@test/fakes/api';
import { startClockAt } from '@test/fakes/clock';
import { createTransport, REQUEST_TIMEOUT_MS } from '../api/transport';

test.each([
  { elapsedMs: 0, isTimeout: false },
  { elapsedMs: REQUEST_TIMEOUT_MS, isTimeout: true },
])(
  'a network error after $elapsedMs ms has isTimeout $isTimeout',
  async ({ elapsedMs, isTimeout }) => {
    startClockAt('2027-02-10T09:00:00Z');
    new FakeApi({
      'GET /models': () => {
        jest.advanceTimersByTime(elapsedMs);
        throwNetworkError();
      },
    });

    const response = createTransport('https://api.example.com')({ method: 'get', path: '/models' });

    await expect(response).rejects.toMatchObject({ isTimeout });
  },
);
