import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { runOnce } from 'graphile-worker';
import supertest from 'supertest';
import { afterAll, afterEach, beforeAll, beforeEach, inject } from 'vitest';
import { loadDevelopmentConfig } from '../../dev/config.js';
import { copyDatabase, dropDatabase } from '../../dev/databases.js';
import { FakeClock } from '../../dev/stand-ins/fake-clock.js';
import { FakeEventPublisher } from '../../dev/stand-ins/fake-event-publisher.js';
import { InMemoryMailer } from '../../dev/stand-ins/in-memory-mailer.js';
import { createApp } from '../../src/app.js';
import { createDatabase } from '../../src/db/database.js';
import { createWorkerOptions } from '../../src/jobs/worker.js';
import { createLogger } from '../../src/logger.js';
import { createSession } from '../../src/modules/auth/sessions.js';
import { users } from '../../src/modules/users/table.js';
import { InMemoryMediaStorage } from './in-memory-media-storage.js';

/** The time at which every test starts: Monday 1 February 2027, 10:00 am in India. */
export const TEST_START_TIME = '2027-02-01T04:30:00.000Z';

/** Gives the calling test file a migrated database of its own, emptied before each test. */
export function useTestDatabase() {
  const databaseUrl = `${inject('templateUrl')}_${randomUUID().slice(0, 8)}`;
  const database = createDatabase(databaseUrl, 10, createLogger('silent'));

  beforeAll(() => copyDatabase(databaseUrl, inject('templateUrl')));
  beforeEach(async () => {
    const { rows } = await database.$client.query(
      `select tablename from pg_tables where schemaname = 'public'`,
    );
    const deletions = rows.map(({ tablename }) => `delete from "${tablename}";`).join('');
    // Replica mode suspends foreign keys; deleting is much faster than truncating small tables.
    await database.$client.query(
      `set local session_replication_role = replica; ${deletions} delete from graphile_worker._private_jobs;`,
    );
  });
  afterAll(async () => {
    await database.$client.end();
    await dropDatabase(databaseUrl);
  });
  return { database, databaseUrl };
}

/**
 * Serves the app over real HTTP and PostgreSQL, with new stand-ins for each test. The returned object
 * is the app's `Dependencies`, plus `visitor`, `signIn` and `runJobs`.
 */
export function useTestServer({ environment = {}, createOverrides = () => ({}) } = {}) {
  const { database, databaseUrl } = useTestDatabase();
  let httpServer;

  const server = {
    database,
    config: loadDevelopmentConfig({ DATABASE_URL: databaseUrl, ...environment }),

    /** Creates a user and returns an HTTP agent that carries its access token. */
    async signIn(role, userValues = {}) {
      const [user] = await database
        .insert(users)
        .values({ email: `${randomUUID()}@example.com`, passwordHash: '', role, ...userValues })
        .returning();
      const tokens = await createSession(server, user.id);
      const agent = supertest.agent(httpServer).auth(tokens.accessToken, { type: 'bearer' });
      return Object.assign(agent, { user, ...tokens });
    },

    /** Runs the queued jobs, such as mail. */
    runJobs: () => runOnce(createWorkerOptions(server)),
  };

  beforeEach(async () => {
    const standIns = {
      clock: new FakeClock(),
      mailer: new InMemoryMailer(),
      mediaStorage: new InMemoryMediaStorage(),
      eventPublisher: new FakeEventPublisher(),
      logger: createLogger(process.env.LOG_LEVEL ?? 'silent'),
    };
    standIns.clock.setTime(TEST_START_TIME);
    Object.assign(server, standIns, await createOverrides());
    httpServer = createApp(server).listen(0, '127.0.0.1');
    await once(httpServer, 'listening');
    server.visitor = supertest.agent(httpServer);
  });
  afterEach(() => {
    httpServer.close();
    httpServer.closeAllConnections();
  });
  return server;
}
