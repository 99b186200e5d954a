CREATE TYPE rating_change_kind AS ENUM ('result', 'reversal', 'reinstatement');

CREATE TABLE rating_changes (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  match_id uuid NOT NULL REFERENCES matches ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES players ON DELETE CASCADE,
  kind rating_change_kind NOT NULL,
  rating_before integer NOT NULL,
  rating_after integer NOT NULL,
  -- The mean of two opponents can end in .5.
  opponent_average_rating real NOT NULL,
  created_at timestamptz NOT NULL,
  UNIQUE (match_id, user_id, kind)
);
-- INCLUDE lets the recent ratings, trends and the rating chart scan an index alone.
CREATE INDEX ON rating_changes (user_id, id) INCLUDE (rating_before);
CREATE INDEX ON rating_changes (user_id, created_at) INCLUDE (id, rating_before, rating_after);
-- Plan for 50 rows per player. Where most players have one, the planner would otherwise find a match's row
-- through an index on user_id, and read a frequent player's whole history for it.
ALTER TABLE rating_changes ALTER user_id SET (n_distinct = -0.02);

CREATE FUNCTION calculate_win_probability(p_own_rating numeric, p_opponent_rating numeric) RETURNS double precision
LANGUAGE sql IMMUTABLE AS $$
  SELECT 1 / (1 + power(10, (p_opponent_rating - p_own_rating)::double precision / 400))
$$;

-- p_score is 1 for a win and 0 for a loss. Unlike round(double precision), round(numeric) rounds half away from zero.
CREATE FUNCTION calculate_rating_change(p_k_factor numeric, p_score integer, p_win_probability double precision)
RETURNS integer LANGUAGE sql IMMUTABLE AS $$
  SELECT round(p_k_factor * (p_score - p_win_probability)::numeric)::integer
$$;

-- Each player's rating after a win and after a loss, from the ratings as they are now.
CREATE FUNCTION calculate_rating_outcomes(p_side_a uuid[], p_side_b uuid[])
RETURNS TABLE (
  user_id uuid,
  side side,
  rating integer,
  rated_match_count integer,
  opponent_average_rating real,
  win_probability double precision,
  rating_after_win integer,
  rating_after_loss integer
) LANGUAGE sql STABLE AS $$
  WITH lineup AS (
    SELECT id, rating, rated_match_count,
           (CASE WHEN id = ANY (p_side_a) THEN 'A' ELSE 'B' END)::side AS side,
           CASE WHEN rated_match_count < 30 THEN 32 ELSE 16 END AS k_factor
    FROM players
    WHERE id = ANY (p_side_a || p_side_b)
  ), sides AS (
    SELECT side, avg(rating) AS rating, avg(k_factor) AS k_factor FROM lineup GROUP BY side
  )
  SELECT lineup.id, lineup.side, lineup.rating, lineup.rated_match_count, opponent.rating::real, probability,
         lineup.rating + calculate_rating_change(own.k_factor, 1, probability),
         greatest(lineup.rating + calculate_rating_change(own.k_factor, 0, probability), 100)
  FROM lineup
  JOIN sides own ON own.side = lineup.side
  JOIN sides opponent ON opponent.side <> lineup.side
  CROSS JOIN calculate_win_probability(own.rating, opponent.rating) AS probability
$$;

-- Returns the number of locked players. Locking in id order prevents a deadlock between matches that share players.
CREATE FUNCTION lock_match_players(p_match_id uuid) RETURNS bigint
LANGUAGE sql AS $$
  SELECT count(*) FROM (
    SELECT FROM players WHERE id = ANY (ARRAY(SELECT user_id FROM match_players WHERE match_id = p_match_id))
    ORDER BY id FOR NO KEY UPDATE
  ) AS locked_players
$$;

-- Applies the result of a finished, rated match. A second call violates the unique constraint of rating_changes.
-- A match that has lost a player to account deletion becomes unrated, like a match with a guest.
CREATE FUNCTION apply_match_rating(p_match_id uuid, p_now timestamptz) RETURNS void
LANGUAGE plpgsql AS $$
DECLARE
  v_side_a uuid[] := ARRAY(SELECT user_id FROM match_players WHERE match_id = p_match_id AND side = 'A');
  v_side_b uuid[] := ARRAY(SELECT user_id FROM match_players WHERE match_id = p_match_id AND side = 'B');
  v_winning_side side := (SELECT winning_side FROM matches WHERE id = p_match_id);
BEGIN
  IF lock_match_players(p_match_id) < cardinality(v_side_a || v_side_b) THEN
    UPDATE matches SET rated = false, unrated_reason = 'guest' WHERE id = p_match_id;
    RETURN;
  END IF;

  WITH changes AS (
    INSERT INTO rating_changes (match_id, user_id, kind, rating_before, rating_after, opponent_average_rating, created_at)
    SELECT p_match_id, user_id, 'result', rating,
           CASE WHEN side = v_winning_side THEN rating_after_win ELSE rating_after_loss END,
           opponent_average_rating, p_now
    FROM calculate_rating_outcomes(v_side_a, v_side_b)
    RETURNING user_id, rating_after
  )
  UPDATE players SET rating = changes.rating_after, rated_match_count = rated_match_count + 1
  FROM changes WHERE players.id = changes.user_id;
END
$$;
