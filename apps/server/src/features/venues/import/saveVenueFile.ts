import { isDeepStrictEqual } from 'node:util';
import { getVenueSearchText } from '@table-tennis/contract';
import { sql } from 'kysely';
import type { Database } from '../../../database/connection';
import { runTransaction } from '../../../database/transactions';
import type { VenueRow } from './parseVenue';
import type { VenueFile } from './readVenueFile';
import { createVenueIndex } from './venueIndex';

type ImportCounts = { addedCount: number; updatedCount: number; unchangedCount: number; removedCount: number };

/** Stores the whole file or nothing. Saving the same file again changes no row. */
export function saveVenueFile(db: Database, file: VenueFile, now: Date): Promise<ImportCounts> {
  return runTransaction(db, async (transaction) => {
    const removedCount = await removePrivateVenues(transaction, file, now);
    const findStoredVenue = await loadStoredVenues(transaction, file);

    const counts = { addedCount: 0, updatedCount: 0, unchangedCount: 0, removedCount };
    const changedVenueById = new Map<string, VenueRow>();
    for (const venue of file.venues) {
      const storedVenue = findStoredVenue(venue);
      if (storedVenue === undefined) {
        changedVenueById.set(venue.id, venue);
        counts.addedCount += 1;
        continue;
      }

      const currentVenue = changedVenueById.get(storedVenue.id) ?? storedVenue;
      const mergedVenue = mergeVenue(currentVenue, venue);
      if (isDeepStrictEqual(mergedVenue, currentVenue)) {
        counts.unchangedCount += 1;
      } else {
        changedVenueById.set(mergedVenue.id, mergedVenue);
        counts.updatedCount += 1;
      }
    }

    await upsertVenues(transaction, [...changedVenueById.values()]);
    return counts;
  });
}

async function removePrivateVenues(db: Database, file: VenueFile, now: Date): Promise<number> {
  const publicIds = new Set(file.venues.map(({ id }) => id));
  const privateIds = file.privateVenueIds.filter((id) => !publicIds.has(id));
  const { numUpdatedRows } = await db
    .updateTable('venues')
    .set({ removedAt: now })
    .where(sql<boolean>`id = ANY (${privateIds})`)
    .where('removedAt', 'is', null)
    .executeTakeFirstOrThrow();
  return Number(numUpdatedRows);
}

/** Returns a function that finds the stored counterpart of a venue of `file`: by id, or else by position and name. */
async function loadStoredVenues(db: Database, file: VenueFile): Promise<(venue: VenueRow) => VenueRow | undefined> {
  const rows = await db
    .selectFrom('venues')
    .select(['id', 'name', 'address', 'latitude', 'longitude', 'tableCount', 'isIndoor', 'source'])
    .orderBy('id')
    .execute();

  const fileIds = new Set(file.venues.map(({ id }) => id));
  const privateIds = new Set(file.privateVenueIds);
  const venueById = new Map<string, VenueRow>();
  const otherVenues = createVenueIndex();
  // Removed venues are included, so that a record with another id does not add them again.
  for (const venue of rows) {
    if (fileIds.has(venue.id)) venueById.set(venue.id, venue);
    else if (!privateIds.has(venue.id)) otherVenues.addVenue(venue);
  }
  return (venue) => venueById.get(venue.id) ?? otherVenues.findSameVenue(venue);
}

/** A venue's own record replaces its values. A record from another source only fills in what is unknown. */
function mergeVenue(storedVenue: VenueRow, importedVenue: VenueRow): VenueRow {
  if (storedVenue.source === 'club') return storedVenue;
  if (storedVenue.id === importedVenue.id) return fillUnknownFields(importedVenue, storedVenue);
  return fillUnknownFields(storedVenue, importedVenue);
}

function fillUnknownFields(venue: VenueRow, fallback: VenueRow): VenueRow {
  return {
    ...venue,
    name: venue.name ?? fallback.name,
    address: venue.address ?? fallback.address,
    tableCount: venue.tableCount ?? fallback.tableCount,
    isIndoor: venue.isIndoor ?? fallback.isIndoor,
  };
}

async function upsertVenues(db: Database, venues: VenueRow[]): Promise<void> {
  const rows = venues.map((venue) => ({ ...venue, searchText: getVenueSearchText(venue) }));
  await sql`
    INSERT INTO venues (id, name, address, latitude, longitude, table_count, is_indoor, source, search_text)
    SELECT * FROM json_to_recordset(${JSON.stringify(rows)}) AS imported (
      id uuid, name text, address text, latitude double precision, longitude double precision,
      "tableCount" integer, "isIndoor" boolean, source venue_source, "searchText" text
    )
    ON CONFLICT (id) DO UPDATE SET
      name = excluded.name, address = excluded.address, latitude = excluded.latitude, longitude = excluded.longitude,
      table_count = excluded.table_count, is_indoor = excluded.is_indoor, search_text = excluded.search_text
  `.execute(db);
}
