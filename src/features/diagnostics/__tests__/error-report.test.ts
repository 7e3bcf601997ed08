import { createErrorReport } from '../error-report';

function buildError(message, frames) {
  const error = new TypeError(message);
  error.stack = [`TypeError: ${message}`, ...frames].join('\n');
  return error;
}

test('keeps each Hermes frame’s function and position', () => {
  const error = buildError('Failed', [
    '    at ProfileScreen (address at /data/app/index.android.bundle:1:48213)',
    '    at map (native)',
  ]);

  expect(createErrorReport(error).frames).toEqual([
    { functionName: 'ProfileScreen', line: 1, column: 48213 },
  ]);
});

test('omits the message, even when it looks like a frame', () => {
  const error = buildError('No user\n    at meher (example.com:1:2)', []);

  expect(JSON.stringify(createErrorReport(error))).not.toContain('meher');
});

test('reports only the type of a thrown value that is not an Error', () => {
  expect(createErrorReport('meher@example.com')).toMatchObject({ errorName: 'string', frames: [] });
});
