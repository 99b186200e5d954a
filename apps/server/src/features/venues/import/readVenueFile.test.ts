import { describe, expect, test } from 'vitest';
import { readVenueFile } from './readVenueFile';

const readLines = (...lines: string[]) => readVenueFile(lines.join('\n'));
const readFeatures = (...features: unknown[]) => readVenueFile(JSON.stringify({ features }));
const readElements = (...elements: unknown[]) => readVenueFile(JSON.stringify({ elements }));

const PITCH_TAGS = { leisure: 'pitch', sport: 'table_tennis' };

describe('CSV', () => {
  test.each([
    ['commas', ['name,latitude,longitude', 'Stadtpark,47.07,-15.44']],
    ['mixed line endings', ['Tables\r', 'name,lat,lon', 'Stadtpark,47.07,-15.44\r']],
    ['semicolons and decimal commas', ['Objektname;Lat;Lon', 'Stadtpark;47,07;-15,44']],
    ['tabs and another column order', ['@lon\t@lat\tname', '-15.44\t47.07\tStadtpark']],
    ['a title and empty rows', ['Tables, 2027', '', 'Name;Lat;Lng', ';;', ' Stadtpark ;47.07;−15.44']],
  ])('reads a file with %s', (_description, lines) => {
    expect(readLines(...lines).venues).toMatchObject([{ name: 'Stadtpark', latitude: 47.07, longitude: -15.44 }]);
  });

  test.each([
    [',15,,', 'latitude is missing'],
    ['91,15,,', 'latitude 91 must be in decimal degrees from -90 to 90'],
    ['47,east,,', 'longitude "east" must be in decimal degrees from -180 to 180'],
    ['0,0,,', 'latitude and longitude are both 0'],
    ['47,15,2.5,', 'tableCount "2.5" must be a whole number from 1 to 200'],
    ['47,15,,Private', 'access is "private"'],
    ['47,07,15,44,2,yes', 'it has 6 cells, but the header has 4'],
  ])('skips the row %j because %s', (row, cause) => {
    expect(readLines('lat,lon,tables,access', row).skippedRecords).toEqual([{ label: 'row 2', cause }]);
  });

  test.each([
    [['name,x,y', 'Stadtpark,15,47'], /header with columns "latitude" and "longitude"/],
    [['lat,lon,Lat', '47,15,48'], /row 1: column "lat" appears twice/],
    [['name,lat,lon', '"Stadtpark,47,15', 'Augarten,48,16'], /row 2: Quoted field unterminated/],
  ])('refuses the file %j', (lines, message) => {
    expect(() => readLines(...lines)).toThrow(message);
  });

  test.each(['Privat', 'privé', 'private;customers', 'residents only', 'false'])('access %j is private', (access) => {
    expect(readLines('lat,lon,Zugang', `47,15,${access}`).venues).toEqual([]);
  });

  test('a repeated row does not add tables', () => {
    expect(readLines('lat,lon,tables', '47,15,2', '47,15,2').venues).toMatchObject([{ tableCount: 2 }]);
  });
});

describe('adjacent tables', () => {
  const rows = ['Stadtpark,47,15', ',47.0001,15'];

  test('become one venue', () => {
    expect(readLines('name,lat,lon', ...rows).venues).toMatchObject([{ name: 'Stadtpark', tableCount: 2 }]);
  });

  test('give the same venue in any order', () => {
    expect(readLines('name,lat,lon', ...rows.toReversed()).venues).toEqual(readLines('name,lat,lon', ...rows).venues);
  });

  test('stay separate if their names differ', () => {
    expect(readLines('name,lat,lon', 'Stadtpark,47,15', 'Café Spin,47.0001,15').venues).toHaveLength(2);
  });
});

describe('GeoJSON', () => {
  test('a polygon is placed inside its outline', () => {
    const coordinates = JSON.parse('[[[15, 47], [15.002, 47], [15.002, 47.002], [15, 47.002], [15, 47]]]');

    expect(readFeatures({ geometry: { type: 'Polygon', coordinates } }).venues).toMatchObject([
      { latitude: expect.closeTo(47.001, 3), longitude: expect.closeTo(15.001, 3) },
    ]);
  });

  test.each([
    ['no geometry', { geometry: null }, /latitude is missing/],
    ['projected coordinates', { geometry: { coordinates: [533_000, 5_213_000] } }, /must be in decimal degrees/],
    ['no object', 7, /Expected Object/],
  ])('skips a feature with %s', (_description, feature, cause) => {
    expect(readFeatures(feature).skippedRecords).toEqual([{ label: 'feature 1', cause: expect.stringMatching(cause) }]);
  });
});

describe('Overpass JSON', () => {
  test('a pitch is one outdoor table', () => {
    expect(readElements({ type: 'node', id: 1, lat: 47, lon: 15, tags: PITCH_TAGS }).venues).toMatchObject([
      { name: null, tableCount: 1, isIndoor: false },
    ]);
  });

  test('a hall has its centre, its address and an unknown table count', () => {
    const tags = { building: 'yes', 'addr:street': 'Ringweg', 'addr:housenumber': '4', 'addr:city': 'Graz' };

    expect(readElements({ type: 'way', id: 1, center: { lat: 47, lon: 15 }, tags }).venues).toMatchObject([
      { latitude: 47, address: 'Ringweg 4, Graz', tableCount: null, isIndoor: true },
    ]);
  });

  test('the nodes of a way give its position and are not venues', () => {
    const file = readElements(
      { type: 'way', id: 1, nodes: [2, 3], tags: PITCH_TAGS },
      { type: 'node', id: 2, lat: 47, lon: 15 },
      { type: 'node', id: 3, lat: 47.002, lon: 15 },
    );

    expect(file).toMatchObject({ recordCount: 1, venues: [{ latitude: 47.001 }] });
  });

  test('a result that timed out is refused', () => {
    const text = JSON.stringify({ elements: [], remark: 'runtime error: Query timed out' });

    expect(() => readVenueFile(text)).toThrow(/incomplete/);
  });
});

test('an OpenStreetMap element has the same id in every format, also after it moved', () => {
  const files = [
    readElements({ type: 'node', id: 42, lat: 47, lon: 15, tags: PITCH_TAGS }),
    readFeatures({ id: 'node/42', geometry: { coordinates: [15.1, 47] } }),
    readLines('@type,@id,@lat,@lon', 'node,42,47,15.2'),
    readLines('lat,lon,link', '47,15.3,https://www.openstreetmap.org/node/42'),
  ];

  expect(new Set(files.map((file) => file.venues[0].id)).size).toBe(1);
});
