/** Serves the exported preview and gives each end-to-end test a real server and database of its own. */
import { randomUUID } from 'node:crypto';
import { cp, mkdir, rm } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import express from 'express';
import type { Config } from '../src/config.js';
import { migrateDatabase } from '../src/db/migrate.js';
import { jobs } from '../src/jobs/registry.js';
import { createLogger } from '../src/logger.js';
import { startServer, type RunningServer } from '../src/server.js';
import { DATA_DIRECTORY, loadDevelopmentConfig } from './config.js';
import {
  copyDatabase,
  createEmptyDatabase,
  dropDatabase,
  hasDatabase,
  replaceDatabaseName,
} from './databases.js';
import { seedLargeAgency } from './seed/large-agency.js';
import { runSeed, seedAgencyRecords, seedAgencySchedule, seedStaff } from './seed/seed.js';
import { FakeClock } from './stand-ins/fake-clock.js';
import { InMemoryMailer } from './stand-ins/in-memory-mailer.js';

const HOST_PORT = Number(process.env.E2E_PORT);
const PREVIEW_DIRECTORY = fileURLToPath(new URL('../../dev/dist', import.meta.url));
const SEEDS = { agency: seedAgencyRecords, empty: seedStaff, large: seedLargeAgency };

type SeedName = keyof typeof SEEDS;

interface Instance {
  server: RunningServer;
  clock: FakeClock;
  mailer: InMemoryMailer;
}

const templates = new Map<SeedName, Promise<Config>>();
const instances = new Map<string, Instance>();

function createConfig(name: string): Config {
  const fullName = `chhavi_e2e_${HOST_PORT}_${name}`;
  return loadDevelopmentConfig({
    DATABASE_URL: replaceDatabaseName(loadDevelopmentConfig().databaseUrl, fullName),
    MEDIA_DIRECTORY: `${DATA_DIRECTORY}/${fullName}`,
    CORS_ORIGINS: `http://localhost:${HOST_PORT}`,
    AGENCY_PHONE: '+91 22 5550 0100',
    PORT: '0',
  });
}

async function deleteData(config: Config): Promise<void> {
  await dropDatabase(config.databaseUrl);
  await rm(config.mediaDirectory, { recursive: true, force: true });
}

async function createTemplate(seedName: SeedName): Promise<Config> {
  const config = createConfig(`template_${seedName}`);
  if (process.env.E2E_REUSE_SEED && (await hasDatabase(config.databaseUrl))) return config;
  await deleteData(config);
  await createEmptyDatabase(config.databaseUrl);
  await mkdir(config.mediaDirectory, { recursive: true });
  await migrateDatabase(config.databaseUrl);
  await runSeed(config, SEEDS[seedName]);
  return config;
}

function ensureTemplate(seedName: SeedName): Promise<Config> {
  const template = templates.get(seedName) ?? createTemplate(seedName);
  templates.set(seedName, template);
  return template;
}

async function startInstance(seedName: SeedName): Promise<{ id: string; apiUrl: string }> {
  const id = randomUUID().slice(0, 8);
  const [config, template] = [createConfig(id), await ensureTemplate(seedName)];
  await copyDatabase(config.databaseUrl, template.databaseUrl);
  await cp(template.mediaDirectory, config.mediaDirectory, { recursive: true });
  // A template outlives midnight, so each test gets a schedule around its own start time.
  if (seedName === 'agency') await runSeed(config, seedAgencySchedule);
  const [clock, mailer] = [new FakeClock(), new InMemoryMailer()];
  const server = await startServer({ config, clock, mailer, logger: createLogger('error') });
  // The port is known only once the server listens.
  config.publicUrl = `http://localhost:${server.port}`;
  instances.set(id, { server, clock, mailer });
  return { id, apiUrl: config.publicUrl };
}

function getInstance(id: string): Instance {
  const instance = instances.get(id);
  if (!instance) throw new Error(`No server instance has id ${id}`);
  return instance;
}

// Only the benchmarks use the large seed, so it is built on first use.
await ensureTemplate('agency');
await ensureTemplate('empty');

const app = express().use(express.json());
app.post('/instances', async ({ body }, response) => {
  response.json(await startInstance(body.seed));
});
app.put('/instances/:id/clock', ({ params, body }, response) => {
  getInstance(params.id).clock.setTime(body.time);
  response.end();
});
app.get('/instances/:id/mails', ({ params }, response) => {
  response.json(getInstance(params.id).mailer.sentMails);
});
app.post('/instances/:id/jobs/:name', async ({ params }, response) => {
  const job = jobs.find(({ name }) => name === params.name);
  await job?.run(getInstance(params.id).server.dependencies, undefined);
  response.sendStatus(job ? 204 : 404);
});
app.delete('/instances/:id', async ({ params }, response) => {
  const { server } = getInstance(params.id);
  instances.delete(params.id);
  await server.stop();
  await deleteData(server.dependencies.config);
  response.end();
});
app.use(express.static(PREVIEW_DIRECTORY));
app.get('/*path', (_request, response) => {
  response.sendFile('index.html', { root: PREVIEW_DIRECTORY });
});
app.listen(HOST_PORT, 'localhost');
