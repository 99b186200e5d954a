-- The normalized words of the name and the city.
ALTER TABLE clubs ADD search_terms text[] NOT NULL DEFAULT '{}';
CREATE INDEX clubs_search_idx ON clubs USING gin (array_to_tsvector(search_terms));
CREATE INDEX clubs_region_idx ON clubs (region_code, name);

CREATE INDEX players_club_members_idx ON players (club_id, display_name, id) WHERE club_id IS NOT NULL;

CREATE TABLE club_admins (
  user_id uuid PRIMARY KEY REFERENCES players ON DELETE CASCADE,
  club_id uuid NOT NULL REFERENCES clubs ON DELETE CASCADE
);
CREATE INDEX ON club_admins (club_id);

-- A player has one club, and so at most one pending request.
CREATE TABLE club_join_requests (
  user_id uuid PRIMARY KEY REFERENCES players ON DELETE CASCADE,
  club_id uuid NOT NULL REFERENCES clubs ON DELETE CASCADE,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON club_join_requests (club_id, created_at, user_id);
