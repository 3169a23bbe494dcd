import { openPreview } from '../../tests/browser/support/preview.ts';
import { startBuiltPreview } from '../builtPreview.mjs';
import { SHOTS } from './shots.mjs';

const PORT = 8093;
const SETTLE_MS = 450;
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 640 },
];

/** An argument limits the run to the shots whose names match it. */
const namePattern = new RegExp(process.argv[2] ?? '');
const preview = await startBuiltPreview(PORT);

function reportProblem(name, message) {
  console.error(`${name}: ${message}`);
  process.exitCode = 1;
}

async function captureShot(name, viewport) {
  const [options, ...steps] = SHOTS[name];
  const page = await preview.openPage({ viewport, deviceScaleFactor: 2 });
  page.on('pageerror', (error) => reportProblem(name, error.message));
  page.on(
    'console',
    (message) => ['warning', 'error'].includes(message.type()) && reportProblem(name, message.text()),
  );

  await openPreview(page, { scenario: 'demo', ...options });
  for (const runStep of steps) {
    await page.waitForTimeout(SETTLE_MS);
    await runStep(page);
  }
  for (const colorScheme of ['light', 'dark']) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(SETTLE_MS);
    await page.screenshot({ path: `screenshots/${name}-${viewport.width}-${colorScheme}.png` });
  }
  await page.close();
}

for (const name of Object.keys(SHOTS).filter((shotName) => namePattern.test(shotName))) {
  console.log(name);
  await Promise.all(
    VIEWPORTS.map((viewport) =>
      captureShot(name, viewport).catch((error) => reportProblem(name, error.message)),
    ),
  );
}
await preview.stop();
