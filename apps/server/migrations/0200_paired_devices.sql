CREATE TYPE device_kind AS ENUM ('watch', 'button');

CREATE TABLE paired_devices (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id text NOT NULL,
  kind device_kind NOT NULL,
  name text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 30),
  last_seen_at timestamptz NOT NULL,
  battery_percent smallint CHECK (battery_percent BETWEEN 0 AND 100),
  PRIMARY KEY (user_id, id)
);
