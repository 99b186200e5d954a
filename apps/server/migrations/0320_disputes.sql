CREATE TYPE dispute_status AS ENUM ('open', 'upheld', 'rejected');

-- match_results.review_status says which players dispute the match.
CREATE TABLE disputes (
  match_id uuid PRIMARY KEY REFERENCES matches ON DELETE CASCADE,
  status dispute_status NOT NULL DEFAULT 'open'
);

-- Reverses a result, or reinstates a reversed one. Each direction compensates the stored change before it,
-- so no later match is recalculated. It does nothing if the match is already in that state.
CREATE FUNCTION set_match_reversed(p_match_id uuid, p_is_reversed boolean, p_now timestamptz) RETURNS void
LANGUAGE plpgsql AS $$
DECLARE
  v_compensated_kind rating_change_kind := CASE WHEN p_is_reversed THEN 'result' ELSE 'reversal' END;
  v_kind rating_change_kind := CASE WHEN p_is_reversed THEN 'reversal' ELSE 'reinstatement' END;
  v_match_count_difference integer := CASE WHEN p_is_reversed THEN -1 ELSE 1 END;
BEGIN
  UPDATE matches SET is_reversed = p_is_reversed WHERE id = p_match_id AND is_reversed <> p_is_reversed;
  IF NOT FOUND THEN RETURN; END IF;

  PERFORM lock_match_players(p_match_id);
  UPDATE match_results SET is_reversed = p_is_reversed WHERE match_id = p_match_id;

  WITH changes AS (
    INSERT INTO rating_changes (match_id, user_id, kind, rating_before, rating_after, opponent_average_rating, created_at)
    SELECT p_match_id, user_id, v_kind, rating, greatest(rating - (rating_after - rating_before), 100),
           opponent_average_rating, p_now
    FROM rating_changes JOIN players ON players.id = rating_changes.user_id
    WHERE match_id = p_match_id AND kind = v_compensated_kind
    RETURNING user_id, rating_after
  )
  UPDATE players SET rating = changes.rating_after, rated_match_count = rated_match_count + v_match_count_difference
  FROM changes WHERE players.id = changes.user_id;
END
$$;
