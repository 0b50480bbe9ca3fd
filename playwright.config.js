const {defineConfig} = require('@playwright/test');
const {launchOptions} = require('./e2e/support/chromium');

const port = Number(process.env.PREVIEW_PORT ?? 4173);
const baseURL = `http://127.0.0.1:${port}`;

module.exports = defineConfig({
  projects: [
    {name: 'features', testDir: 'e2e', testMatch: '*.spec.js'},
    {
      name: 'screenshots',
      testDir: 'e2e/screens',
      testMatch: '*.screens.js',
      timeout: 600_000,
    },
    {
      name: 'performance',
      testDir: 'bench/preview',
      testMatch: '*.measure.js',
      timeout: 600_000,
    },
  ],
  // Audio runs in real time, so parallel browsers on a small machine would distort it.
  workers: 1,
  timeout: 90_000,
  expect: {timeout: 15_000},
  reporter: 'list',
  use: {
    baseURL,
    launchOptions,
    actionTimeout: 30_000,
    viewport: {width: 390, height: 844},
    colorScheme: 'dark',
  },
  webServer: {
    command: `vite preview --host 127.0.0.1 --port ${port} --strictPort`,
    url: baseURL,
  },
});
