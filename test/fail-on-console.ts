import { format } from 'node:util';

const messages = [];

// Not spies, which `jest.resetAllMocks` would silence. A test that expects a message spies on top.
for (const method of ['error', 'warn']) {
  const print = console[method];
  console[method] = (...args) => {
    messages.push(`console.${method}: ${format(...args)}`);
    print(...args);
  };
}

afterEach(() => {
  const unexpectedMessages = messages.splice(0);
  if (unexpectedMessages.length > 0) throw new Error(`Unexpected ${unexpectedMessages.join('\n')}`);
});
