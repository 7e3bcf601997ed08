import { existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { migrateDatabase } from '../src/db/migrate.js';
import { media } from '../src/modules/media/table.js';
import { users } from '../src/modules/users/table.js';
import { loadDevelopmentConfig } from './config.js';
import { createEmptyDatabase, dropDatabase, hasDatabase } from './databases.js';
import { runSeed, seedAgency } from './seed/seed.js';

const { values: options } = parseArgs({ options: { reset: { type: 'boolean' } } });
const config = loadDevelopmentConfig();

function exitWithConnectionError(error: NodeJS.ErrnoException): never {
  const { host } = new URL(config.databaseUrl);
  console.error(
    `Cannot connect to PostgreSQL at ${host} (${error.message || error.code}): start it, or set DATABASE_URL in .env (see .env.example).`,
  );
  process.exit(1);
}

const isExistingDatabase = await hasDatabase(config.databaseUrl).catch(exitWithConnectionError);
if (options.reset) {
  await dropDatabase(config.databaseUrl);
  await rm(config.mediaDirectory, { recursive: true, force: true });
}
if (options.reset || !isExistingDatabase) await createEmptyDatabase(config.databaseUrl);
await migrateDatabase(config.databaseUrl);
await runSeed(config, async (dependencies) => {
  const { database } = dependencies;
  if ((await database.$count(media)) > 0 && !existsSync(config.mediaDirectory)) {
    console.error(
      'The database lists media that this checkout does not have: run `npm run db:reset`, or set MEDIA_DIRECTORY in .env.',
    );
    process.exit(1);
  }
  if ((await database.$count(users)) > 0) return;
  console.log('Seeding the demo agency…');
  await seedAgency(dependencies);
});
