import { useStore } from 'zustand';
import type { StoredValues } from '../types/model';
import { useStores } from './useAppContext';

/** `select` must return a primitive or a stored object, not a new one. */
export function useStoredValue<Selected>(
  select: (values: StoredValues) => Selected,
): Selected {
  return useStore(useStores().storage, state => select(state.values));
}
