import { parseConfig } from '../config.js';
import { migrateDatabase } from '../db/migrate.js';

await migrateDatabase(parseConfig(process.env).databaseUrl);
console.log('The database is up to date.');
