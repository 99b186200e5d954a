CREATE TABLE pairing_codes (
  code_hash bytea PRIMARY KEY,
  club_id uuid NOT NULL REFERENCES clubs ON DELETE CASCADE,
  -- Null for the club's hall view.
  table_id uuid UNIQUE REFERENCES club_tables ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON pairing_codes (club_id);
CREATE UNIQUE INDEX pairing_codes_hall_view_idx ON pairing_codes (club_id) WHERE table_id IS NULL;
