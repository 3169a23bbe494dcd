import { QueryClient } from '@tanstack/react-query';

import { openAppDatabase } from '@/database/database';
import { MS_PER_MINUTE } from '@/domain/time';
import type { Services } from '@/services/services';
import type { AppContextValue } from '@/state/appContext';

export async function createAppContext(services: Services): Promise<AppContextValue> {
  const database = await openAppDatabase(services.openDatabase());
  // Every query reads from the device, so none waits for a network and a retry would only repeat the failure.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: MS_PER_MINUTE, gcTime: MS_PER_MINUTE },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  return { services, database, queryClient };
}
