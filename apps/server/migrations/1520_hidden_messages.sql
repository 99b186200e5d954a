-- The messages that a block or a suspension hid from this member when their sender deleted the account.
ALTER TABLE conversation_members ADD COLUMN hidden_message_seqs integer[] NOT NULL DEFAULT '{}';

DROP TRIGGER delete_unreadable_conversations ON players;
DROP FUNCTION delete_unreadable_conversations;

-- Blocks and a suspension are deleted with the player, so without this whatever they hid would reappear.
CREATE FUNCTION remove_player_from_conversations() RETURNS trigger
LANGUAGE plpgsql AS $$
DECLARE
  v_is_suspended boolean := OLD.suspended_at IS NOT NULL;
  v_blocked_ids uuid[] := ARRAY(
    SELECT blocked_id FROM blocks WHERE blocker_id = OLD.id
    UNION ALL
    SELECT blocker_id FROM blocks WHERE blocked_id = OLD.id
  );
BEGIN
  -- Deletes the conversations that nobody else can read.
  DELETE FROM conversations c
  USING conversation_members own
  WHERE own.user_id = OLD.id AND c.id = own.conversation_id AND NOT EXISTS (
    SELECT FROM conversation_members other
    WHERE other.conversation_id = c.id AND other.user_id <> OLD.id
      AND (c.member_count > 2 OR NOT (v_is_suspended OR other.user_id = ANY (v_blocked_ids)))
  );

  UPDATE conversation_members member SET hidden_message_seqs = member.hidden_message_seqs || sent.seqs
  FROM (
    SELECT conversation_id, array_agg(seq) AS seqs FROM messages WHERE sender_id = OLD.id GROUP BY conversation_id
  ) AS sent
  WHERE member.conversation_id = sent.conversation_id AND member.user_id <> OLD.id
    AND (v_is_suspended OR member.user_id = ANY (v_blocked_ids));
  RETURN OLD;
END
$$;
CREATE TRIGGER remove_player_from_conversations BEFORE DELETE ON players
  FOR EACH ROW EXECUTE FUNCTION remove_player_from_conversations();
