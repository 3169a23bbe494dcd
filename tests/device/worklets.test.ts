// Jest and Chromium have one runtime, so there a worklet can call any function.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { listWorkletFaults } from '../support/workletFaults';

const SOURCE_DIRECTORY = path.join(__dirname, '../../src');

function readAnimationSources() {
  return Object.fromEntries(
    readdirSync(SOURCE_DIRECTORY, { recursive: true })
      .filter((filePath) => /\.tsx?$/.test(filePath))
      .map((filePath) => [filePath, readFileSync(path.join(SOURCE_DIRECTORY, filePath), 'utf8')])
      .filter(([, source]) => /'worklet'|react-native-(reanimated|gesture-handler)/.test(source)),
  );
}

test('every worklet of the app can run on the UI thread', () => {
  expect(listWorkletFaults(readAnimationSources())).toEqual([]);
});

test.each([
  ['usePanGesture({ onUpdate: () => {} })', 'onUpdate is not an inline worklet'],
  [
    'function getTop() {} useAnimatedStyle(() => ({ top: getTop() }))',
    'getTop is not a worklet that is declared before its caller',
  ],
  [
    "function move() { 'worklet'; snap(); } function snap() { 'worklet'; }",
    'snap is not a worklet that is declared before its caller',
  ],
])('the source %p has a fault', (source, expectedFault) => {
  expect(listWorkletFaults({ 'example.ts': source })).toEqual([`example.ts: ${expectedFault}`]);
});
