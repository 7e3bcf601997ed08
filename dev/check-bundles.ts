/**
 * Exports the iOS and Android release bundles. Fails if either contains development code, or if an
 * export accepts an API_URL that is not https.
 */
import { execFileSync, spawnSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const OUTPUT_DIRECTORY = 'output/bundles';
const PLATFORMS = ['ios', 'android'];
const FORBIDDEN_SOURCE_PATTERN = /^\/?(dev|test|e2e|server)\/|^\/?src\/.*__tests__\//;

function readBundledSources(platform: string): string[] {
  const directory = join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => JSON.parse(readFileSync(join(directory, fileName), 'utf8')).sources);
}

// Hermes ships no compiler for Linux on Arm.
const bytecodeFlags =
  process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
const exportArguments = [
  'expo',
  'export',
  '--source-maps',
  '--output-dir',
  OUTPUT_DIRECTORY,
  ...bytecodeFlags,
];

const httpExport = spawnSync('npx', exportArguments, {
  encoding: 'utf8',
  env: { ...process.env, API_URL: 'http://api.example.com' },
});
if (httpExport.status === 0 || !httpExport.stderr.includes('needs API_URL')) {
  throw new Error(`An export with an http API_URL was not refused: ${httpExport.stderr}`);
}

execFileSync('npx', exportArguments, {
  stdio: 'inherit',
  env: { ...process.env, API_URL: 'https://api.example.com' },
});

for (const platform of PLATFORMS) {
  const sources = readBundledSources(platform);
  if (!sources.some((source) => /^\/?src\/App\.tsx$/.test(source))) {
    throw new Error(
      `The ${platform} source map does not list src/App.tsx, so it cannot be checked`,
    );
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(
      `The ${platform} bundle contains development code: ${forbiddenSources.join(', ')}`,
    );
  }
  console.log(`${platform}: ${sources.length} modules, none from development code`);
}
