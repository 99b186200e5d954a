import { errors, jwtVerify, SignJWT } from 'jose';
import * as v from 'valibot';
import type { ServerContext } from '../../context';
import { addMilliseconds, HOUR_MS } from '../../time';
import { requireClubAdmin, selectAdminIds } from '../clubs/access';

export const CODE_SHEET_PATH = '/table-codes';
// Long enough to send the link to a computer with a printer.
const LINK_LIFETIME_MS = HOUR_MS;

const ClaimsSchema = v.object({ clubId: v.string(), adminId: v.string() });

/** A key of its own, so that the link's token is never accepted as a session. */
function getSigningKey({ keys }: ServerContext): Buffer {
  return keys.computeKeyedHash('code sheet signing key');
}

/** The sheet opens in a browser, which has no session, so the link itself carries the permission. */
export async function createCodeSheetUrl(context: ServerContext, adminId: string, clubId: string): Promise<string> {
  await requireClubAdmin(context.db, clubId, adminId);
  const token = await new SignJWT({ clubId, adminId })
    .setProtectedHeader({ alg: 'HS256' })
    .setExpirationTime(addMilliseconds(context.clock.getNow(), LINK_LIFETIME_MS))
    .sign(getSigningKey(context));
  return `${context.config.publicUrl}${CODE_SHEET_PATH}?token=${token}`;
}

/** Returns null if `token` is invalid or expired, or if its creator is no longer an admin. */
export async function findCodeSheetClubId(context: ServerContext, token: string): Promise<string | null> {
  try {
    const { payload } = await jwtVerify(token, getSigningKey(context), {
      algorithms: ['HS256'],
      currentDate: context.clock.getNow(),
    });
    const { clubId, adminId } = v.parse(ClaimsSchema, payload);
    return (await selectAdminIds(context.db, clubId)).includes(adminId) ? clubId : null;
  } catch (error) {
    if (error instanceof errors.JOSEError) return null;
    throw error;
  }
}
