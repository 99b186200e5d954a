import { useLingui } from '@lingui/react/macro';
import { getFirstName, type RatingOutcome } from '@table-tennis/contract';
import { SIDES, type PlayerPosition } from '@table-tennis/scoring';
import { radii } from '@table-tennis/theme';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUserRuntime } from '../../runtime/contexts';
import { Avatar, Card, Column, DisplayText, Icon, Row, Text, Touchable, useColors, useWindowClass } from '../../ui';
import { useFormat } from '../common/useFormat';
import { ProvisionalLabel } from '../players/ProvisionalLabel';
import { HeadToHeadLine } from '../statistics/HeadToHeadLine';
import { findEmptyPosition, getChosenLineup, getSlotPlayer, listPositions, type MatchForm } from './matchForm';

const MAX_FULL_NAME_LENGTH = 15;

type LineupCardProps = { form: MatchForm; outcomes: RatingOutcome[]; onPressSlot: (position: PlayerPosition) => void };

export function LineupCard({ form, outcomes, onPressSlot }: LineupCardProps): ReactNode {
  const { t } = useLingui();
  const { userId } = useUserRuntime();
  const { sideA, sideB } = getChosenLineup(form);
  const otherPlayers = [...sideA, ...sideB].filter((player) => player.userId !== userId);
  const isPlaying = otherPlayers.length < sideA.length + sideB.length;
  const opponentId = form.type === 'singles' && isPlaying ? otherPlayers[0]?.userId : null;
  const winProbability = outcomes.find((outcome) => outcome.side === 'A')?.winProbability;

  return (
    <Card>
      <Column gap={12} justify="center">
        {listPositions(form, 'A').map(({ playerIndex }) => (
          <Row key={playerIndex} gap={30} align="stretch">
            {SIDES.map((side) => (
              <PlayerSlot
                key={side}
                form={form}
                outcomes={outcomes}
                position={{ side, playerIndex }}
                onPressSlot={onPressSlot}
              />
            ))}
          </Row>
        ))}
        <DisplayText aria-hidden size={22} color="textMuted" style={styles.versus}>
          {t({ message: 'VS', comment: 'Short for versus' })}
        </DisplayText>
      </Column>
      {winProbability !== undefined && (
        <Column>
          <WinChance probabilityOfSideA={winProbability} />
          {typeof opponentId === 'string' && <HeadToHeadLine opponentId={opponentId} />}
        </Column>
      )}
      {!isPlaying && findEmptyPosition(form) === undefined && (
        <Text variant="caption" color="textMuted" align="center">{t`You are the umpire of this match.`}</Text>
      )}
    </Card>
  );
}

function PlayerSlot({
  form,
  outcomes,
  position,
  onPressSlot,
}: LineupCardProps & { position: PlayerPosition }): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  const player = getSlotPlayer(form, position);
  const name = player?.name ?? null;
  const { isNarrow } = useWindowClass();
  const shownName = name !== null && (isNarrow || name.length > MAX_FULL_NAME_LENGTH) ? getFirstName(name) : name;
  const outcome = outcomes.find(({ userId }) => userId === player?.userId);
  const sideALabel = form.type === 'doubles' ? t`Choose partner` : t`Choose a player`;
  const emptyLabel = position.side === 'A' ? sideALabel : t`Choose opponent`;

  return (
    <Touchable
      aria-label={name === null ? emptyLabel : t`Change ${name}`}
      onPress={() => onPressSlot(position)}
      style={styles.slot}
    >
      <Avatar
        userId={player?.userId ?? null}
        name={name}
        size={form.type === 'singles' ? 60 : 44}
        ringColor={colors[`side${position.side}`]}
      />
      <Row gap={2} style={styles.name}>
        <Text
          variant="bodyStrong"
          color={name === null ? 'primary' : 'text'}
          align="center"
          numberOfLines={shownName === name ? 2 : 1}
          maxFontSizeMultiplier={1.3}
          style={styles.nameText}
        >
          {shownName ?? emptyLabel}
        </Text>
        {name !== null && <Icon source={ChevronDown} color="primary" size={18} />}
      </Row>
      {(outcome !== undefined || player?.userId === null) && (
        <DisplayText size={20} color="textMuted">
          {outcome?.rating ?? t`Guest`}
        </DisplayText>
      )}
      {outcome !== undefined && <ProvisionalLabel ratedMatchCount={outcome.ratedMatchCount} />}
    </Touchable>
  );
}

function WinChance({ probabilityOfSideA }: { probabilityOfSideA: number }): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  const { formatPercent } = useFormat();
  // Rounded first, so that the two figures add up to 100%.
  const roundedProbability = Math.round(probabilityOfSideA * 100) / 100;
  return (
    <Column accessible gap={4}>
      <Row gap={8}>
        <Text variant="captionStrong">{formatPercent(roundedProbability)}</Text>
        <Row flex={1} gap={3}>
          <View style={[styles.bar, { flex: roundedProbability, backgroundColor: colors.sideA }]} />
          <View style={[styles.bar, { flex: 1 - roundedProbability, backgroundColor: colors.sideB }]} />
        </Row>
        <Text variant="captionStrong">{formatPercent(1 - roundedProbability)}</Text>
      </Row>
      <Text variant="caption" color="textMuted" align="center">{t`Chance to win`}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  versus: { position: 'absolute', alignSelf: 'center' },
  slot: { flex: 1, alignItems: 'center', gap: 2 },
  name: { maxWidth: '100%', marginTop: 2 },
  nameText: { flexShrink: 1 },
  bar: { height: 6, borderRadius: radii.pill },
});
