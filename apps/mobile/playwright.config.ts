import { defineConfig } from '@playwright/test';
import which from 'which';

const SERVER_URL = 'http://localhost:8081';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  // The first page load waits for Metro to compile the app.
  timeout: 300_000,
  workers: 1,
  reporter: 'list',
  expect: { timeout: 15_000 },
  use: {
    baseURL: SERVER_URL,
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
  webServer: {
    command: 'npm run dev -- --localhost',
    cwd: __dirname,
    env: { EXPO_UNSTABLE_HEADLESS: '1' },
    url: `${SERVER_URL}/status`,
    reuseExistingServer: !process.env.CI,
    timeout: 180_000,
  },
});
