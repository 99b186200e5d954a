import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../database/connection';
import type { ModerationSubject } from '../../database/schema.generated';

export type SubjectKey = { subject: ModerationSubject; subjectId: string };

type SubjectDetails = {
  /** What the moderator has to judge, as it is stored now. */
  content: Record<string, unknown>;
  /** The user whom `suspend` applies to. */
  responsibleUserId: string | null;
};

const PRECEDING_MESSAGE_COUNT = 5;

/** Undefined if the subject has been deleted. */
export async function findSubjectDetails(db: Database, key: SubjectKey): Promise<SubjectDetails | undefined> {
  const { rows } = await buildSubjectQuery(key).execute(db);
  return rows[0];
}

function buildSubjectQuery({ subject, subjectId }: SubjectKey): RawBuilder<SubjectDetails> {
  switch (subject) {
    case 'user':
      return sql`
        SELECT id AS responsible_user_id, json_build_object(
          'name', display_name, 'coachBio', bio, 'coachRate', rate_note, 'suspendedAt', suspended_at
        ) AS content
        FROM players LEFT JOIN coach_profiles ON user_id = id WHERE id = ${subjectId}`;
    case 'message':
      return sql`
        SELECT sender_id AS responsible_user_id, json_build_object(
          'kind', kind, 'body', body, 'sentAt', sent_at, 'preceding', (
            SELECT json_agg(json_build_object('sameSender', sender_id = m.sender_id, 'body', body) ORDER BY seq)
            FROM messages
            WHERE conversation_id = m.conversation_id AND body <> ''
              AND seq BETWEEN m.seq - ${PRECEDING_MESSAGE_COUNT} AND m.seq - 1
          )
        ) AS content
        FROM messages m WHERE id = ${subjectId}`;
    case 'club':
      return sql`
        SELECT NULL AS responsible_user_id, json_build_object(
          'name', name, 'city', city, 'memberCount', (SELECT count(*) FROM players WHERE club_id = clubs.id)
        ) AS content
        FROM clubs WHERE id = ${subjectId}`;
    case 'venue':
      return sql`
        SELECT creator_id AS responsible_user_id, json_build_object(
          'name', name, 'address', address, 'latitude', latitude, 'longitude', longitude, 'source', source
        ) AS content
        FROM venues WHERE id = ${subjectId}`;
    case 'match':
    case 'dispute':
      return sql`
        SELECT ended_by_user_id AS responsible_user_id, json_build_object(
          'players', (
            SELECT json_agg(side || ': ' || coalesce(display_name, guest_name, '?') ORDER BY side, player_index)
            FROM match_players LEFT JOIN players ON players.id = user_id WHERE match_id = matches.id
          ),
          'outcome', outcome, 'games', games, 'rated', rated, 'isReversed', is_reversed,
          'durationSeconds', duration_seconds, 'endedAt', ended_at
        ) AS content
        FROM matches WHERE id = ${subjectId}`;
  }
}
