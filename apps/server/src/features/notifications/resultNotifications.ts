import {
  getShortName,
  getSidePlayers,
  type Language,
  type Match,
  type MatchPlayer,
  type NotificationContent,
} from '@table-tennis/contract';
import { countGamesWon, formatScore, getOpposingSide, SIDES, type Side } from '@table-tennis/scoring';
import type { Database } from '../../database/connection';
import { selectMatch } from '../matches/matchQueries';
import { selectRecipients, type Notification, type Recipient } from './recipients';
import { joinDetails, NOTIFICATION_TEXTS } from './texts';

/** The placeholder for a blocked or deleted player. */
const UNKNOWN_NAME = '?';

/** For every participant but the one who confirmed the result. */
export async function composeResultNotifications(db: Database, matchId: string): Promise<Notification[]> {
  const ending = await db
    .selectFrom('matches')
    .select(['endedByUserId', 'creatorId'])
    .where('id', '=', matchId)
    .executeTakeFirst();
  if (ending === undefined) return [];

  const participants = await db
    .selectFrom('matchParticipants')
    .select('userId')
    .where('matchId', '=', matchId)
    .execute();
  const recipients = await selectRecipients(db, {
    userIds: participants.map(({ userId }) => userId).filter((userId) => userId !== ending.endedByUserId),
    kind: 'result',
    // A table screen has no user.
    actorId: ending.endedByUserId ?? ending.creatorId,
  });

  const notifications: Notification[] = [];
  for (const recipient of recipients) {
    const match = await selectMatch(db, matchId, recipient.id);
    notifications.push({ recipientId: recipient.id, content: describeResult(match, recipient) });
  }
  return notifications;
}

function describeResult(match: Match, recipient: Recipient): NotificationContent {
  const texts = NOTIFICATION_TEXTS[recipient.language];
  const isRecipient = (player: MatchPlayer): boolean => player.userId === recipient.id;
  const ownSide = SIDES.find((side) => getSidePlayers(match, side).some(isRecipient));
  const ownOutcome = ownSide === match.winningSide ? 'won' : 'lost';
  const ratingChange = [...match.sideA, ...match.sideB].find(isRecipient)?.ratingChange ?? null;
  return {
    subject: { kind: 'result', matchId: match.id },
    title: texts.resultTitles[ownSide === undefined ? 'umpired' : ownOutcome],
    body: joinDetails([
      formatScoreLine(match, ownSide ?? 'A', recipient.language),
      match.outcome === 'retired' && texts.retirement,
      ratingChange !== null && `${texts.rating} ${ratingChange.before} → ${ratingChange.after}`,
    ]),
  };
}

/** 'Mara 3–1 Jonas' */
function formatScoreLine(match: Match, firstSide: Side, language: Language): string {
  const formatSide = (side: Side): string =>
    getSidePlayers(match, side)
      .map((player) => getShortName(match, player) ?? UNKNOWN_NAME)
      .join(' & ');
  return `${formatSide(firstSide)} ${formatScore(countGamesWon(match.games), firstSide, language)} ${formatSide(getOpposingSide(firstSide))}`;
}
