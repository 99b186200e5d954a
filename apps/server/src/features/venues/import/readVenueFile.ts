import { getSearchWords } from '@table-tennis/contract';
import { parseVenue, type VenueRow } from './parseVenue';
import { readCsvRecords } from './readCsvRecords';
import { readJsonRecords } from './readJsonRecords';
import { getField, NEGATIVE_VALUES } from './sourceRecord';
import { createVenueIndex } from './venueIndex';

const PRIVATE_ACCESS_VALUES = [...NEGATIVE_VALUES, 'residents', 'employees'];
/** Private, privat, privé, privato, privado. */
const PRIVATE_ACCESS_PREFIX = 'priv';

export type VenueFile = {
  recordCount: number;
  /** One for each group of adjacent tables. */
  venues: VenueRow[];
  privateVenueIds: string[];
  skippedRecords: { label: string; cause: string }[];
};

/** Reads GeoJSON, Overpass JSON or CSV. Throws if the file as a whole cannot be read. */
export function readVenueFile(text: string): VenueFile {
  const records = /^\s*[{[]/.test(text) ? readJsonRecords(text) : readCsvRecords(text);
  const file: VenueFile = { recordCount: records.length, venues: [], privateVenueIds: [], skippedRecords: [] };
  const labelByIdentity = new Map<string, string>();

  for (const record of records) {
    const { label } = record;
    const result = parseVenue(record);
    if ('validationError' in result) {
      file.skippedRecords.push({ label, cause: result.validationError });
      continue;
    }

    const { venue } = result;
    const access = getField(record, 'access')?.toLowerCase() ?? '';
    const identity = venue.source === 'openStreetMap' ? venue.id : JSON.stringify([...record.fields]);
    const earlierLabel = labelByIdentity.get(identity);
    if (isPrivateAccess(access)) {
      file.privateVenueIds.push(venue.id);
      file.skippedRecords.push({ label, cause: `access is ${JSON.stringify(access)}` });
    } else if (earlierLabel !== undefined) {
      file.skippedRecords.push({ label, cause: `it repeats ${earlierLabel}` });
    } else {
      labelByIdentity.set(identity, label);
      file.venues.push(venue);
    }
  }
  return { ...file, venues: mergeAdjacentTables(file.venues) };
}

/** `access` can hold several values or a note, such as 'private;customers'. */
function isPrivateAccess(access: string): boolean {
  return getSearchWords(access).some(
    (word) => word.startsWith(PRIVATE_ACCESS_PREFIX) || PRIVATE_ACCESS_VALUES.includes(word),
  );
}

/** Sources often have one record per table. A group keeps its lowest id, whatever the order of the file. */
function mergeAdjacentTables(venues: VenueRow[]): VenueRow[] {
  const index = createVenueIndex();
  const groups: VenueRow[] = [];
  for (const venue of venues.toSorted((first, second) => first.id.localeCompare(second.id))) {
    const group = index.findSameVenue(venue);
    if (group === undefined) {
      const newGroup = { ...venue };
      index.addVenue(newGroup);
      groups.push(newGroup);
    } else {
      group.tableCount = (group.tableCount ?? 1) + (venue.tableCount ?? 1);
      group.name ??= venue.name;
      group.address ??= venue.address;
      group.isIndoor ??= venue.isIndoor;
    }
  }
  return groups;
}
