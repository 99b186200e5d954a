import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ColorSchemeScope } from '../../ui';
import { MatchLoader } from '../matches/MatchLoader';
import { ResultScreen } from '../result/ResultScreen';
import { Scoreboard } from './Scoreboard';
import { useTapThroughGuard } from './useTapThroughGuard';

/** Live scoring turns into Result when the match ends, on whichever device that happens. */
export function LiveMatchScreen(): ReactNode {
  // Both share the guard, because 'Rematch' appears at the position of 'Confirm result'.
  const tapThroughGuard = useTapThroughGuard();
  return (
    <MatchLoader>
      {(view) =>
        view.hasEnded ? (
          <View style={{ flex: 1 }} onStartShouldSetResponderCapture={tapThroughGuard.isGuardActive}>
            <ResultScreen key={view.match.id} view={view} />
          </View>
        ) : (
          <ColorSchemeScope scheme="dark">
            <Scoreboard key={view.match.id} view={view} tapThroughGuard={tapThroughGuard} />
          </ColorSchemeScope>
        )
      }
    </MatchLoader>
  );
}
