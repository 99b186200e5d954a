import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ColorSchemeScope } from '../../ui';
import { useHasDelayElapsed } from '../common/time';
import { MatchLoader } from '../matches/MatchLoader';
import { ResultScreen } from '../result/ResultScreen';
import { Scoreboard } from './Scoreboard';
import { GUARD_DURATION_MS, useTapThroughGuard } from './useTapThroughGuard';

/** Live scoring turns into Result when the match ends, on whichever device that happens. */
export function LiveMatchScreen(): ReactNode {
  const { startGuard, isGuardActive } = useTapThroughGuard();
  return (
    <MatchLoader>
      {(view) =>
        view.hasEnded ? (
          <GuardedView isGuardActive={isGuardActive}>
            <ResultScreen key={view.match.id} view={view} />
          </GuardedView>
        ) : (
          <View style={styles.screen} onTouchEnd={startGuard}>
            <ColorSchemeScope scheme="dark">
              <Scoreboard key={view.match.id} view={view} />
            </ColorSchemeScope>
          </View>
        )
      }
    </MatchLoader>
  );
}

/** Briefly ignores touches if a tap mounted it: 'Rematch' appears at the position of 'Confirm result'. */
function GuardedView({ isGuardActive, children }: PropsWithChildren<{ isGuardActive: () => boolean }>): ReactNode {
  const [wasMountedByTap] = useState(isGuardActive);
  const acceptsTaps = useHasDelayElapsed(GUARD_DURATION_MS) || !wasMountedByTap;
  return (
    <View collapsable={false} style={[styles.screen, !acceptsTaps && styles.guarded]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  guarded: { pointerEvents: 'box-only' },
});
