import { createPrivateKey } from 'node:crypto';
import * as v from 'valibot';
import { parseEnvironment, type Environment } from '../config';

function isPrivateKey(pem: string): boolean {
  try {
    createPrivateKey(pem);
    return true;
  } catch {
    return false;
  }
}

/** Line breaks may be written as \n, because many hosts allow only one line per variable. */
export const PrivateKeySchema = v.pipe(
  v.string(),
  v.transform((text) => text.replaceAll('\\n', '\n')),
  v.check(isPrivateKey, 'must be a private key in PEM format'),
);

/**
 * Reads the variables of an optional feature. Returns null if none of those that start with `namePrefix` is set;
 * otherwise all must be valid, so that an incomplete configuration stops the server.
 */
export function parseOptionalEnvironment<Schema extends v.ObjectSchema<v.ObjectEntries, undefined>>(
  schema: Schema,
  environment: Environment,
  namePrefix: string,
): v.InferOutput<Schema> | null {
  const isConfigured = Object.keys(schema.entries).some((name) => name.startsWith(namePrefix) && environment[name]);
  return isConfigured ? parseEnvironment(schema, environment) : null;
}
