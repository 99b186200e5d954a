import { useLingui } from '@lingui/react/macro';
import type { MatchView } from '@table-tennis/client';
import { formatCountdown, getRemainingBreakMs, type MatchHint } from '@table-tennis/scoring';
import { radii, sizes } from '@table-tennis/theme';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Copy from 'lucide-react-native/icons/copy';
import Timer from 'lucide-react-native/icons/timer';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DisplayText, Icon, Row, TextButton, useColors, useIosAnnouncement, type IconSource } from '../../ui';
import { useNowMs } from '../common/time';
import { getShortSideName } from '../matches/matchPlayers';

/** Floats over the scoreboard and lets taps through, so that a hint never blocks scoring. */
export function HintPill({
  view,
  isLandscape,
  onUndo,
}: {
  view: MatchView;
  isLandscape: boolean;
  onUndo: () => void;
}): ReactNode {
  return (
    <View style={[styles.overlay, !isLandscape && !view.isScoringDevice && styles.aboveTakeoverButton]}>
      <CurrentHint view={view} onUndo={onUndo} isFullWidth={!isLandscape} />
    </View>
  );
}

function CurrentHint({
  view: { match, state, isScoringDevice },
  onUndo,
  isFullWidth,
}: {
  view: MatchView;
  onUndo: () => void;
  isFullWidth: boolean;
}): ReactNode {
  const { t, i18n } = useLingui();
  const { hint } = state;

  if (state.suspectedDuplicateEventId !== null) {
    return (
      <Pill icon={Copy} label={t`Counted twice?`} isFullWidth={isFullWidth}>
        {isScoringDevice && <TextButton label={t`Undo one`} color="accent" onPress={onUndo} />}
      </Pill>
    );
  }
  if (hint?.type === 'changeEnds')
    return <Pill icon={ArrowLeftRight} label={t`Change ends`} isFullWidth={isFullWidth} />;
  if (hint?.type === 'timeOut') {
    const name = getShortSideName(i18n, match, hint.side);
    return (
      <CountdownPill
        key={hint.eventId}
        hint={hint}
        icon={Timer}
        label={t`Time-out: ${name}`}
        isFullWidth={isFullWidth}
      />
    );
  }
  if (hint?.type === 'interval' && !isScoringDevice) {
    return (
      <CountdownPill
        key={hint.eventId}
        hint={hint}
        icon={ArrowLeftRight}
        label={t`Change ends`}
        isFullWidth={isFullWidth}
      />
    );
  }
  return null;
}

type PillProps = PropsWithChildren<{ icon: IconSource; label: string; isFullWidth: boolean }>;

function CountdownPill({ hint, ...pillProps }: PillProps & { hint: MatchHint }): ReactNode {
  const remainingMs = getRemainingBreakMs(hint, useNowMs(500));
  if (remainingMs === 0) return null;
  return (
    <Pill {...pillProps}>
      <DisplayText role="timer" size={24}>
        {formatCountdown(remainingMs)}
      </DisplayText>
    </Pill>
  );
}

function Pill({ icon, label, isFullWidth, children }: PillProps): ReactNode {
  const colors = useColors();
  useIosAnnouncement(label);
  return (
    <Row gap={12} style={[styles.pill, isFullWidth && styles.fullWidth, { backgroundColor: colors.surfaceMuted }]}>
      <Row gap={8} aria-live="polite" style={styles.label}>
        <Icon source={icon} color="warning" size={20} />
        <DisplayText size={22} numberOfLines={1} style={styles.label}>
          {label}
        </DisplayText>
      </Row>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  aboveTakeoverButton: { bottom: sizes.buttonHeight + sizes.cardGap },
  pill: {
    maxWidth: '100%',
    height: sizes.touchTarget,
    paddingHorizontal: 16,
    borderRadius: radii.pill,
    pointerEvents: 'box-none',
  },
  fullWidth: { alignSelf: 'stretch' },
  label: { flexGrow: 1, flexShrink: 1, pointerEvents: 'none' },
});
