-- Nearby players are listed outwards from the viewer's rating: one index leads upwards and one downwards.
CREATE INDEX players_nearby_ascending_idx ON players (geohash, level, rating, id)
  WHERE geohash IS NOT NULL AND suspended_at IS NULL;
CREATE INDEX players_nearby_descending_idx ON players (geohash, level, (-rating), id) INCLUDE (rating)
  WHERE geohash IS NOT NULL AND suspended_at IS NULL;

-- The map's counts, so that reading them costs the same in a dense city. An empty cell has no row.
CREATE TABLE player_cell_counts (
  geohash text COLLATE "C" PRIMARY KEY,
  player_count integer NOT NULL
);

CREATE FUNCTION update_player_cell_counts() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  v_old_cells text[] := '{}';
  v_new_cells text[] := '{}';
BEGIN
  IF TG_OP <> 'INSERT' THEN
    v_old_cells := ARRAY(SELECT geohash FROM old_players WHERE geohash IS NOT NULL AND suspended_at IS NULL);
  END IF;
  IF TG_OP <> 'DELETE' THEN
    v_new_cells := ARRAY(SELECT geohash FROM new_players WHERE geohash IS NOT NULL AND suspended_at IS NULL);
  END IF;
  IF v_old_cells = v_new_cells THEN
    RETURN NULL;
  END IF;

  -- The fixed order prevents a deadlock between two players who swap cells.
  INSERT INTO player_cell_counts (geohash, player_count)
  SELECT geohash, sum(change)
  FROM (SELECT unnest(v_old_cells), -1 UNION ALL SELECT unnest(v_new_cells), 1) AS changes (geohash, change)
  GROUP BY geohash
  ORDER BY geohash
  ON CONFLICT (geohash) DO UPDATE SET player_count = player_cell_counts.player_count + excluded.player_count;

  DELETE FROM player_cell_counts WHERE geohash = ANY (v_old_cells) AND player_count = 0;
  RETURN NULL;
END
$$;

CREATE TRIGGER update_cell_counts_after_insert AFTER INSERT ON players
REFERENCING NEW TABLE AS new_players
FOR EACH STATEMENT EXECUTE FUNCTION update_player_cell_counts();

CREATE TRIGGER update_cell_counts_after_update AFTER UPDATE ON players
REFERENCING OLD TABLE AS old_players NEW TABLE AS new_players
FOR EACH STATEMENT EXECUTE FUNCTION update_player_cell_counts();

CREATE TRIGGER update_cell_counts_after_delete AFTER DELETE ON players
REFERENCING OLD TABLE AS old_players
FOR EACH STATEMENT EXECUTE FUNCTION update_player_cell_counts();
