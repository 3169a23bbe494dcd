import type { QueryClient } from '@tanstack/react-query';
import { createContext, use } from 'react';
import { createStore, type StoreApi } from 'zustand';

import type { Services } from '@/services/services';
import type { TaskContext } from '@/tasks/taskContext';

/** What one `App` instance shares with all of its screens. */
export interface AppContextValue extends TaskContext {
  queryClient: QueryClient;
}

export const AppContext = createContext<AppContextValue | null>(null);

/** Separate from `AppContext`, because the error screen needs the services when the database is not open. */
export const ServicesContext = createContext<Services | null>(null);

export function useAppContext(): AppContextValue {
  const context = use(AppContext);
  if (!context) throw new Error('useAppContext requires an AppContext provider');
  return context;
}

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}

/** Returns a getter for a zustand store that is created on first use, once for each `App` instance. */
export function defineStore<State>(
  createState: (
    context: AppContextValue,
    set: StoreApi<State>['setState'],
    get: StoreApi<State>['getState'],
  ) => State,
): (context: AppContextValue) => StoreApi<State> {
  const stores = new WeakMap<AppContextValue, StoreApi<State>>();
  return (context) => {
    const store = stores.get(context) ?? createStore<State>((set, get) => createState(context, set, get));
    stores.set(context, store);
    return store;
  };
}
