CREATE TABLE clubs (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  city text NOT NULL,
  region_code text NOT NULL,
  latitude double precision NOT NULL CHECK (latitude BETWEEN -90 AND 90),
  longitude double precision NOT NULL CHECK (longitude BETWEEN -180 AND 180),
  -- The language of the club's table screens.
  language language_code NOT NULL,
  created_at timestamptz NOT NULL
);

CREATE TYPE player_level AS ENUM ('casual', 'club', 'competitive');

-- A user has a row here from the first saved profile on.
CREATE TABLE players (
  id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  display_name text NOT NULL CHECK (char_length(display_name) BETWEEN 2 AND 30),
  level player_level NOT NULL,
  country_code text NOT NULL,
  region_code text NOT NULL,
  rating integer NOT NULL DEFAULT 1200 CHECK (rating >= 100),
  rated_match_count integer NOT NULL DEFAULT 0 CHECK (rated_match_count >= 0),
  club_id uuid REFERENCES clubs,
  club_joined_at timestamptz,
  -- Null unless the player shares their location.
  geohash text COLLATE "C" CHECK (char_length(geohash) = 5),
  suspended_at timestamptz,
  CHECK ((club_id IS NULL) = (club_joined_at IS NULL))
);
CREATE INDEX ON players (club_id, club_joined_at) WHERE club_id IS NOT NULL;

-- One row per word of a display name, so that a search is a range scan of an index.
CREATE TABLE player_search_terms (
  player_id uuid NOT NULL REFERENCES players ON DELETE CASCADE,
  term text COLLATE "C" NOT NULL,
  region_code text NOT NULL,
  PRIMARY KEY (player_id, term)
);
CREATE INDEX ON player_search_terms (term);
CREATE INDEX ON player_search_terms (region_code, term);

CREATE TABLE blocks (
  blocker_id uuid NOT NULL REFERENCES players ON DELETE CASCADE,
  blocked_id uuid NOT NULL REFERENCES players ON DELETE CASCADE,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (blocker_id, blocked_id),
  CHECK (blocker_id <> blocked_id)
);
CREATE INDEX ON blocks (blocked_id, blocker_id);
