import pg from 'pg';

const MAINTENANCE_DATABASE = 'postgres';

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function getQuotedName(databaseUrl: string): string {
  return pg.escapeIdentifier(getDatabaseName(databaseUrl));
}

/** Returns the URL of another database on the same PostgreSQL server. */
export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

async function runMaintenanceQuery(
  databaseUrl: string,
  text: string,
  values: string[] = [],
): Promise<pg.QueryResult> {
  const client = new pg.Client({
    connectionString: replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE),
    connectionTimeoutMillis: 10_000,
  });
  await client.connect();
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

export async function hasDatabase(databaseUrl: string): Promise<boolean> {
  const query = 'select 1 from pg_database where datname = $1';
  const { rowCount } = await runMaintenanceQuery(databaseUrl, query, [
    getDatabaseName(databaseUrl),
  ]);
  return rowCount === 1;
}

export async function createEmptyDatabase(databaseUrl: string): Promise<void> {
  await runMaintenanceQuery(databaseUrl, `create database ${getQuotedName(databaseUrl)}`);
}

export async function copyDatabase(databaseUrl: string, templateUrl: string): Promise<void> {
  const query = `create database ${getQuotedName(databaseUrl)} template ${getQuotedName(templateUrl)}`;
  await runMaintenanceQuery(databaseUrl, query);
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const query = `drop database if exists ${getQuotedName(databaseUrl)} with (force)`;
  await runMaintenanceQuery(databaseUrl, query);
}
