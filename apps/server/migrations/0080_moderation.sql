CREATE TYPE moderation_subject AS ENUM ('user', 'message', 'club', 'venue', 'match', 'dispute');
CREATE TYPE report_reason AS ENUM ('spam', 'harassment', 'inappropriate', 'unfairPlay', 'wrongInformation', 'other');
CREATE TYPE moderation_action AS ENUM ('dismiss', 'remove', 'suspend', 'reinstate', 'uphold');

-- A report or a dispute that waits for a moderator. For a dispute, subject_id is the match's id.
CREATE TABLE moderation_records (
  id integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  subject moderation_subject NOT NULL,
  subject_id uuid NOT NULL,
  reporter_id uuid REFERENCES players ON DELETE SET NULL,
  -- reason and details are null for a dispute.
  reason report_reason,
  details text CHECK (char_length(details) <= 500),
  created_at timestamptz NOT NULL,
  resolved_at timestamptz,
  action moderation_action
);
CREATE INDEX ON moderation_records (id) WHERE resolved_at IS NULL;
CREATE INDEX ON moderation_records (reporter_id);
-- A repeated request adds no second record.
CREATE UNIQUE INDEX moderation_records_open_report_idx
  ON moderation_records (subject, subject_id, reporter_id, reason, details) WHERE resolved_at IS NULL;
