import { useLingui } from '@lingui/react/macro';
import { getFirstName, type Match } from '@table-tennis/contract';
import { getOpposingSide } from '@table-tennis/scoring';
import { joinDetails, useFormat } from '../common/useFormat';
import { getShortSideName } from './matchPlayers';

/** Returns the first name of a player or of the umpire. */
export function findParticipantName(match: Match, userId: string | null): string | null {
  if (userId === null) return null;
  const name = [...match.sideA, ...match.sideB].find((player) => player.userId === userId)?.name ?? match.umpireName;
  return name === null ? null : getFirstName(name);
}

/** How an ended match went, such as '31 min · Table 3 · TTC Isartal', with who retired or abandoned it. */
export function useMatchSummary(match: Match): string {
  const { t, i18n } = useLingui();
  const { formatDuration } = useFormat();

  function describeEarlyEnding(): string | null {
    if (match.outcome === 'retired' && match.winningSide !== null) {
      const name = getShortSideName(i18n, match, getOpposingSide(match.winningSide));
      return t`Retirement by ${name}`;
    }
    const name = findParticipantName(match, match.endedByUserId);
    return match.outcome === 'abandoned' && name !== null ? t`Abandoned by ${name}` : null;
  }

  return joinDetails([
    describeEarlyEnding(),
    match.durationSeconds ? formatDuration(match.durationSeconds) : null,
    match.table?.label,
    match.table?.clubName,
  ]);
}
