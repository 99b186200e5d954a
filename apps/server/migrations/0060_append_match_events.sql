CREATE TYPE match_access AS ENUM ('none', 'read', 'write');

-- p_caller_id is a user's or a screen's id. A participant may write. A screen may read the matches on its
-- club's boards, and write to its own table's current match if touch scoring is enabled.
CREATE FUNCTION get_match_access(p_match_id uuid, p_caller_id uuid) RETURNS match_access
LANGUAGE plpgsql STABLE AS $$
BEGIN
  IF EXISTS (SELECT FROM match_participants WHERE match_id = p_match_id AND user_id = p_caller_id) THEN
    RETURN 'write';
  END IF;

  RETURN (
    SELECT CASE bool_or(t.id = s.table_id AND t.current_match_id = p_match_id AND t.is_touch_scoring_enabled)
             WHEN true THEN 'write'
             ELSE CASE WHEN count(*) > 0 THEN 'read' ELSE 'none' END
           END
    FROM screens s
    JOIN club_tables t ON t.club_id = s.club_id
    WHERE s.id = p_caller_id AND p_match_id IN (t.current_match_id, t.previous_match_id)
  );
END
$$;

-- Appends the events of p_events whose ids are not stored yet, with consecutive seq values.
-- result is 'appended', 'duplicate', or the reason why nothing was appended.
CREATE FUNCTION append_match_events(
  p_match_id uuid,
  p_caller_id uuid,
  p_expected_seq integer,
  p_events jsonb,
  p_now timestamptz,
  p_max_event_count integer,
  p_free_match_count integer,
  OUT result text,
  OUT previous_seq integer,
  OUT new_seq integer,
  OUT has_match_changed boolean,
  OUT occupied_table_id uuid
) LANGUAGE plpgsql AS $$
DECLARE
  v_access match_access := get_match_access(p_match_id, p_caller_id);
  v_match record;
  v_event jsonb;
  v_stored_seq integer;
  v_new_events jsonb[] := '{}';
  -- p_expected_seq, advanced over the events of this batch that an earlier request stored.
  v_base_seq integer := p_expected_seq;
  v_is_takeover boolean;
  v_first_point_at timestamptz;
BEGIN
  IF v_access = 'none' THEN
    result := 'notFound';
    RETURN;
  END IF;

  SELECT status, last_seq, scorer_id, table_id INTO v_match FROM matches WHERE id = p_match_id FOR NO KEY UPDATE;
  previous_seq := v_match.last_seq;
  new_seq := v_match.last_seq;

  FOR v_index IN 0 .. jsonb_array_length(p_events) - 1 LOOP
    v_event := p_events -> v_index;
    SELECT seq INTO v_stored_seq FROM match_events WHERE match_id = p_match_id AND event_id = v_event ->> 'id';
    IF NOT FOUND THEN
      v_new_events := v_new_events || v_event;
    ELSIF v_stored_seq - 1 = v_base_seq OR v_event ->> 'type' = 'takeover' THEN
      v_base_seq := greatest(v_base_seq, v_stored_seq);
    END IF;
  END LOOP;
  v_is_takeover := v_new_events[1] ->> 'type' = 'takeover';

  result := CASE
    WHEN cardinality(v_new_events) = 0 THEN 'duplicate'
    WHEN v_match.status IN ('finished', 'abandoned') THEN 'matchEnded'
    WHEN v_access = 'read' THEN 'notFound'
    WHEN v_is_takeover AND (v_new_events[1] ->> 'afterSeq')::integer > v_match.last_seq THEN 'unknownAfterSeq'
    WHEN NOT v_is_takeover AND v_base_seq <> v_match.last_seq THEN 'seqMismatch'
    WHEN NOT v_is_takeover AND p_caller_id <> v_match.scorer_id THEN 'notScorer'
    WHEN v_match.last_seq + cardinality(v_new_events) > p_max_event_count THEN 'tooManyEvents'
    ELSE 'appended'
  END;
  IF result <> 'appended' THEN
    RETURN;
  END IF;

  FOREACH v_event IN ARRAY v_new_events LOOP
    new_seq := new_seq + 1;
    INSERT INTO match_events (match_id, seq, event_id, event) VALUES (p_match_id, new_seq, v_event ->> 'id', v_event);
    IF v_match.status = 'pending' AND v_first_point_at IS NULL AND v_event ->> 'type' = 'point' THEN
      v_first_point_at := least((v_event ->> 'capturedAt')::timestamptz, p_now);
    END IF;
  END LOOP;
  UPDATE matches SET last_seq = new_seq WHERE id = p_match_id;

  IF v_is_takeover THEN
    UPDATE matches SET scorer_id = p_caller_id, scoring_device_id = v_new_events[1] ->> 'deviceId' WHERE id = p_match_id;
  END IF;
  IF v_first_point_at IS NOT NULL THEN
    PERFORM start_match(p_match_id, v_first_point_at, p_now, p_free_match_count);
  END IF;
  has_match_changed := v_is_takeover OR v_first_point_at IS NOT NULL;

  IF v_match.table_id IS NOT NULL THEN
    SELECT id INTO occupied_table_id FROM club_tables WHERE current_match_id = p_match_id;
  END IF;
END
$$;
