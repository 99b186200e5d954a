CREATE TYPE identity_provider AS ENUM ('apple', 'google');

CREATE TABLE identities (
  provider identity_provider NOT NULL,
  -- The provider's id for the user. Unlike the email address, it never changes.
  subject text NOT NULL,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- Apple's refresh token, kept only to revoke it when the account is deleted.
  encrypted_refresh_token text,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (provider, subject)
);
CREATE INDEX ON identities (user_id);

-- An identity token opens one session. Its hash stays here until the token expires.
CREATE TABLE used_identity_tokens (
  token_hash bytea PRIMARY KEY,
  expires_at timestamptz NOT NULL
);
