import { execFileSync } from 'node:child_process';
import { defineConfig } from '@playwright/test';

const port = process.env.E2E_PORT ?? '4100';

function findChromium(): string {
  const command = 'command -v chromium || command -v chromium-browser';
  return process.env.CHROMIUM_PATH ?? execFileSync('sh', ['-c', command]).toString().trim();
}

const launchOptions = { executablePath: findChromium() };

export default defineConfig({
  outputDir: 'output/playwright',
  fullyParallel: true,
  workers: '75%',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    locale: 'en-IN',
    timezoneId: 'Asia/Kolkata',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions,
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      testMatch: '*.screens.ts',
      timeout: 300_000,
      use: { deviceScaleFactor: Number(process.env.SCREEN_SCALE ?? 2) },
    },
    {
      name: 'benchmarks',
      testDir: 'benchmarks',
      testMatch: '*.bench.ts',
      timeout: 900_000,
      use: {
        deviceScaleFactor: 3,
        // A phone sends no CORS preflight requests.
        launchOptions: { ...launchOptions, args: ['--disable-web-security'] },
      },
    },
  ],
  webServer: {
    command: 'node --import tsx dev/e2e-host.ts',
    cwd: 'server',
    env: { E2E_PORT: port },
    url: `http://localhost:${port}`,
    timeout: 300_000,
  },
});
