/** Exports the iOS and Android release bundles and fails if either contains development code. */
import { execFileSync } from 'node:child_process';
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
execFileSync(
  'npx',
  ['expo', 'export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY, ...bytecodeFlags],
  {
    stdio: 'inherit',
    env: { ...process.env, API_URL: 'https://api.example.com' },
  },
);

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
