import type { CreateMatchInput } from '@table-tennis/contract';
import type { Database } from '../../database/connection';
import { addMilliseconds, DAY_MS } from '../../time';

/**
 * Returns the server time before which a new match cannot have started, so that a backdated clock cannot charge it
 * to a past month. The lower bounds are the creation of the match, that of the account, and the device's earlier matches.
 */
export async function getEarliestStartTime(
  db: Database,
  creatorId: string,
  { createdAt, sentAt, scoringDeviceId }: CreateMatchInput,
  now: Date,
): Promise<Date> {
  const creator = await db
    .selectFrom('users')
    .select('createdAt')
    .where('id', '=', creatorId)
    .executeTakeFirstOrThrow();
  const lowerBoundsMs = [creator.createdAt.getTime()];

  if (createdAt !== undefined && sentAt !== undefined) {
    const matchAgeMs = Date.parse(sentAt) - Date.parse(createdAt);
    lowerBoundsMs.push(now.getTime() - matchAgeMs);
  }

  // A phone uploads its oldest match first, but lost requests can reorder the uploads of one day.
  const earlierMatch = await db
    .selectFrom('matches')
    .select(['scoringDeviceId', 'earliestStartAt'])
    .where('creatorId', '=', creatorId)
    .where('receivedAt', '<=', addMilliseconds(now, -DAY_MS))
    .orderBy('receivedAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (earlierMatch?.scoringDeviceId === scoringDeviceId && earlierMatch.earliestStartAt !== null)
    lowerBoundsMs.push(earlierMatch.earliestStartAt.getTime());

  return new Date(Math.min(Math.max(...lowerBoundsMs), now.getTime()));
}
