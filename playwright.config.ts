import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './test/support/chromium';

const port = Number(process.env.E2E_PORT ?? 4719);
const baseURL = `http://127.0.0.1:${port}`;

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: './test/e2e/wellKnownFilms.ts',
  fullyParallel: true,
  workers: 2,
  // A script can click as a control moves under its last tap, which the app ignores.
  retries: process.env.CI ? 1 : 0,
  timeout: 180_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    launchOptions: chromiumOptions(),
    // Or the server would compress every file for every phone.
    extraHTTPHeaders: { 'Accept-Encoding': 'identity' },
    // Without a GPU, a pulsing dot takes a fifth of a core.
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: `vite build --logLevel error && vite preview --port ${port} --strictPort`,
    url: baseURL,
    timeout: 180_000,
  },
});
