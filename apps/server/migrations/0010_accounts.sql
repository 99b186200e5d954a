-- The private part of an account. What other users may see is in players.
CREATE TYPE language_code AS ENUM ('en', 'de', 'fr', 'it', 'es');
CREATE TYPE tier AS ENUM ('free', 'plus', 'pro');

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text UNIQUE CHECK (email = lower(email)),
  language language_code NOT NULL DEFAULT 'en',
  time_zone text NOT NULL DEFAULT 'UTC',
  tier tier NOT NULL DEFAULT 'free',
  tier_expires_at timestamptz,
  created_at timestamptz NOT NULL
);

CREATE FUNCTION get_effective_tier(p_tier tier, p_expires_at timestamptz, p_now timestamptz) RETURNS tier
LANGUAGE sql IMMUTABLE AS $$
  SELECT CASE WHEN p_expires_at <= p_now THEN 'free' ELSE p_tier END
$$;

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);
CREATE INDEX ON sessions (expires_at);

CREATE TYPE email_code_purpose AS ENUM ('signIn', 'accountDeletion');

CREATE TABLE email_codes (
  email text NOT NULL,
  purpose email_code_purpose NOT NULL,
  request_id uuid NOT NULL UNIQUE,
  language language_code NOT NULL,
  -- Null until the mail job has generated the code.
  code_hash bytea,
  attempt_count integer NOT NULL,
  requested_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (email, purpose)
);

-- The layout is that of rate-limiter-flexible's PostgreSQL store.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
