import { defineConfig } from '@playwright/test';
import { browserOptions, instance } from './e2e/support/environment';

export default defineConfig({
  timeout: 90_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: '50%',
  reporter: 'list',
  use: {
    baseURL: instance.previewUrl,
    viewport: { width: 390, height: 844 },
    timezoneId: 'Asia/Tashkent',
    locale: 'uz-UZ',
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: browserOptions,
  },
  projects: [
    {
      name: 'e2e',
      testDir: 'e2e',
      testIgnore: ['screenshots/**', 'benchmark/**'],
    },
    { name: 'screenshots', testDir: 'e2e/screenshots', timeout: 300_000 },
  ],
  webServer: {
    command: 'node dev/stack/start.js e2e',
    url: `${instance.apiUrl}/health`,
    timeout: 180_000,
    reuseExistingServer: !process.env.CI,
    gracefulShutdown: { signal: 'SIGINT', timeout: 10_000 },
  },
});
