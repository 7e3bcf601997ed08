import { randomUUID } from 'node:crypto';
import { loadDevelopmentConfig } from '../../dev/config.js';
import { createEmptyDatabase, dropDatabase, replaceDatabaseName } from '../../dev/databases.js';
import { migrateDatabase } from '../../src/db/migrate.js';

/** Migrates one template database, which each test file copies. */
export async function setup(project) {
  const databaseName = `chhavi_test_${randomUUID().slice(0, 8)}`;
  const templateUrl = replaceDatabaseName(loadDevelopmentConfig().databaseUrl, databaseName);
  await createEmptyDatabase(templateUrl);
  await migrateDatabase(templateUrl);
  project.provide('templateUrl', templateUrl);
  return () => dropDatabase(templateUrl);
}
