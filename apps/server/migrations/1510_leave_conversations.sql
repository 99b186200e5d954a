-- Null once a member has left: the original players then get a new conversation.
ALTER TABLE conversations ALTER COLUMN member_key DROP NOT NULL;

-- A 'departure' records that its sender left the conversation.
ALTER TYPE message_kind ADD VALUE 'departure';
