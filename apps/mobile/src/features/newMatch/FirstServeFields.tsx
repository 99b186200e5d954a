import { useLingui } from '@lingui/react/macro';
import { convertToMatchPlayer } from '@table-tennis/client';
import { getOpposingSide, type Side } from '@table-tennis/scoring';
import type { ReactNode } from 'react';
import { LabeledGroup, SegmentedControl } from '../../ui';
import { getShortSideName } from '../matches/matchPlayers';
import { PartnerChoice } from '../matches/PartnerChoice';
import { findEmptyPosition, getChosenLineup, type MatchForm } from './matchForm';

export function FirstServeFields({
  form,
  onChange,
}: {
  form: MatchForm;
  onChange: (changes: Partial<MatchForm>) => void;
}): ReactNode {
  const { t, i18n } = useLingui();
  const { sideA, sideB } = getChosenLineup(form);
  const lineup = { sideA: sideA.map(convertToMatchPlayer), sideB: sideB.map(convertToMatchPlayer) };
  const getSideLabel = (side: Side): string => getShortSideName(i18n, lineup, side) || t`Opponent`;
  const { firstServe } = form;

  return (
    <>
      <LabeledGroup label={t`First serve`}>
        <SegmentedControl<MatchForm['firstServe']>
          label={t`First serve`}
          options={[
            { value: 'A', label: getSideLabel('A') },
            { value: 'B', label: getSideLabel('B') },
            { value: 'coinToss', label: t`Toss a coin` },
          ]}
          value={firstServe}
          onChange={(value) => onChange({ firstServe: value })}
        />
      </LabeledGroup>
      {form.type === 'doubles' && firstServe !== 'coinToss' && findEmptyPosition(form) === undefined && (
        <>
          <PartnerChoice
            label={t`First server`}
            lineup={lineup}
            value={{ side: firstServe, playerIndex: form.firstServerIndex }}
            onChange={({ playerIndex }) => onChange({ firstServerIndex: playerIndex })}
          />
          <PartnerChoice
            label={t`First receiver`}
            lineup={lineup}
            value={{ side: getOpposingSide(firstServe), playerIndex: form.firstReceiverIndex }}
            onChange={({ playerIndex }) => onChange({ firstReceiverIndex: playerIndex })}
          />
        </>
      )}
    </>
  );
}
