import { useLingui } from '@lingui/react/macro';
import type { MatchView } from '@table-tennis/client';
import { formatCountdown, formatScore, getRemainingBreakMs, type MatchHint } from '@table-tennis/scoring';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useState, type ReactNode } from 'react';
import { Button, Column, DisplayText, IconTile, Row, Text, useWindowClass } from '../../ui';
import { useNowMs } from '../common/time';
import { getShortPlayerName, getShortSideName } from '../matches/matchPlayers';
import { PartnerChoice } from '../matches/PartnerChoice';
import { ScoreboardPanel } from './ScoreboardPanel';
import { UndoLastPointButton } from './UndoLastPointButton';
import type { ScoringActions } from './useScoringActions';

/** The minute between two games. The next point, a swipe or the end of the countdown dismisses it. */
export function IntervalPanel({
  view: { match, state },
  hint,
  actions,
}: {
  view: MatchView;
  hint: MatchHint;
  actions: ScoringActions;
}): ReactNode {
  const { t, i18n } = useLingui();
  const { isNarrow, isLandscape } = useWindowClass();
  const [isDismissed, setIsDismissed] = useState(false);
  const remainingMs = getRemainingBreakMs(hint, useNowMs(500));
  const lastRally = state.rallies.at(-1);
  if (isDismissed || remainingMs === 0 || lastRally === undefined) return null;

  const gameNumber = state.games.length;
  const winnerName = getShortSideName(i18n, match, lastRally.winningSide);
  const score = formatScore(lastRally.scoreAfter, lastRally.winningSide, i18n.locale);
  const serverName = getShortPlayerName(i18n, match, state.servingPlayer);
  const receiverName = getShortPlayerName(i18n, match, state.receivingPlayer);
  const serviceText = t`${serverName} serves to ${receiverName}.`;
  const startButton = <Button label={t`Start game ${gameNumber}`} onPress={() => setIsDismissed(true)} />;

  return (
    <ScoreboardPanel onSwipeDown={() => setIsDismissed(true)}>
      <Row gap={12}>
        {!isNarrow && <IconTile source={ArrowLeftRight} size={52} />}
        <Column flex={1}>
          <DisplayText role="heading" size={28}>{t`Change ends`}</DisplayText>
          <Text variant="caption" color="textMuted">{t`Game to ${winnerName}, ${score}`}</Text>
        </Column>
        <DisplayText role="timer" size={40}>
          {formatCountdown(remainingMs)}
        </DisplayText>
      </Row>
      {match.type === 'doubles' && (
        <PartnerChoice
          label={t`Who serves first?`}
          lineup={match}
          value={state.servingPlayer}
          onChange={(servingPlayer) =>
            actions.recordInput({ type: 'serveOrder', gameIndex: gameNumber - 1, servingPlayer })
          }
        />
      )}
      {isLandscape ? (
        <Row gap={12}>
          <Text color="textMuted" style={{ flex: 1 }}>
            {serviceText}
          </Text>
          <Column flex={1}>{startButton}</Column>
        </Row>
      ) : (
        <>
          <Text color="textMuted">{serviceText}</Text>
          {startButton}
          <UndoLastPointButton state={state} actions={actions} />
        </>
      )}
    </ScoreboardPanel>
  );
}
