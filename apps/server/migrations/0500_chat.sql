CREATE TABLE conversations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- A hash of the sorted member ids: the same players always share one conversation.
  member_key text COLLATE "C" NOT NULL UNIQUE,
  -- Includes members who have deleted their account.
  member_count smallint NOT NULL CHECK (member_count BETWEEN 2 AND 4),
  -- Set if the conversation is a coaching request to this member.
  coach_id uuid REFERENCES players ON DELETE SET NULL,
  last_seq integer NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON conversations (coach_id) WHERE coach_id IS NOT NULL;

-- last_message_seq and last_message_at belong to the latest message that was delivered to the member,
-- so that the chats list and the unread count each read one index.
CREATE TABLE conversation_members (
  conversation_id uuid NOT NULL REFERENCES conversations ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES players ON DELETE CASCADE,
  last_read_seq integer NOT NULL DEFAULT 0,
  last_message_seq integer NOT NULL DEFAULT 0,
  last_message_at timestamptz(3),
  PRIMARY KEY (conversation_id, user_id)
);
CREATE INDEX conversation_members_list_idx ON conversation_members (user_id, last_message_at, conversation_id);
CREATE INDEX conversation_members_unread_idx ON conversation_members (user_id) WHERE last_read_seq < last_message_seq;

-- An 'answer' records that its sender gave a proposal for proposal_at the state proposal_state.
CREATE TYPE message_kind AS ENUM ('text', 'proposal', 'answer', 'match');
CREATE TYPE proposal_state AS ENUM ('open', 'accepted', 'declined', 'cancelled');

CREATE TABLE messages (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  conversation_id uuid NOT NULL REFERENCES conversations ON DELETE CASCADE,
  seq integer NOT NULL,
  -- Null once the sender has deleted their account.
  sender_id uuid REFERENCES players ON DELETE SET NULL,
  kind message_kind NOT NULL,
  body text NOT NULL DEFAULT '' CHECK (char_length(body) <= 2000),
  proposal_at timestamptz,
  proposal_state proposal_state,
  is_challenge boolean NOT NULL DEFAULT false,
  venue_id uuid REFERENCES venues ON DELETE SET NULL,
  match_id uuid REFERENCES matches ON DELETE CASCADE,
  sent_at timestamptz NOT NULL,
  is_removed boolean NOT NULL DEFAULT false,
  UNIQUE (conversation_id, seq),
  CHECK ((kind IN ('proposal', 'answer')) = (proposal_at IS NOT NULL)),
  CHECK ((proposal_at IS NULL) = (proposal_state IS NULL)),
  CHECK ((kind = 'match') = (match_id IS NOT NULL))
);
CREATE INDEX ON messages (sender_id);
CREATE INDEX ON messages (venue_id) WHERE venue_id IS NOT NULL;
CREATE UNIQUE INDEX ON messages (match_id) WHERE match_id IS NOT NULL;
CREATE INDEX messages_accepted_proposals_idx ON messages (conversation_id, proposal_at)
  WHERE kind = 'proposal' AND proposal_state = 'accepted';

ALTER TABLE matches ADD FOREIGN KEY (conversation_id) REFERENCES conversations ON DELETE SET NULL;
CREATE INDEX ON matches (conversation_id) WHERE conversation_id IS NOT NULL;

-- Deletes a departing player's conversations that nobody else can read. A block is deleted with the
-- player, so without this a blocked conversation would reappear for the other member.
CREATE FUNCTION delete_unreadable_conversations() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM conversations c
  USING conversation_members own
  WHERE own.user_id = OLD.id AND c.id = own.conversation_id AND NOT EXISTS (
    SELECT FROM conversation_members other
    WHERE other.conversation_id = c.id AND other.user_id <> OLD.id AND (
      c.member_count > 2 OR NOT EXISTS (
        SELECT FROM blocks WHERE (blocker_id, blocked_id) IN ((OLD.id, other.user_id), (other.user_id, OLD.id))
      )
    )
  );
  RETURN OLD;
END
$$;
CREATE TRIGGER delete_unreadable_conversations BEFORE DELETE ON players
  FOR EACH ROW EXECUTE FUNCTION delete_unreadable_conversations();
