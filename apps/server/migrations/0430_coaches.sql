-- The position is that of the city or venue that the coach chose to publish. It is unrelated to players.geohash.
CREATE TABLE coach_profiles (
  user_id uuid PRIMARY KEY REFERENCES players ON DELETE CASCADE,
  specialisations text[] NOT NULL CHECK (cardinality(specialisations) > 0),
  bio text NOT NULL CHECK (char_length(bio) <= 500),
  rate_note text NOT NULL,
  is_active boolean NOT NULL,
  city_name text,
  venue_id uuid REFERENCES venues ON DELETE SET NULL,
  latitude double precision NOT NULL CHECK (latitude BETWEEN -90 AND 90),
  longitude double precision NOT NULL CHECK (longitude BETWEEN -180 AND 180),
  earth_point cube NOT NULL GENERATED ALWAYS AS (get_earth_point(latitude, longitude)) STORED,
  CHECK (city_name IS NULL OR venue_id IS NULL)
);
CREATE INDEX ON coach_profiles USING gist (earth_point) WHERE is_active;
-- For a rare specialisation, where a scan by distance would pass most of the world's coaches.
CREATE INDEX ON coach_profiles USING gin (specialisations) WHERE is_active;
CREATE INDEX ON coach_profiles (venue_id) WHERE venue_id IS NOT NULL;

CREATE FUNCTION move_coaches_with_venue() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE coach_profiles SET latitude = NEW.latitude, longitude = NEW.longitude WHERE venue_id = NEW.id;
  RETURN NULL;
END
$$;

CREATE TRIGGER move_coaches_with_venue AFTER UPDATE OF latitude, longitude ON venues
FOR EACH ROW EXECUTE FUNCTION move_coaches_with_venue();
