import { msg } from '@lingui/core/macro';
import type { ReadonlyStore } from '@table-tennis/client';
import type { UserContext } from '../../runtime/userRuntime';
import { createSpokenScoreSetting, speakIfEnabled } from './spokenScoreSetting';
import { getUmpireCalls } from './umpireCalls';
import { getUmpirePhrase } from './umpirePhrases';

export type ScoreAnnouncer = {
  isEnabled: ReadonlyStore<boolean>;
  setIsEnabled: (isEnabled: boolean) => void;
  stop: () => void;
};

/** Speaks each change of the score, whichever device entered it, also while no screen is rendered. */
export function startScoreAnnouncer(context: UserContext): ScoreAnnouncer {
  const { adapters, locale, matchStore, storage } = context;
  const setting = createSpokenScoreSetting(storage);

  const stopObservingMatches = matchStore.views.subscribe((views, previousViews) => {
    if (!setting.getState()) return;
    for (const [matchId, view] of views) {
      const calls = getUmpireCalls(previousViews.get(matchId), view);
      speakIfEnabled(
        context,
        calls.map((call) => getUmpirePhrase(locale.getState().i18n, view.match, call)),
      );
    }
  });

  return {
    isEnabled: setting,
    setIsEnabled(isEnabled) {
      setting.setValue(isEnabled);
      // The confirmation lets the player set the volume.
      if (isEnabled) speakIfEnabled(context, [msg`Spoken score is on`]);
      else adapters.speech.stopSpeaking();
    },
    stop: stopObservingMatches,
  };
}
