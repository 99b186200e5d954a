-- The venues of the checked-in app bundle, so that every server knows each venue that the app lists.
-- Positions and table counts were checked against OpenStreetMap (© OpenStreetMap contributors, ODbL).
INSERT INTO venues (id, name, address, latitude, longitude, table_count, is_indoor) VALUES
  ('00000000-0000-8000-8000-000000000001', 'Bryant Park', 'New York', 40.7544, -73.9836, 2, false),
  ('00000000-0000-8000-8000-000000000002', 'Tompkins Square Park', 'New York', 40.7266, -73.9816, 1, false),
  ('00000000-0000-8000-8000-000000000003', 'Helmholtzplatz', 'Berlin', 52.5435, 13.4179, 3, false),
  ('00000000-0000-8000-8000-000000000004', 'Park am Gleisdreieck', 'Berlin', 52.4987, 13.3707, 5, false),
  ('00000000-0000-8000-8000-000000000005', 'Luitpoldpark', 'München', 48.1686, 11.5675, 3, false),
  ('00000000-0000-8000-8000-000000000006', 'Maßmannpark', 'München', 48.1530, 11.5590, 2, false),
  ('00000000-0000-8000-8000-000000000007', 'Günthersburgpark', 'Frankfurt am Main', 50.1279, 8.7028, 3, false),
  ('00000000-0000-8000-8000-000000000008', 'Jardin du Luxembourg', 'Paris', 48.8479, 2.3354, 3, false),
  ('00000000-0000-8000-8000-000000000009', 'Bassin de la Villette', 'Paris', 48.8868, 2.3750, 2, false),
  ('00000000-0000-8000-8000-000000000010', 'Parc de la Ciutadella', 'Barcelona', 41.3906, 2.1865, 5, false),
  ('00000000-0000-8000-8000-000000000011', 'London Fields', 'London', 51.5381, -0.0604, 1, false),
  ('00000000-0000-8000-8000-000000000012', 'Josefwiese', 'Zürich', 47.3860, 8.5242, 3, false);
