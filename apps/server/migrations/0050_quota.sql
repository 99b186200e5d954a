CREATE TABLE quota_months (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  month text NOT NULL,
  used_match_count integer NOT NULL CHECK (used_match_count >= 0),
  PRIMARY KEY (user_id, month)
);

CREATE FUNCTION get_quota_month(p_time timestamptz, p_time_zone text) RETURNS text
LANGUAGE sql STABLE AS $$
  SELECT to_char(p_time AT TIME ZONE p_time_zone, 'YYYY-MM')
$$;

-- Makes a pending match live and charges it to its creator's quota. Over quota, the match becomes unrated.
-- The caller holds the lock on the match.
CREATE FUNCTION start_match(p_match_id uuid, p_started_at timestamptz, p_now timestamptz, p_free_match_count integer)
RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  v_creator users;
  v_charged_month text;
  v_is_over_quota boolean := false;
BEGIN
  SELECT users.* INTO v_creator FROM matches JOIN users ON users.id = matches.creator_id WHERE matches.id = p_match_id;

  IF get_effective_tier(v_creator.tier, v_creator.tier_expires_at, p_now) = 'free' THEN
    INSERT INTO quota_months (user_id, month, used_match_count)
    VALUES (v_creator.id, get_quota_month(p_started_at, v_creator.time_zone), 1)
    ON CONFLICT (user_id, month) DO UPDATE SET used_match_count = quota_months.used_match_count + 1
      WHERE quota_months.used_match_count < p_free_match_count
    RETURNING month INTO v_charged_month;
    v_is_over_quota := NOT FOUND;
  END IF;

  UPDATE matches
  SET status = 'live',
      started_at = p_started_at,
      charged_month = v_charged_month,
      rated = rated AND NOT v_is_over_quota,
      unrated_reason = CASE WHEN rated AND v_is_over_quota THEN 'quota' ELSE unrated_reason END
  WHERE id = p_match_id;
END
$$;
