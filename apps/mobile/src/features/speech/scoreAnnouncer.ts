import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { ReadonlyStore } from '@table-tennis/client';
import * as v from 'valibot';
import { createPersistedStore } from '../../runtime/persistedStore';
import type { UserContext } from '../../runtime/userRuntime';
import { getUmpireCalls } from './umpireCalls';
import { getUmpirePhrase } from './umpirePhrases';

export type ScoreAnnouncer = {
  isEnabled: ReadonlyStore<boolean>;
  setIsEnabled: (isEnabled: boolean) => void;
  /** Does nothing while the spoken score is off. */
  speakPhrases: (phrases: MessageDescriptor[]) => void;
  stop: () => void;
};

/** Speaks each change of the score, whichever device entered it, also while no screen is rendered. */
export function startScoreAnnouncer({ adapters, locale, matchStore, storage }: UserContext): ScoreAnnouncer {
  const setting = createPersistedStore(storage, 'isSpokenScoreEnabled', { schema: v.boolean(), migrations: [] }, false);

  function speakPhrases(phrases: MessageDescriptor[]): void {
    if (phrases.length === 0 || !setting.getState()) return;
    const { i18n, language } = locale.getState();
    // A semicolon gives a pause. After a number, a full stop would make it an ordinal in German.
    adapters.speech.speakText(phrases.map((phrase) => i18n._(phrase)).join('; '), language);
  }

  const stopObservingMatches = matchStore.views.subscribe((views, previousViews) => {
    for (const [matchId, view] of views) {
      const calls = getUmpireCalls(previousViews.get(matchId), view);
      speakPhrases(calls.map((call) => getUmpirePhrase(locale.getState().i18n, view.match, call)));
    }
  });

  return {
    isEnabled: setting,
    setIsEnabled(isEnabled) {
      setting.setValue(isEnabled);
      // The confirmation lets the player set the volume.
      if (isEnabled) speakPhrases([msg`Spoken score is on`]);
      else adapters.speech.stopSpeaking();
    },
    speakPhrases,
    stop: stopObservingMatches,
  };
}
