import { useLingui } from '@lingui/react/macro';
import type { PlayerSummary } from '@table-tennis/contract';
import type { ReactNode } from 'react';
import { Avatar, Column, DisplayText, ListRow } from '../../ui';
import { LEVEL_NAMES } from './levels';
import { ProvisionalLabel } from './ProvisionalLabel';

type PlayerRowProps = {
  player: PlayerSummary;
  /** By default, the player's club or level. */
  subtitle?: string;
  /** By default, the player's rating. */
  trailing?: ReactNode;
  onPress?: () => void;
};

export function PlayerRow({ player, subtitle, trailing, onPress }: PlayerRowProps): ReactNode {
  const { t } = useLingui();
  const rating = (
    <Column align="flex-end">
      <DisplayText size={22}>{player.rating}</DisplayText>
      <ProvisionalLabel ratedMatchCount={player.ratedMatchCount} />
    </Column>
  );
  return (
    <ListRow
      leading={<Avatar userId={player.userId} name={player.displayName} />}
      title={player.displayName}
      subtitle={subtitle ?? player.clubName ?? t(LEVEL_NAMES[player.level])}
      trailing={trailing ?? rating}
      hasChevron={false}
      onPress={onPress}
    />
  );
}
