import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { AppState } from './appState';
import type { AppActions, AppStore } from '../createAppStore';

export const StoreContext = createContext<AppStore | null>(null);

function useAppStore(): AppStore {
  const store = use(StoreContext);
  if (!store) throw new Error('A store hook was called outside a StoreContext provider.');
  return store;
}

/** `selector` must return the same reference for the same state, as the exported ones do. */
export function useAppState<T>(selector: (state: AppState) => T): T {
  return useStore(useAppStore().state, selector);
}

export function useActions(): AppActions {
  return useAppStore().actions;
}
