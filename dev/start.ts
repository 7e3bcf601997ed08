/** `npm run dev`: starts the server, Metro for the phone and the browser preview. */
import { spawn, type ChildProcess } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';
import { renderUnicodeCompact } from 'uqr';
import {
  loadEnvironmentFile,
  prepareDatabase,
  ROOT_DIRECTORY,
  SERVER_DIRECTORY,
  SERVER_TSX_PATH,
} from './server-process';

const METRO_PORT = '8081';
const PREVIEW_PORT = '8082';
const POLL_INTERVAL_MS = 500;
const EXPO_CLI_PATH = require.resolve('expo/bin/cli');

const children: ChildProcess[] = [];

function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address ?? 'localhost'
  );
}

function stopAll(exitCode: number): never {
  for (const child of children) child.kill();
  process.exit(exitCode);
}

function startProcess(
  name: string,
  cwd: string,
  args: string[],
  environment: Record<string, string>,
): void {
  const child = spawn(process.execPath, args, {
    cwd,
    env: { ...process.env, ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  // Piping keeps each Expo process from taking over the terminal.
  child.stdout.pipe(process.stdout);
  child.on('exit', (exitCode) => {
    if (exitCode) console.error(`${name} exited with code ${exitCode}; stopping the rest.`);
    stopAll(exitCode ?? 0);
  });
  children.push(child);
}

async function waitForUrl(url: string): Promise<void> {
  while (!(await fetch(url).catch(() => undefined))?.ok) await sleep(POLL_INTERVAL_MS);
}

async function startDevelopment(): Promise<void> {
  loadEnvironmentFile();
  prepareDatabase();

  const host = process.env.DEV_HOST ?? findLanAddress();
  const apiPort = process.env.PORT ?? '4000';
  const lanApiUrl = `http://${host}:${apiPort}`;
  const localApiUrl = `http://localhost:${apiPort}`;
  const previewUrl = `http://localhost:${PREVIEW_PORT}`;
  // Development needs no Expo account or hosted service.
  const expoEnvironment = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', BROWSER: 'none' };

  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => stopAll(0));
  startProcess(
    'The server',
    SERVER_DIRECTORY,
    [SERVER_TSX_PATH, 'watch', '--clear-screen=false', 'dev/main.ts'],
    {
      PUBLIC_URL: process.env.PUBLIC_URL ?? lanApiUrl,
      CORS_ORIGINS: `${previewUrl},http://127.0.0.1:${PREVIEW_PORT}`,
    },
  );
  startProcess(
    'Metro',
    ROOT_DIRECTORY,
    [EXPO_CLI_PATH, 'start', '--dev-client', '--port', METRO_PORT],
    {
      ...expoEnvironment,
      API_URL: lanApiUrl,
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
    },
  );
  startProcess(
    'The preview',
    ROOT_DIRECTORY,
    [EXPO_CLI_PATH, 'start', 'dev', '--port', PREVIEW_PORT],
    {
      ...expoEnvironment,
      PREVIEW_API_URL: localApiUrl,
    },
  );

  await Promise.all(
    [`${localApiUrl}/health`, `http://localhost:${METRO_PORT}/status`, `${previewUrl}/status`].map(
      waitForUrl,
    ),
  );
  const phoneUrl = `exp+chhavi://expo-development-client/?url=${encodeURIComponent(`http://${host}:${METRO_PORT}`)}`;
  console.log(`
${renderUnicodeCompact(phoneUrl, { border: 2 })}

Phone    scan the code with a development build installed (docs/phone-builds.md)
Preview  ${previewUrl}/phone.html
API      ${lanApiUrl}
Logins   dev/accounts.json

Mail is printed here. Ctrl-C stops everything.
`);
}

void startDevelopment();
