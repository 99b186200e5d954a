-- A player is ranked from 5 rated matches on, unless suspended. The keys are negated so that all three
-- ascend: one row comparison then finds a page at any depth. INCLUDE allows index-only scans.
CREATE INDEX players_world_ranking_idx ON players ((-rating), (-rated_match_count), id)
  INCLUDE (rating, rated_match_count) WHERE rated_match_count >= 5 AND suspended_at IS NULL;
CREATE INDEX players_region_ranking_idx ON players (region_code, (-rating), (-rated_match_count), id)
  INCLUDE (rating, rated_match_count) WHERE rated_match_count >= 5 AND suspended_at IS NULL;
CREATE INDEX players_club_ranking_idx ON players (club_id, (-rating), (-rated_match_count), id)
  INCLUDE (rating, rated_match_count) WHERE rated_match_count >= 5 AND suspended_at IS NULL AND club_id IS NOT NULL;

-- How many ranked players have each rating. A rank is a sum over these rows plus the ties, however many players there are.
CREATE TABLE ranking_counts (
  -- 'world', a region code or a club id.
  ranking_key text COLLATE "C" NOT NULL,
  rating integer NOT NULL,
  player_count integer NOT NULL,
  PRIMARY KEY (ranking_key, rating)
) WITH (fillfactor = 80);

CREATE FUNCTION list_ranking_keys(p_player players) RETURNS SETOF text
LANGUAGE sql STABLE AS $$
  SELECT ranking_key
  FROM (VALUES ('world'), (p_player.region_code), (p_player.club_id::text)) AS rankings (ranking_key)
  WHERE ranking_key IS NOT NULL AND p_player.rated_match_count >= 5 AND p_player.suspended_at IS NULL
$$;

CREATE FUNCTION update_ranking_counts() RETURNS trigger
LANGUAGE plpgsql AS $$
DECLARE
  v_old_players players[];
  v_new_players players[];
  v_count ranking_counts;
BEGIN
  IF TG_OP <> 'INSERT' THEN v_old_players := ARRAY(SELECT old_players FROM old_players); END IF;
  IF TG_OP <> 'DELETE' THEN v_new_players := ARRAY(SELECT new_players FROM new_players); END IF;

  FOR v_count IN
    INSERT INTO ranking_counts (ranking_key, rating, player_count)
    SELECT ranking_key, rating, sum(difference)
    FROM (
      SELECT ranking_key, rating, -1 AS difference
      FROM unnest(v_old_players) AS player, list_ranking_keys(player) AS ranking_key
      UNION ALL
      SELECT ranking_key, rating, 1
      FROM unnest(v_new_players) AS player, list_ranking_keys(player) AS ranking_key
    ) AS differences
    GROUP BY ranking_key, rating
    HAVING sum(difference) <> 0
    -- Concurrent statements deadlock unless they lock the counts in the same order.
    ORDER BY ranking_key, rating
    ON CONFLICT (ranking_key, rating) DO UPDATE SET player_count = ranking_counts.player_count + excluded.player_count
    RETURNING *
  LOOP
    IF v_count.player_count = 0 THEN
      DELETE FROM ranking_counts WHERE ranking_key = v_count.ranking_key AND rating = v_count.rating;
    END IF;
  END LOOP;
  RETURN NULL;
END
$$;

CREATE TRIGGER update_ranking_counts_after_insert AFTER INSERT ON players
  REFERENCING NEW TABLE AS new_players FOR EACH STATEMENT EXECUTE FUNCTION update_ranking_counts();
CREATE TRIGGER update_ranking_counts_after_update AFTER UPDATE ON players
  REFERENCING OLD TABLE AS old_players NEW TABLE AS new_players FOR EACH STATEMENT EXECUTE FUNCTION update_ranking_counts();
CREATE TRIGGER update_ranking_counts_after_delete AFTER DELETE ON players
  REFERENCING OLD TABLE AS old_players FOR EACH STATEMENT EXECUTE FUNCTION update_ranking_counts();
