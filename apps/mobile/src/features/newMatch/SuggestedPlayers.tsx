import { useLingui } from '@lingui/react/macro';
import type { DraftPlayer } from '@table-tennis/client';
import { getFirstName } from '@table-tennis/contract';
import { sizes } from '@table-tennis/theme';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Avatar, LabeledGroup, Text, Touchable } from '../../ui';
import { getPlayerKey, usePlayerSuggestions } from '../players/usePlayerSuggestions';
import { getChosenLineup, isSamePlayer, type MatchForm } from './matchForm';

const MAX_SUGGESTION_COUNT = 10;

/** Fills the next empty position with one tap. */
export function SuggestedPlayers({
  form,
  onSelect,
}: {
  form: MatchForm;
  onSelect: (player: DraftPlayer) => void;
}): ReactNode {
  const { t } = useLingui();
  const { sideA, sideB } = getChosenLineup(form);
  const players = usePlayerSuggestions()
    .filter((player) => ![...sideA, ...sideB].some((chosenPlayer) => isSamePlayer(chosenPlayer, player)))
    .slice(0, MAX_SUGGESTION_COUNT);
  if (players.length === 0) return null;

  return (
    <LabeledGroup label={t`Suggested players`}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scroller}
        contentContainerStyle={styles.content}
      >
        {players.map(({ userId, name }) => (
          <Touchable
            key={getPlayerKey({ userId, name })}
            aria-label={t`Add ${name}`}
            onPress={() => onSelect({ userId, name })}
            style={styles.player}
          >
            <Avatar userId={userId} name={name} size={48} />
            <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {getFirstName(name)}
            </Text>
          </Touchable>
        ))}
      </ScrollView>
    </LabeledGroup>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -sizes.screenMargin },
  content: { gap: 4, paddingHorizontal: 8 },
  player: { width: 64, alignItems: 'center', gap: 4 },
});
