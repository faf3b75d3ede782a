import type { StoreApi } from 'zustand/vanilla';

/** A store as its users see it: state changes only through its actions. */
export type ReadableStore<State> = Omit<StoreApi<State>, 'setState'>;
