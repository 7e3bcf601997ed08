import { expect, test } from 'vitest';
import { useTestDatabase } from '../../test/support/test-server.js';
import { isDatabaseOutage } from './outages.js';

const { database } = useTestDatabase();

function runTransactionOnLostConnection() {
  database.$client.once('acquire', (client) => client.connection.stream.destroy());
  return database.transaction(async () => undefined);
}

test('a connection lost before BEGIN is returned to the pool', async () => {
  await runTransactionOnLostConnection().catch(() => undefined);

  expect(database.$client.idleCount).toBe(database.$client.totalCount);
});

test('a connection lost before BEGIN counts as an outage', async () => {
  await expect(runTransactionOnLostConnection()).rejects.toSatisfy(isDatabaseOutage);
});
