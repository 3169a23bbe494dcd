import { reloadAppAsync } from 'expo';
import { AppState } from 'react-native';

import type { AppLifecycle } from '@/services/services';

import { RUNTIME_TIME_ZONE } from './runtimeTimeZone';

export const deviceLifecycle: AppLifecycle = {
  runtimeTimeZone: RUNTIME_TIME_ZONE,

  subscribeToForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
    return () => subscription.remove();
  },

  restart() {
    void reloadAppAsync();
  },
};
