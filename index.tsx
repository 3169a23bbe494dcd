import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '@/app/App';
import { registerBackgroundTask } from '@/services/device/backgroundTask';
import { createDeviceServices } from '@/services/device/createDeviceServices';
import { runBackgroundRefresh } from '@/tasks/backgroundRefresh';

const services = createDeviceServices();

function Root(): ReactElement {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App services={services} />
    </SafeAreaProvider>
  );
}

registerBackgroundTask(() => runBackgroundRefresh(services));
registerRootComponent(Root);
