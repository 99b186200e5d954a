-- cube ships with PostgreSQL, and the owner of a database may create it.
CREATE EXTENSION IF NOT EXISTS cube;

-- Metres from the centre of the Earth. Distances between such points need no special case at the antimeridian.
CREATE FUNCTION get_earth_point(p_latitude double precision, p_longitude double precision) RETURNS cube
LANGUAGE sql IMMUTABLE
RETURN cube(ARRAY[
  6371000 * cosd(p_latitude) * cosd(p_longitude),
  6371000 * cosd(p_latitude) * sind(p_longitude),
  6371000 * sind(p_latitude)
]);

-- The counterpart of normalizeSearchText in packages/contract, for the generated column venues.search_text.
-- The ICU collation makes letter case and punctuation independent of the database's locale.
CREATE FUNCTION normalize_search_text(p_text text) RETURNS text
LANGUAGE plpgsql IMMUTABLE STRICT AS $$
DECLARE
  v_text text COLLATE "und-x-icu" := lower(normalize(p_text, NFKD) COLLATE "und-x-icu");
BEGIN
  v_text := regexp_replace(v_text, '[\u0300-\u036f''’]', '', 'g');
  v_text := replace(replace(translate(v_text, 'æœøłđðı', 'aoolddi'), 'ß', 'ss'), 'þ', 'th');
  v_text := regexp_replace(v_text, '([aou])e+', '\1', 'g');
  RETURN trim(regexp_replace(v_text, '[[:punct:][:space:]]+', ' ', 'g'));
END
$$;

CREATE TYPE venue_source AS ENUM ('openStreetMap', 'import', 'player', 'club');

-- A null name, address, table_count or is_indoor means that it is unknown.
CREATE TABLE venues (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text,
  address text,
  latitude double precision NOT NULL CHECK (latitude BETWEEN -90 AND 90),
  longitude double precision NOT NULL CHECK (longitude BETWEEN -180 AND 180),
  table_count integer CHECK (table_count > 0),
  is_indoor boolean,
  source venue_source NOT NULL DEFAULT 'import',
  club_id uuid UNIQUE REFERENCES clubs ON DELETE CASCADE,
  creator_id uuid REFERENCES players ON DELETE SET NULL,
  -- A removed venue keeps its row, so that neither an import nor an app's bundled list brings it back.
  removed_at timestamptz,
  earth_point cube NOT NULL GENERATED ALWAYS AS (get_earth_point(latitude, longitude)) STORED,
  search_text text GENERATED ALWAYS AS (normalize_search_text(coalesce(name || ' ' || address, name, address))) STORED,
  CHECK ((source = 'club') = (club_id IS NOT NULL))
);
CREATE INDEX venues_nearby_idx ON venues USING gist (earth_point) WHERE removed_at IS NULL;
CREATE INDEX venues_nearby_named_idx ON venues USING gist (earth_point) WHERE removed_at IS NULL AND search_text IS NOT NULL;
CREATE INDEX venues_nearby_clubs_idx ON venues USING gist (earth_point) WHERE removed_at IS NULL AND club_id IS NOT NULL;
CREATE INDEX venues_nearby_removed_idx ON venues USING gist (earth_point) WHERE removed_at IS NOT NULL;
CREATE INDEX ON venues (creator_id) WHERE creator_id IS NOT NULL;

-- Each club is also a venue, so that it is found and proposed like any other.
CREATE FUNCTION save_club_venue() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO venues (club_id, source, name, address, latitude, longitude)
  VALUES (NEW.id, 'club', NEW.name, NEW.city, NEW.latitude, NEW.longitude)
  ON CONFLICT (club_id) DO UPDATE
    SET name = NEW.name, address = NEW.city, latitude = NEW.latitude, longitude = NEW.longitude;
  RETURN NULL;
END
$$;

CREATE TRIGGER save_club_venue AFTER INSERT OR UPDATE OF name, city, latitude, longitude ON clubs
FOR EACH ROW EXECUTE FUNCTION save_club_venue();
