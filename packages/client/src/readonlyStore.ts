import type { StoreApi } from 'zustand/vanilla';

/** A zustand store that callers can read and observe, for example with `useStore`. */
export type ReadonlyStore<State> = Pick<StoreApi<State>, 'getState' | 'getInitialState' | 'subscribe'>;
