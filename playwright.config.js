const { defineConfig } = require('@playwright/test');

const { findChromium } = require('./scripts/findChromium');

const PORT = 5183;

module.exports = defineConfig({
  outputDir: 'build/test-results',
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 10_000 },
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    launchOptions: { executablePath: findChromium() },
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    permissions: ['clipboard-read', 'clipboard-write'],
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    { name: 'screenshots', testDir: 'test/screenshots', use: { deviceScaleFactor: 2 } },
  ],
  webServer: {
    command: `npm run dev -- --mode test --port ${PORT} --strictPort`,
    port: PORT,
    gracefulShutdown: { signal: 'SIGINT', timeout: 5000 },
  },
});
