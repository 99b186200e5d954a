CREATE TYPE notification_kind AS ENUM ('message', 'proposal', 'challenge', 'result', 'joinRequest');

CREATE TABLE muted_notification_kinds (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  kind notification_kind NOT NULL,
  PRIMARY KEY (user_id, kind)
);

-- A token belongs to a session, so sign-out, suspension and account deletion remove it.
CREATE TABLE push_tokens (
  token text PRIMARY KEY,
  session_id uuid NOT NULL UNIQUE REFERENCES sessions ON DELETE CASCADE,
  registered_at timestamptz NOT NULL
);

-- Pushes that the push service accepted, until their receipts have been read.
CREATE TABLE push_tickets (
  id text PRIMARY KEY,
  token text NOT NULL REFERENCES push_tokens ON DELETE CASCADE,
  sent_at timestamptz NOT NULL
);
CREATE INDEX ON push_tickets (token);
