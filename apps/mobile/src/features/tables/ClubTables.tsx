import { useLingui } from '@lingui/react/macro';
import type { Club } from '@table-tennis/contract';
import type { ReactNode } from 'react';
import { CardList, MessageCard, SectionTitle } from '../../ui';
import { QueryPlaceholder } from '../common/QueryPlaceholder';
import { countFreeTables, type TablesQuery } from './tableQueries';
import { TableRow } from './TableRow';

/** The tables section of the club page. */
export function ClubTables({ club, query }: { club: Club; query: TablesQuery }): ReactNode {
  const { t } = useLingui();
  if (query.data === undefined) return <QueryPlaceholder query={query} errorTitle={t`Couldn’t load the tables`} />;

  const { tables } = query.data;
  if (tables.length === 0) {
    if (club.role !== 'admin') return null;
    return (
      <MessageCard
        title={t`No tables yet`}
        message={t`Each table gets a QR code that players scan to start a match.`}
      />
    );
  }
  return (
    <>
      <SectionTitle title={countFreeTables(tables) < tables.length ? t`Playing now` : t`Tables`} />
      <CardList>
        {tables.map((table) => (
          <TableRow key={table.id} table={table} />
        ))}
      </CardList>
    </>
  );
}
