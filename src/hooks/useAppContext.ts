import { createContext, useContext } from 'react';
import type { Stores } from '../stores/createStores';
import type { Services } from '../types/services';

export interface AppContextValue {
  services: Services;
  stores: Stores;
}

export const AppContext = createContext<AppContextValue | null>(null);

function useAppContext(): AppContextValue {
  const value = useContext(AppContext);
  if (value === null) {
    throw new Error('AppContext has no provider; render inside App');
  }
  return value;
}

export function useStores(): Stores {
  return useAppContext().stores;
}

export function useServices(): Services {
  return useAppContext().services;
}
