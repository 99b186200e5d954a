import { getFirstName, type RankingEntry } from '@table-tennis/contract';
import { radii } from '@table-tennis/theme';
import { router } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar, Column, DisplayText, HeroCard, Row, Text, Touchable, useWindowClass } from '../../ui';
import { Trend } from './Trend';
import { useEntryLabel } from './useEntryLabel';

type Step = { rank: number; medalColor: string; height: number; avatarSize: number };

const STEPS_FROM_LEFT: Step[] = [
  { rank: 2, medalColor: '#C9D3EA', height: 74, avatarSize: 44 },
  { rank: 1, medalColor: '#FFC94A', height: 88, avatarSize: 54 },
  { rank: 3, medalColor: '#E5A36B', height: 62, avatarSize: 44 },
];

// Darker than heroOverlay, on which a falling trend has a contrast below 4.5:1.
const STEP_COLOR = 'rgba(255, 255, 255, 0.09)';
const MAX_NAME_LINE_LENGTHS = { narrow: 11, regular: 14 };

export const PODIUM_RANK_COUNT = STEPS_FROM_LEFT.length;

/** A step stays empty if `entries` has nobody at its rank. */
export function Podium({ entries }: { entries: RankingEntry[] }): ReactNode {
  return (
    <HeroCard style={styles.card}>
      <Row gap={8} align="flex-end">
        {STEPS_FROM_LEFT.map((step) => {
          const entry = entries.find(({ rank }) => rank === step.rank);
          return (
            <Column key={step.rank} flex={1}>
              {entry === undefined ? <PodiumStep step={step} /> : <PodiumPlayer step={step} entry={entry} />}
            </Column>
          );
        })}
      </Row>
    </HeroCard>
  );
}

/** Automatic wrapping would break a long name inside a word. */
function splitNameIntoLines(displayName: string, maxLineLength: number): string[] {
  if (displayName.length <= maxLineLength) return [displayName];
  const firstName = getFirstName(displayName);
  return [firstName, displayName.slice(firstName.length).trim()].filter(Boolean);
}

function PodiumPlayer({ step, entry }: { step: Step; entry: RankingEntry }): ReactNode {
  const label = useEntryLabel(entry);
  const { isNarrow } = useWindowClass();
  const nameLines = splitNameIntoLines(entry.displayName, MAX_NAME_LINE_LENGTHS[isNarrow ? 'narrow' : 'regular']);
  return (
    <Touchable aria-label={label} onPress={() => router.push(`/players/${entry.userId}`)} style={styles.player}>
      <Column align="center">
        <Avatar userId={entry.userId} name={entry.displayName} size={step.avatarSize} ringColor={step.medalColor} />
      </Column>
      <Column>
        {nameLines.map((line, index) => (
          <Text
            key={index}
            variant="captionStrong"
            color="onHero"
            align="center"
            numberOfLines={nameLines.length === 1 ? 2 : 1}
            maxFontSizeMultiplier={1.2}
          >
            {line}
          </Text>
        ))}
      </Column>
      <PodiumStep step={step} rating={entry.rating}>
        <Trend change={entry.trend} />
      </PodiumStep>
    </Touchable>
  );
}

function PodiumStep({ step, rating, children }: PropsWithChildren<{ step: Step; rating?: number }>): ReactNode {
  const fontSize = useWindowClass().isNarrow ? 20 : 24;
  return (
    <Column align="center" justify="center" style={[styles.step, { minHeight: step.height }]}>
      <Row gap={fontSize / 2}>
        <DisplayText size={fontSize} style={{ color: step.medalColor }}>
          {step.rank}
        </DisplayText>
        {rating !== undefined && (
          <DisplayText size={fontSize} color="onHero">
            {rating}
          </DisplayText>
        )}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 12, paddingTop: 16, paddingBottom: 0 },
  player: { gap: 4 },
  step: { borderTopLeftRadius: radii.button, borderTopRightRadius: radii.button, backgroundColor: STEP_COLOR },
});
