import { useLingui } from '@lingui/react/macro';
import type { Lineup } from '@table-tennis/contract';
import type { PlayerPosition } from '@table-tennis/scoring';
import type { ReactNode } from 'react';
import { LabeledGroup, SegmentedControl } from '../../ui';
import { getShortPlayerName } from './matchPlayers';

const PLAYER_INDEXES = [0, 1] as const;

type PartnerChoiceProps = {
  label: string;
  lineup: Lineup;
  value: PlayerPosition;
  onChange: (player: PlayerPosition) => void;
};

/** Chooses one of the two players of `value.side`. */
export function PartnerChoice({
  label,
  lineup,
  value: { side, playerIndex },
  onChange,
}: PartnerChoiceProps): ReactNode {
  const { i18n } = useLingui();
  return (
    <LabeledGroup label={label}>
      <SegmentedControl
        label={label}
        options={PLAYER_INDEXES.map((index) => ({
          value: index,
          label: getShortPlayerName(i18n, lineup, { side, playerIndex: index }),
        }))}
        value={playerIndex}
        onChange={(index) => onChange({ side, playerIndex: index })}
      />
    </LabeledGroup>
  );
}
