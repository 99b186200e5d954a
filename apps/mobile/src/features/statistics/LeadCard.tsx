import { useLingui } from '@lingui/react/macro';
import type { MatchView } from '@table-tennis/client';
import { findComebackScore, formatScore, getGameLeads, getGameWinner } from '@table-tennis/scoring';
import { useState, type ReactNode } from 'react';
import { useUserRuntime } from '../../runtime/contexts';
import { Card, Column, Row, SegmentedControl, Text } from '../../ui';
import { findOwnSide, getShortSideName } from '../matches/matchPlayers';
import { LeadChart } from './LeadChart';
import { SideLabel } from './SideLabel';

/** The lead after each point of one game; at first, of the last one. */
export function LeadCard({ view: { match, state } }: { view: MatchView }): ReactNode {
  const { t, i18n } = useLingui();
  const ownSide = findOwnSide(match, useUserRuntime().userId);
  const [selectedGameIndex, setSelectedGameIndex] = useState<number | null>(null);
  const playedGames = state.games.filter((game) => game.a + game.b > 0);
  const gameIndex = selectedGameIndex ?? playedGames.length - 1;
  const gameNumber = gameIndex + 1;

  function describeGame(): string {
    const game = playedGames[gameIndex] ?? { a: 0, b: 0 };
    const winningSide = getGameWinner(game);
    const score = formatScore(game, winningSide ?? 'A', i18n.locale);
    if (winningSide === null) return t`Play stopped at ${score}.`;

    const name = getShortSideName(i18n, match, winningSide);
    const comebackScore = findComebackScore(state, gameIndex);
    if (comebackScore === null)
      return winningSide === ownSide ? t`You won this game ${score}.` : t`This game went to ${name}, ${score}.`;
    const deficit = formatScore(comebackScore, winningSide, i18n.locale);
    return winningSide === ownSide
      ? t`You came back from ${deficit} to win ${score}.`
      : t`A comeback by ${name}, from ${deficit} to ${score}.`;
  }

  return (
    <Card>
      <Row justify="space-between" style={{ flexWrap: 'wrap', columnGap: 12 }}>
        <Text role="heading" variant="heading">{t`Point by point`}</Text>
        <Text variant="caption" color="textMuted">{t`Lead in game ${gameNumber}`}</Text>
      </Row>
      {playedGames.length > 1 && (
        <SegmentedControl
          label={t`Games`}
          options={playedGames.map((_game, index) => ({ value: index, label: String(index + 1) }))}
          value={gameIndex}
          onChange={setSelectedGameIndex}
        />
      )}
      <Column gap={6}>
        <SideLabel side="A" name={getShortSideName(i18n, match, 'A')} />
        <LeadChart leads={getGameLeads(state, gameIndex)} />
        <SideLabel side="B" name={getShortSideName(i18n, match, 'B')} />
      </Column>
      <Text variant="caption" color="textMuted">
        {describeGame()}
      </Text>
    </Card>
  );
}
