import { reloadAppAsync } from 'expo';
import { AppState } from 'react-native';

import type { AppLifecycle } from '@/services/services';

export const deviceLifecycle: AppLifecycle = {
  subscribeToForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
    return () => subscription.remove();
  },

  restart() {
    void reloadAppAsync();
  },
};
