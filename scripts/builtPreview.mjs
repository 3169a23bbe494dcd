import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { chromium } from '@playwright/test';

import { CHROMIUM_LAUNCH_OPTIONS, PHONE_CONTEXT_OPTIONS } from '../tests/browser/support/chromium.ts';

/** Serves dev/dist and starts Chromium. `openPage` takes Playwright context options and has its own storage. */
export async function startBuiltPreview(port) {
  const server = spawn(
    'node_modules/.bin/serve',
    [
      'dev/dist',
      '--listen',
      `tcp://localhost:${port}`,
      '--no-clipboard',
      '--no-request-logging',
      '--no-compression',
    ],
    { env: { ...process.env, NO_UPDATE_CHECK: '1' } },
  );
  process.on('exit', () => server.kill());
  await once(server.stdout, 'data');
  const browser = await chromium.launch(CHROMIUM_LAUNCH_OPTIONS);

  return {
    openPage: (options = {}) =>
      browser.newPage({ ...PHONE_CONTEXT_OPTIONS, baseURL: `http://localhost:${port}`, ...options }),
    stop: async () => {
      await browser.close();
      server.kill();
    },
  };
}
