import { defineConfig } from '@playwright/test';

import { CHROMIUM_LAUNCH_OPTIONS, PHONE_CONTEXT_OPTIONS } from './tests/browser/support/chromium';

const BUILT_PREVIEW_PORT = 8090;

/** PREVIEW_URL points the tests at a running `npm run dev` instead of the built preview. */
const runningPreviewUrl = process.env.PREVIEW_URL;

export default defineConfig({
  testDir: 'tests/browser',
  fullyParallel: true,
  workers: 2,
  timeout: 60_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    ...PHONE_CONTEXT_OPTIONS,
    baseURL: runningPreviewUrl ?? `http://localhost:${BUILT_PREVIEW_PORT}`,
    launchOptions: CHROMIUM_LAUNCH_OPTIONS,
  },
  webServer: runningPreviewUrl
    ? undefined
    : {
        command: `serve dev/dist --listen tcp://localhost:${BUILT_PREVIEW_PORT} --no-clipboard --no-request-logging --no-compression`,
        env: { NO_UPDATE_CHECK: '1' },
        port: BUILT_PREVIEW_PORT,
      },
});
