import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Suspense, use, type ReactNode } from 'react';
import { TextInput } from 'react-native';

import { App } from '@/app/App';
import type { Services } from '@/services/services';

import { browserFileSharing } from './preview/browserFileSharing';
import { createPreviewStandIns } from './preview/createPreviewStandIns';
import { applyFontScale } from './preview/fontScale';
import { suppressClickAfterDrag } from './preview/mouseDrags';
import { PhoneFrame } from './preview/PhoneFrame';
import { readPreviewOptions } from './preview/previewOptions';
import { PreviewPanel } from './preview/PreviewPanel';
import { arbitrateTimelineTouches } from './preview/timelineTouches';
import type { StandIns } from './standIns/createStandIns';

// The bottom sheet's text input calls these React Native functions, which react-native-web lacks.
Object.assign(TextInput.State, { currentlyFocusedInput: () => null });
Object.assign(HTMLInputElement.prototype, { getNativeScrollRef: () => document.body });

arbitrateTimelineTouches();
suppressClickAfterDrag();

async function startPreview(): Promise<{ standIns: StandIns; services: Services }> {
  const options = readPreviewOptions();
  applyFontScale(options.fontScale);
  const startMs = performance.now();
  const standIns = await createPreviewStandIns(options);
  // The start-up benchmark subtracts this time.
  performance.measure('standIns', { start: startMs });
  // Browser tests and benchmarks drive and inspect the stand-ins through this global.
  Object.assign(window, { standIns });
  return { standIns, services: { ...standIns, fileSharing: browserFileSharing } };
}

const previewPromise = startPreview();

function Preview(): ReactNode {
  const { standIns, services } = use(previewPromise);
  return (
    <PhoneFrame panel={<PreviewPanel standIns={standIns} />}>
      <App services={services} />
    </PhoneFrame>
  );
}

registerRootComponent(() => (
  <Suspense>
    <Preview />
  </Suspense>
));
