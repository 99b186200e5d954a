import type { ReactNode } from 'react';
import { ColorSchemeScope } from '../../ui';
import { MatchLoader } from '../matches/MatchLoader';
import { ResultScreen } from '../result/ResultScreen';
import { Scoreboard } from './Scoreboard';

/** Live scoring turns into Result when the match ends, on whichever device that happens. */
export function LiveMatchScreen(): ReactNode {
  return (
    <MatchLoader>
      {(view) =>
        view.hasEnded ? (
          <ResultScreen key={view.match.id} view={view} />
        ) : (
          <ColorSchemeScope scheme="dark">
            <Scoreboard key={view.match.id} view={view} />
          </ColorSchemeScope>
        )
      }
    </MatchLoader>
  );
}
