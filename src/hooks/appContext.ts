import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { Services } from '@/services';
import type { AppActions, AppState, AppStore } from '@/store';

export interface AppContextValue {
  services: Services;
  store: AppStore;
}

export const AppContext = createContext<AppContextValue | null>(null);

function useAppContext(): AppContextValue {
  const value = useContext(AppContext);
  if (!value) throw new Error('AppContext has no provider.');
  return value;
}

export function useServices(): Services {
  return useAppContext().services;
}

export function useActions(): AppActions {
  return useAppContext().store.actions;
}

/** Renders again only when the result of `selector` changes identity. */
export function useAppState<Value>(selector: (state: AppState) => Value): Value {
  return useStore(useAppContext().store.state, selector);
}

/** For reads at one moment, such as a form's initial values. It causes no render. */
export function useGetState(): () => AppState {
  return useAppContext().store.state.getState;
}
