import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { Services } from '@/types/services';

import type { AppContext, AppState } from './store';

const ReactAppContext = createContext<AppContext | undefined>(undefined);

export const AppProvider = ReactAppContext.Provider;

export function useApp(): AppContext {
  const app = useContext(ReactAppContext);
  if (!app) throw new Error('useApp requires an AppProvider ancestor');
  return app;
}

export function useServices(): Services {
  return useApp().services;
}

/** `selector` must return a primitive or a reference that the state already holds. */
export function useAppState<T>(selector: (state: AppState) => T): T {
  return useStore(useApp().store, selector);
}
