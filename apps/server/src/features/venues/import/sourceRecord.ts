import { normalizeSearchText } from '@table-tennis/contract';

/** One row, feature or element of a venue file, before its values are checked. */
export type SourceRecord = {
  /** Where it is in the file, such as 'row 12'. */
  label: string;
  /** The values that are not empty, by normalized column or tag name. */
  fields: Map<string, string>;
  /** Set if the record's structure is already known to be invalid. */
  validationError?: string;
};

export const NEGATIVE_VALUES = ['no', 'n', 'false', '0', 'nein', 'non'];

/** The accepted column and tag names of each field, in order of preference. */
const FIELD_NAMES = {
  latitude: ['latitude', 'lat', 'breitengrad', 'latitudine', 'latitud'],
  longitude: ['longitude', 'lon', 'lng', 'long', 'längengrad', 'longitudine', 'longitud'],
  name: ['name', 'venue', 'venue name', 'objektname', 'bezeichnung', 'nom', 'nome', 'nombre'],
  tableCount: ['tables', 'table count', 'number of tables', 'count', 'tische', 'nombre tables', 'tavoli', 'mesas'],
  address: ['address', 'addr:full', 'adresse', 'indirizzo', 'dirección'],
  street: ['addr:street', 'street', 'straße'],
  houseNumber: ['addr:housenumber', 'house number', 'hausnummer'],
  city: ['addr:city', 'city', 'stadt', 'ville', 'comune', 'ciudad'],
  indoor: ['indoor', 'is indoor'],
  access: ['access', 'zugang', 'accès', 'accesso', 'acceso'],
  leisure: ['leisure'],
  building: ['building'],
  osmType: ['osm type', 'type'],
  osmId: ['osm id', 'id'],
};

type FieldName = keyof typeof FIELD_NAMES;

const KEYS_BY_FIELD = new Map(Object.entries(FIELD_NAMES).map(([field, names]) => [field, names.map(normalizeKey)]));

/** 'Table count', 'table_count' and 'tableCount' are the same column, and so are '@lat' and 'Lat'. */
export function normalizeKey(name: string): string {
  return normalizeSearchText(name).replaceAll(' ', '');
}

export function getFieldKeys(field: FieldName): string[] {
  return KEYS_BY_FIELD.get(field) ?? [];
}

export function isFieldKey(key: string): boolean {
  return [...KEYS_BY_FIELD.values()].some((keys) => keys.includes(key));
}

export function getField({ fields }: SourceRecord, field: FieldName): string | undefined {
  const key = getFieldKeys(field).find((candidate) => fields.has(candidate));
  return key === undefined ? undefined : fields.get(key);
}
