import { defineConfig } from '@playwright/test';
import { availableParallelism } from 'node:os';
import which from 'which';

const port = Number(process.env.PREVIEW_PORT ?? 4173);

export default defineConfig({
  fullyParallel: true,
  workers: availableParallelism(),
  timeout: 240_000,
  expect: { timeout: 20_000 },
  forbidOnly: true,
  retries: process.env.CI ? 1 : 0,
  reporter: 'line',
  projects: [
    { name: 'browser', testDir: 'test/browser' },
    { name: 'emulator', testDir: 'test/emulator', testMatch: '*.spec.ts' },
    { name: 'shots', testDir: 'test/shots', timeout: 600_000 },
  ],
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
      args: [
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
        '--no-proxy-server',
        '--disable-gpu',
      ],
    },
  },
  webServer: {
    command: `sirv dev/dist --dev --quiet --host 127.0.0.1 --port ${port}`,
    url: `http://127.0.0.1:${port}`,
  },
});
