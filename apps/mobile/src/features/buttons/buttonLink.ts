import type { AppAdapters } from '../../adapters/appAdapters';

/** One button, and the adapters that reach it. */
export type ButtonLink = Pick<AppAdapters, 'bluetooth' | 'clock'> & { peripheralId: string };
