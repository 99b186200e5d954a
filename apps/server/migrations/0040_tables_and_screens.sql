CREATE TABLE club_tables (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  club_id uuid NOT NULL REFERENCES clubs ON DELETE CASCADE,
  label text NOT NULL,
  code text NOT NULL UNIQUE CHECK (char_length(code) = 6),
  current_match_id uuid UNIQUE REFERENCES matches ON DELETE SET NULL,
  -- The match that last released the table; its screen shows that result.
  previous_match_id uuid UNIQUE REFERENCES matches ON DELETE SET NULL,
  -- The current match's last_seq when the inactivity job last looked, and when it last saw that change.
  observed_seq integer NOT NULL DEFAULT 0,
  last_activity_at timestamptz,
  is_mirrored boolean NOT NULL DEFAULT false,
  is_touch_scoring_enabled boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL
);
CREATE UNIQUE INDEX club_tables_label_idx ON club_tables (club_id, lower(label));

-- table_code is the code that the creator scanned. A regenerated code is not disclosed through old matches.
ALTER TABLE matches
  ADD table_id uuid REFERENCES club_tables ON DELETE SET NULL,
  ADD table_code text;
CREATE INDEX ON matches (table_id) WHERE table_id IS NOT NULL;

CREATE TABLE screens (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  club_id uuid NOT NULL REFERENCES clubs ON DELETE CASCADE,
  -- Null for the club's hall view.
  table_id uuid UNIQUE REFERENCES club_tables ON DELETE CASCADE,
  token_hash bytea NOT NULL UNIQUE,
  -- The screen counts as connected until this time. Each heartbeat extends it.
  connected_until timestamptz,
  paired_at timestamptz NOT NULL
);
CREATE INDEX ON screens (club_id);
CREATE UNIQUE INDEX screens_hall_view_idx ON screens (club_id) WHERE table_id IS NULL;
