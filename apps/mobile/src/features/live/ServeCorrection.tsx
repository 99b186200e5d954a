import { useLingui } from '@lingui/react/macro';
import type { MatchView } from '@table-tennis/client';
import { SIDES, type ServeOrderInput } from '@table-tennis/scoring';
import type { ReactNode } from 'react';
import { SegmentedControl, Text, useAnnouncement } from '../../ui';
import { getShortPlayerName, getShortSideName } from '../matches/matchPlayers';
import { PartnerChoice } from '../matches/PartnerChoice';
import type { ScoringActions } from './useScoringActions';

/** Sets who served at 0–0 of the current game. Each choice applies at once. */
export function ServeCorrection({
  view: { match, state },
  actions,
}: {
  view: MatchView;
  actions: ScoringActions;
}): ReactNode {
  const { t, i18n } = useLingui();
  const gameIndex = state.games.length - 1;
  const { servingPlayer, receivingPlayer } = state.rallies.find((rally) => rally.gameIndex === gameIndex) ?? state;
  const serverName = getShortPlayerName(i18n, match, state.servingPlayer);
  const receiverName = getShortPlayerName(i18n, match, state.receivingPlayer);
  const nextServiceText = t`Now ${serverName} serves to ${receiverName}.`;
  useAnnouncement(nextServiceText);

  function recordServeOrder(order: Pick<ServeOrderInput, 'servingPlayer' | 'receivingPlayer'>): void {
    actions.recordInput({ type: 'serveOrder', gameIndex, ...order });
  }

  return (
    <>
      <Text color="textMuted">{t`Who served first in this game? The points stand.`}</Text>
      <SegmentedControl
        label={t`First serve`}
        options={SIDES.map((side) => ({ value: side, label: getShortSideName(i18n, match, side) }))}
        value={servingPlayer.side}
        onChange={(side) => recordServeOrder({ servingPlayer: { side, playerIndex: 0 } })}
      />
      {match.type === 'doubles' && (
        <>
          <PartnerChoice
            label={t`First server`}
            lineup={match}
            value={servingPlayer}
            onChange={(player) => recordServeOrder({ servingPlayer: player })}
          />
          <PartnerChoice
            label={t`First receiver`}
            lineup={match}
            value={receivingPlayer}
            onChange={(player) => recordServeOrder({ servingPlayer, receivingPlayer: player })}
          />
        </>
      )}
      <Text variant="bodyStrong">{nextServiceText}</Text>
    </>
  );
}
