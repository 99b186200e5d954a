CREATE TYPE moderation_subject AS ENUM ('user', 'message', 'club', 'venue', 'match', 'dispute');

-- A report or a dispute that waits for a moderator. For a dispute, subject_id is the match's id.
CREATE TABLE moderation_records (
  id integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  subject moderation_subject NOT NULL,
  subject_id uuid NOT NULL,
  reporter_id uuid REFERENCES players ON DELETE SET NULL,
  created_at timestamptz NOT NULL,
  resolved_at timestamptz
);
CREATE INDEX ON moderation_records (id) WHERE resolved_at IS NULL;
CREATE INDEX ON moderation_records (reporter_id);
