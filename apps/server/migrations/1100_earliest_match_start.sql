-- By the server's clock, the match cannot have started before this time. Null for older matches.
ALTER TABLE matches ADD COLUMN earliest_start_at timestamptz;

-- Makes a pending match live and charges it to its creator's quota. Over quota, the match becomes unrated.
-- p_started_at comes from a device, so the charged month is not before that of earliest_start_at.
-- The caller holds the lock on the match.
CREATE OR REPLACE FUNCTION start_match(
  p_match_id uuid,
  p_started_at timestamptz,
  p_now timestamptz,
  p_free_match_count integer
) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  v_charge record;
  v_charged_month text;
  v_is_over_quota boolean := false;
BEGIN
  SELECT users.id AS user_id,
         get_effective_tier(users.tier, users.tier_expires_at, p_now) AS tier,
         get_quota_month(greatest(p_started_at, matches.earliest_start_at), users.time_zone) AS month
  INTO v_charge
  FROM matches JOIN users ON users.id = matches.creator_id
  WHERE matches.id = p_match_id;

  IF v_charge.tier = 'free' THEN
    INSERT INTO quota_months (user_id, month, used_match_count)
    VALUES (v_charge.user_id, v_charge.month, 1)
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
