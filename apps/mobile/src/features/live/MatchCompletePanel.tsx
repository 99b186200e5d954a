import { useLingui } from '@lingui/react/macro';
import type { MatchView } from '@table-tennis/client';
import { formatScore, type Side } from '@table-tennis/scoring';
import type { ReactNode } from 'react';
import { Button, Column, DisplayText, Text, useWindowClass } from '../../ui';
import { getShortSideName } from '../matches/matchPlayers';
import { ScoreTable } from '../matches/ScoreTable';
import { ScoreboardPanel } from './ScoreboardPanel';
import { UndoLastPointButton } from './UndoLastPointButton';
import type { ScoringActions } from './useScoringActions';

export function MatchCompletePanel({
  view: { match, state },
  winningSide,
  actions,
}: {
  view: MatchView;
  winningSide: Side;
  actions: ScoringActions;
}): ReactNode {
  const { t, i18n } = useLingui();
  const { isLandscape } = useWindowClass();
  const winnerName = getShortSideName(i18n, match, winningSide);
  const score = formatScore(state.gamesWon, winningSide, i18n.locale);

  return (
    <ScoreboardPanel>
      <Column gap={2} align="center">
        <Text variant="label" color="textMuted">{t`Game and match`}</Text>
        <DisplayText role="heading" size={40} align="center">
          {match.type === 'singles'
            ? t`${winnerName} wins ${score}`
            : t({ message: `${winnerName} win ${score}`, comment: 'The winners are a pair' })}
        </DisplayText>
      </Column>
      {!isLandscape && <ScoreTable match={{ ...match, winningSide }} />}
      <Button label={t`Confirm result`} onPress={() => actions.endMatch({ outcome: 'completed' })} />
      <UndoLastPointButton state={state} actions={actions} />
    </ScoreboardPanel>
  );
}
