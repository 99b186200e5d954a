import { UuidSchema } from '@table-tennis/contract';
import * as v from 'valibot';

export function getProfileUrl(serverOrigin: string, userId: string): string {
  return `${serverOrigin}/p/${userId}`;
}

/** Returns the userId in a profile link, or null if `text` is anything else. The link itself is never opened. */
export function parseProfileUrl(text: string): string | null {
  const result = v.safeParse(UuidSchema, /^https?:\/\/[^/]+\/p\/([^/?#]+)/i.exec(text.trim())?.[1]);
  return result.success ? result.output : null;
}
