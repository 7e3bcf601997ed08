import { randomBytes } from 'node:crypto';
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import supertest from 'supertest';
import { beforeEach, expect, inject, onTestFinished } from 'vitest';
import { createDatabase } from '../../../src/db/database.js';
import { createLogger } from '../../../src/logger.js';
import { insertModel } from '../../factories/models.js';
import { PASSWORD } from '../../factories/users.js';
import { getLinkToken } from '../../support/mailed-links.js';
import { TestSmtpServer } from '../../support/smtp-server.js';
import { createTestDirectory } from '../../support/temporary-directory.js';
import { createPostgresCluster } from './postgres-cluster.js';
import { runCommand } from './run-command.js';
import { ServerProcess } from './server-process.js';

export const ADMIN_EMAIL = 'owner@example.com';

/** Everything that a production server needs, and one published model. */
class Deployment {
  cluster;
  database;
  smtpServer;
  environment;
  modelId;

  async provision() {
    const directory = await createTestDirectory();
    await mkdir(join(directory, 'tmp'));
    this.cluster = await createPostgresCluster();
    onTestFinished(() => this.cluster.destroy());
    this.database = createDatabase(this.cluster.url, 4, createLogger('silent'));
    onTestFinished(() => this.database.$client.end());
    this.smtpServer = new TestSmtpServer();
    await this.smtpServer.start();
    onTestFinished(() => this.smtpServer.stop());

    this.environment = {
      PATH: process.env.PATH,
      TMPDIR: join(directory, 'tmp'),
      NODE_ENV: 'production',
      DATABASE_URL: this.cluster.url,
      PORT: '0',
      PUBLIC_URL: 'https://chhavi.test',
      JWT_SECRET: randomBytes(48).toString('base64'),
      SMTP_URL: this.smtpServer.url,
      MAIL_FROM: 'bookings@chhavi.test',
      MEDIA_DIRECTORY: join(directory, 'media'),
      ENQUIRIES_PER_IP_PER_HOUR: '1000000',
    };
    await this.runScript('db:migrate');
    this.modelId = (await insertModel(this)).id;
  }

  runScript(name, ...scriptArguments) {
    return runCommand('npm', ['run', '--no-update-notifier', name, '--', ...scriptArguments], {
      cwd: inject('releaseDirectory'),
      env: this.environment,
    });
  }

  startServer(overrides = {}) {
    const server = new ServerProcess({ ...this.environment, ...overrides });
    onTestFinished(() => server.kill());
    return server.start();
  }

  /** Creates the first admin as an operator would, and returns its access token. */
  async createAdmin(server) {
    const token = getLinkToken({ text: await this.runScript('admin:invite', ADMIN_EMAIL) });
    const { body } = await supertest(server.url)
      .post('/auth/invite-accept')
      .send({ token, password: PASSWORD })
      .expect(200);
    return body.accessToken;
  }

  async queryRows(text) {
    return (await this.database.$client.query(text)).rows;
  }

  /** Ages the current job locks past their timeout, instead of waiting for it. */
  expireJobLocks() {
    return this.queryRows(
      `update graphile_worker._private_jobs set locked_at = locked_at - interval '2 minutes'`,
    );
  }

  /** Blocks inserts into `tableName` until `release` is called. */
  async lockTable(tableName) {
    const client = await this.database.$client.connect();
    await client.query(`begin; lock table ${tableName} in share mode`);
    const blockedQuery = `select from pg_locks where not granted and relation = '${tableName}'::regclass`;
    return {
      waitForBlockedWrite: () => expect.poll(() => this.queryRows(blockedQuery)).not.toEqual([]),
      release: () => client.query('rollback').finally(() => client.release()),
    };
  }

  /** Waits until `serverCount` servers listen for each other's realtime events. */
  async waitForEventListeners(serverCount) {
    const query = `select from pg_stat_activity where query like 'LISTEN "socket.io%'`;
    await expect.poll(() => this.queryRows(query)).toHaveLength(serverCount);
  }
}

/** Gives each test its own PostgreSQL cluster, SMTP server and media directory. */
export function useDeployment() {
  const deployment = new Deployment();
  beforeEach(() => deployment.provision());
  return deployment;
}
