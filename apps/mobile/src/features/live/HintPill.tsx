import { useLingui } from '@lingui/react/macro';
import type { MatchView } from '@table-tennis/client';
import { formatCountdown, getRemainingBreakMs, type MatchHint } from '@table-tennis/scoring';
import { radii } from '@table-tennis/theme';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Copy from 'lucide-react-native/icons/copy';
import Timer from 'lucide-react-native/icons/timer';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  DisplayText,
  Icon,
  Row,
  TextButton,
  useColors,
  useAnnouncement,
  useWindowClass,
  type IconSource,
} from '../../ui';
import { useNowMs } from '../common/time';
import { getShortSideName } from '../matches/matchPlayers';

type HintPillProps = {
  view: MatchView;
  /** Adds a button to 'Counted twice?'. */
  onUndo?: () => void;
};

/** Covers the MatchStrip that contains it, so that a hint never hides a score or takes a tap meant for one. */
export function HintPill({ view: { match, state, isScoringDevice }, onUndo }: HintPillProps): ReactNode {
  const { t, i18n } = useLingui();
  const { hint } = state;

  if (state.suspectedDuplicateEventId !== null) {
    return (
      <Pill icon={Copy} label={t`Counted twice?`}>
        {isScoringDevice && onUndo !== undefined && <TextButton label={t`Undo one`} color="accent" onPress={onUndo} />}
      </Pill>
    );
  }
  if (hint?.type === 'changeEnds') return <Pill icon={ArrowLeftRight} label={t`Change ends`} />;
  if (hint?.type === 'timeOut') {
    const name = getShortSideName(i18n, match, hint.side);
    return <CountdownPill key={hint.eventId} hint={hint} icon={Timer} label={t`Time-out: ${name}`} />;
  }
  if (hint?.type === 'interval' && !isScoringDevice)
    return <CountdownPill key={hint.eventId} hint={hint} icon={ArrowLeftRight} label={t`Change ends`} />;
  return null;
}

type PillProps = PropsWithChildren<{ icon: IconSource; label: string }>;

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

function Pill({ icon, label, children }: PillProps): ReactNode {
  const colors = useColors();
  const { isNarrow } = useWindowClass();
  useAnnouncement(label);
  return (
    <Row gap={8} style={[styles.pill, { backgroundColor: colors.surfaceMuted }]}>
      <Icon source={icon} color="warning" size={20} />
      <DisplayText size={isNarrow ? 19 : 22} numberOfLines={1} style={styles.label}>
        {label}
      </DisplayText>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: { position: 'absolute', inset: 0, paddingHorizontal: 14, borderRadius: radii.pill },
  label: { flex: 1 },
});
