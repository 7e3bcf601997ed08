import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { resolve } from 'node:path';

export const ROOT_DIRECTORY = resolve(__dirname, '..');
export const SERVER_DIRECTORY = resolve(ROOT_DIRECTORY, 'server');
export const SERVER_TSX_PATH = resolve(SERVER_DIRECTORY, 'node_modules/tsx/dist/cli.mjs');

export function loadEnvironmentFile(): void {
  const path = resolve(ROOT_DIRECTORY, '.env');
  if (existsSync(path)) process.loadEnvFile(path);
}

/** Creates, migrates and seeds the development database, or exits after printing the remedy. */
export function prepareDatabase(...flags: string[]): void {
  if (!existsSync(SERVER_TSX_PATH)) {
    console.error('The server’s packages are missing: run `npm ci --prefix server`.');
    process.exit(1);
  }
  const { status } = spawnSync(
    process.execPath,
    [SERVER_TSX_PATH, 'dev/prepare-database.ts', ...flags],
    {
      cwd: SERVER_DIRECTORY,
      stdio: 'inherit',
    },
  );
  if (status !== 0) process.exit(1);
}
