-- The server writes search_text, with the function that also normalizes the query.
ALTER TABLE venues ALTER search_text DROP EXPRESSION;

-- normalize_search_text kept the combining marks of scripts such as Japanese and Thai, which a query does not have.
UPDATE venues SET search_text = regexp_replace(search_text COLLATE "und-x-icu", '[^[:alnum:] ]', '', 'g')
WHERE search_text IS NOT NULL;

DROP FUNCTION normalize_search_text;

CREATE OR REPLACE FUNCTION save_club_venue() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO venues (club_id, source, name, address, latitude, longitude, search_text)
  VALUES (NEW.id, 'club', NEW.name, NEW.city, NEW.latitude, NEW.longitude, array_to_string(NEW.search_terms, ' '))
  ON CONFLICT (club_id) DO UPDATE
    SET name = NEW.name, address = NEW.city, latitude = NEW.latitude, longitude = NEW.longitude,
        search_text = excluded.search_text;
  RETURN NULL;
END
$$;
