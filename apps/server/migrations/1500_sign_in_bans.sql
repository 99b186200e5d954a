-- What remains of a suspended account after its deletion: a keyed hash of each way to sign in to it.
CREATE TABLE sign_in_bans (
  identifier_hash bytea PRIMARY KEY,
  -- The id of the deleted account, by which a moderator lifts the ban.
  user_id uuid NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sign_in_bans (user_id);
