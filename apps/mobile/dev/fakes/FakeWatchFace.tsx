import type { Side } from '@table-tennis/scoring';
import { darkColors, radii } from '@table-tennis/theme';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { formatSignedNumber, joinDetails } from '../../src/features/common/useFormat';
import type { MatchSnapshot, RejectionReason, WatchAction } from '../../src/features/watch/protocol';
import { Button, DisplayText, Text, Touchable } from '../../src/ui';
import type { WatchApp } from './watchApp';
import { isActionAllowed } from './watchState';

const HINTS = {
  countedTwice: 'Counted twice?',
  changeEnds: 'Change ends',
  timeOut: 'Time-out',
  matchPoint: 'Match point',
  gamePoint: 'Game point',
};

const REJECTION_REASONS: Record<RejectionReason, string> = {
  scoreChanged: 'The score was changed on another device.',
  matchEnded: 'That match was already over.',
  notScoringDevice: 'Another device is keeping score now.',
  tooManyEvents: 'This match can’t take more entries.',
  quotaUsedUp: 'You’ve used this month’s free matches.',
  watchForgotten: 'Pair this watch again on your phone.',
};

type FaceProps = { app: WatchApp; isPhoneReachable: boolean };

/** Imitates the native watch apps' screens, in English only. */
export function FakeWatchFace(props: FaceProps): ReactNode {
  return (
    <View role="group" aria-label="Watch face" style={styles.face}>
      <CurrentScreen {...props} />
    </View>
  );
}

function CurrentScreen({ app, isPhoneReachable }: FaceProps): ReactNode {
  const { snapshot, notice, pendingInputs } = useStore(app.state);
  const match = snapshot?.match;
  if (notice !== null) {
    return (
      <Message title={`Taps not counted: ${notice.inputCount}`} text={REJECTION_REASONS[notice.reason]}>
        <Button isCompact label="OK" onPress={app.dismissNotice} style={styles.pill} />
      </Message>
    );
  }
  if (!match && !isPhoneReachable) return <Message title="Phone out of reach" text="Move closer to your phone." />;
  if (!match) return <Message title="No match yet" text="Start a match on your phone, then score it here." />;

  const status = joinDetails([
    isPhoneReachable ? getStatusText(match) : 'No phone',
    pendingInputs.length > 0 && `${pendingInputs.length} waiting`,
  ]);
  const games = `${match.sideA.gameCount}–${match.sideB.gameCount}`;
  if (match.status === 'complete' || match.status === 'ended') {
    return (
      <Message title={`${match.sideA.name} ${games} ${match.sideB.name}`} text={status}>
        {match.status === 'complete' && <ActionButton app={app} action="confirm" label="Confirm result" />}
        {match.status === 'complete' && <ActionButton app={app} action="undo" label="Undo" />}
        {match.canRematch && <ActionButton app={app} action="rematch" label="Rematch" />}
      </Message>
    );
  }
  return (
    <>
      <DisplayText size={18} align="center">{`Games ${games}`}</DisplayText>
      <View style={styles.halves}>
        <ScoreHalf match={match} side="A" onPress={() => app.enterInput('pointA')} />
        <ScoreHalf match={match} side="B" onPress={() => app.enterInput('pointB')} />
      </View>
      <Text variant="captionStrong" color="warning" align="center" numberOfLines={1} style={styles.status}>
        {status}
      </Text>
      <ActionButton app={app} action="undo" label="Undo" />
    </>
  );
}

function getStatusText(match: MatchSnapshot): string | null {
  if (match.status === 'readOnly') return 'Scored on another device';
  if (match.hint !== null) return HINTS[match.hint];
  if (match.ratingChange !== null) return `Rating ${formatSignedNumber(match.ratingChange)}`;
  return match.isUploadDelayed ? 'Offline – will sync' : null;
}

function Message({ title, text, children }: PropsWithChildren<{ title: string; text: string }>): ReactNode {
  return (
    <View style={styles.message}>
      <DisplayText size={22} align="center">
        {title}
      </DisplayText>
      <Text variant="caption" color="textMuted" align="center">
        {text}
      </Text>
      {children}
    </View>
  );
}

function ScoreHalf({ match, side, onPress }: { match: MatchSnapshot; side: Side; onPress: () => void }): ReactNode {
  const { name, pointCount } = side === 'A' ? match.sideA : match.sideB;
  const backgroundColor = side === 'A' ? darkColors.sideA : darkColors.sideB;
  return (
    <Touchable aria-label={`Point for ${name}`} onPress={onPress} style={[styles.half, { backgroundColor }]}>
      <Text variant="captionStrong" color="onSide" numberOfLines={1}>
        {name}
      </Text>
      <DisplayText size={62} color="onSide">
        {pointCount}
      </DisplayText>
      {match.servingSide === side && <View style={styles.serveMarker} />}
    </Touchable>
  );
}

function ActionButton({ app, action, label }: { app: WatchApp; action: WatchAction; label: string }): ReactNode {
  const isAllowed = useStore(app.state, (state) => isActionAllowed(state, action));
  return (
    <Button
      {...(action === 'undo' && { variant: 'muted', icon: Undo2 })}
      isCompact
      label={label}
      isDisabled={!isAllowed}
      onPress={() => app.enterInput(action)}
      style={styles.pill}
    />
  );
}

const styles = StyleSheet.create({
  face: { height: 244, gap: 2, padding: 10, borderRadius: 40, backgroundColor: 'black' },
  message: { flex: 1, justifyContent: 'center', gap: 8 },
  halves: { flex: 1, flexDirection: 'row', gap: 4 },
  half: { flex: 1, alignItems: 'center', paddingTop: 12, paddingHorizontal: 4, borderRadius: radii.card },
  serveMarker: { width: 13, height: 13, borderRadius: radii.pill, backgroundColor: darkColors.accent },
  status: { height: 18 },
  pill: { borderRadius: radii.pill },
});
