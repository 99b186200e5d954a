CREATE TYPE opponent_strength AS ENUM ('stronger', 'equal', 'weaker');
CREATE TYPE review_status AS ENUM ('pending', 'confirmed', 'disputed');

-- A finished match from one player's point of view, so that statistics never replay an event log.
CREATE TABLE match_results (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  match_id uuid NOT NULL REFERENCES matches ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES players ON DELETE CASCADE,
  -- Set only in singles.
  opponent_id uuid REFERENCES players ON DELETE SET NULL,
  -- Null if an opponent is a guest.
  opponent_strength opponent_strength,
  review_status review_status NOT NULL,
  is_win boolean NOT NULL,
  -- type, ended_at and is_reversed are copies from matches.
  type match_type NOT NULL,
  ended_at timestamptz NOT NULL,
  is_reversed boolean NOT NULL DEFAULT false,
  -- Null after a retirement.
  duration_seconds integer,
  game_count smallint NOT NULL,
  won_game_count smallint NOT NULL,
  deuce_game_count smallint NOT NULL,
  won_deuce_game_count smallint NOT NULL,
  deciding_game_count smallint NOT NULL,
  won_deciding_game_count smallint NOT NULL,
  serve_point_count smallint NOT NULL,
  won_serve_point_count smallint NOT NULL,
  receive_point_count smallint NOT NULL,
  won_receive_point_count smallint NOT NULL,
  UNIQUE (match_id, user_id)
);
-- A player's rows are spread over the whole table. INCLUDE lets statistics read them from adjacent index pages.
CREATE INDEX match_results_statistics_idx ON match_results (user_id, ended_at) INCLUDE (
  id, opponent_strength, is_win, type, is_reversed, duration_seconds,
  deuce_game_count, won_deuce_game_count, deciding_game_count, won_deciding_game_count,
  serve_point_count, won_serve_point_count, receive_point_count, won_receive_point_count
);
CREATE INDEX ON match_results (opponent_id, user_id);
CREATE INDEX ON match_results (user_id) WHERE review_status = 'disputed';
-- Plan for 50 rows per player, for the same reason as in rating_changes.
ALTER TABLE match_results ALTER user_id SET (n_distinct = -0.02);
