CREATE TYPE side AS ENUM ('A', 'B');
CREATE TYPE match_type AS ENUM ('singles', 'doubles');
CREATE TYPE match_status AS ENUM ('pending', 'live', 'finished', 'abandoned');
CREATE TYPE match_outcome AS ENUM ('completed', 'retired', 'abandoned');
CREATE TYPE unrated_reason AS ENUM ('guest', 'quota');

CREATE TABLE matches (
  id uuid PRIMARY KEY,
  creator_id uuid REFERENCES players ON DELETE SET NULL,
  type match_type NOT NULL,
  best_of smallint NOT NULL CHECK (best_of IN (3, 5, 7)),
  first_serving_side side NOT NULL,
  rated boolean NOT NULL,
  unrated_reason unrated_reason,
  status match_status NOT NULL DEFAULT 'pending',
  last_seq integer NOT NULL DEFAULT 0,
  scoring_device_id text NOT NULL,
  -- The id of the user or the screen that may append without a takeover.
  scorer_id uuid NOT NULL,
  -- The month of the creator's quota that this match is charged to.
  charged_month text,
  -- The columns from here to duration_seconds are set when the match ends.
  outcome match_outcome,
  games jsonb,
  winning_side side,
  ended_by_user_id uuid REFERENCES players ON DELETE SET NULL,
  ended_at timestamptz,
  duration_seconds integer,
  is_reversed boolean NOT NULL DEFAULT false,
  conversation_id uuid,
  -- created_at comes from the creator's device, and received_at from the server.
  created_at timestamptz NOT NULL,
  received_at timestamptz NOT NULL DEFAULT now(),
  started_at timestamptz,
  CHECK ((status IN ('finished', 'abandoned')) = (outcome IS NOT NULL)),
  CHECK ((status = 'finished') = (winning_side IS NOT NULL)),
  CHECK (NOT rated OR unrated_reason IS NULL)
-- Every append updates last_seq; free space in the page lets that update skip the indexes.
) WITH (fillfactor = 80);
CREATE INDEX ON matches (creator_id, received_at);
CREATE INDEX ON matches (ended_by_user_id);

CREATE TABLE match_players (
  match_id uuid NOT NULL REFERENCES matches ON DELETE CASCADE,
  side side NOT NULL,
  player_index smallint NOT NULL CHECK (player_index IN (0, 1)),
  -- A row without user_id, guest_name and is_anonymous belongs to a deleted account.
  user_id uuid REFERENCES players ON DELETE SET NULL,
  guest_name text,
  is_anonymous boolean NOT NULL DEFAULT false,
  PRIMARY KEY (match_id, side, player_index),
  UNIQUE (user_id, match_id),
  CHECK (user_id IS NULL OR guest_name IS NULL)
);

-- The users with access to a match: its players and its creator.
-- match_created_at and has_match_ended are copies, so that a user's lists read one index.
CREATE TABLE match_participants (
  match_id uuid NOT NULL REFERENCES matches ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES players ON DELETE CASCADE,
  match_created_at timestamptz NOT NULL,
  has_match_ended boolean NOT NULL DEFAULT false,
  PRIMARY KEY (match_id, user_id)
);
CREATE INDEX match_participants_list_idx ON match_participants (user_id, has_match_ended, match_created_at, match_id);

CREATE TABLE match_events (
  match_id uuid NOT NULL REFERENCES matches ON DELETE CASCADE,
  seq integer NOT NULL,
  event_id text COLLATE "C" NOT NULL,
  event jsonb NOT NULL,
  PRIMARY KEY (match_id, seq),
  UNIQUE (match_id, event_id)
);
