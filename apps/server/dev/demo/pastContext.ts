import type { ServerContext } from '../../src/context';

/** Returns a context whose clock is fixed at `time`, so that the real services write demo data in the past. */
export function createContextAt(context: ServerContext, time: Date): ServerContext {
  return { ...context, clock: { getNow: () => time } };
}
