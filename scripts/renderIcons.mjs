// Renders every icon and splash image from assets/mark.svg. Run it after a change to the mark.
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { CHROMIUM_LAUNCH_OPTIONS } from '../tests/browser/support/chromium.ts';
import { PROJECT_DIRECTORY } from './expoCli.mjs';

const GRAPHITE = 'linear-gradient(#2B2B31, #141417)';
const ON_DARK = { glass: '#F4F4F5', coins: '#6FD6A2' };
const ON_LIGHT = { glass: '#18181B', coins: '#0B7345' };
const WHITE = { glass: '#FFFFFF', coins: '#FFFFFF' };

// `scale` is the mark's share of the image height. Android masks adaptive icons and splash images to a circle.
const IMAGES = [
  { file: 'assets/icon.png', size: 1024, scale: 0.58, colors: ON_DARK, background: GRAPHITE },
  { file: 'assets/adaptive-icon.png', size: 1024, scale: 0.39, colors: ON_DARK },
  { file: 'assets/monochrome-icon.png', size: 1024, scale: 0.39, colors: WHITE },
  { file: 'assets/notification-icon.png', size: 96, scale: 0.84, colors: WHITE },
  { file: 'assets/splash-light.png', size: 512, scale: 1, colors: ON_LIGHT },
  { file: 'assets/splash-dark.png', size: 512, scale: 1, colors: ON_DARK },
  { file: 'dev/assets/favicon.png', size: 64, scale: 0.68, colors: ON_DARK, background: GRAPHITE },
];

const markSvg = readFileSync(path.join(PROJECT_DIRECTORY, 'assets/mark.svg'), 'utf8');
const browser = await chromium.launch(CHROMIUM_LAUNCH_OPTIONS);
const page = await browser.newPage();

for (const { file, size, scale, colors, background = 'transparent' } of IMAGES) {
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(`
    <style>
      body { margin: 0; height: 100vh; display: grid; place-items: center; background: ${background} }
      svg { height: ${scale * size}px }
      #glass { color: ${colors.glass} }
      #coins { color: ${colors.coins} }
    </style>${markSvg}`);
  await page.screenshot({ path: path.join(PROJECT_DIRECTORY, file), omitBackground: true });
}

await browser.close();
