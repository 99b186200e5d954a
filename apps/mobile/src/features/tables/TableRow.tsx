import { useLingui } from '@lingui/react/macro';
import type { ClubTable } from '@table-tennis/contract';
import { formatScore } from '@table-tennis/scoring';
import type { ReactNode } from 'react';
import { Badge, DisplayText, ListRow } from '../../ui';
import { joinDetails } from '../common/useFormat';
import { getSideName } from '../matches/matchPlayers';
import { TableTile } from './TableTile';

/** A table with its live score, or marked as free. */
export function TableRow({ table }: { table: ClubTable }): ReactNode {
  const { t, i18n } = useLingui();
  const { label, liveMatch } = table;
  if (liveMatch === null) {
    return (
      <ListRow
        leading={<TableTile table={table} />}
        title={label}
        trailing={<Badge tone="positive" label={t({ message: 'Free', context: 'table' })} />}
      />
    );
  }

  const gamesWon = formatScore(liveMatch.gamesWon, 'A', i18n.locale);
  return (
    <ListRow
      leading={<TableTile table={table} />}
      title={`${getSideName(i18n, liveMatch, 'A')} – ${getSideName(i18n, liveMatch, 'B')}`}
      subtitle={joinDetails([label, t`Games ${gamesWon}`])}
      trailing={<DisplayText size={26}>{formatScore(liveMatch.currentGame, 'A', i18n.locale)}</DisplayText>}
    />
  );
}
