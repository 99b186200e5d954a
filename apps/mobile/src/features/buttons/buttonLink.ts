import type { AppAdapters } from '../../adapters/appAdapters';

/** One button's `peripheralId`, and the adapters that its connection uses. */
export type ButtonLink = Pick<AppAdapters, 'bluetooth' | 'clock'> & { peripheralId: string };
