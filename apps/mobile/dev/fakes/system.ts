import type { Display, ExternalLinks, HapticIntent, Haptics } from '../../src/adapters/system';

export type FakeHaptics = Haptics & { playedIntents: HapticIntent[] };

export function createFakeHaptics(): FakeHaptics {
  const playedIntents: HapticIntent[] = [];
  return { playedIntents, playFeedback: (intent) => void playedIntents.push(intent) };
}

export type FakeDisplay = Display & { isInScoreboardMode: () => boolean };

export function createFakeDisplay(): FakeDisplay {
  let requestCount = 0;
  return {
    enterScoreboardMode() {
      requestCount += 1;
      return () => {
        requestCount -= 1;
      };
    },
    isInScoreboardMode: () => requestCount > 0,
  };
}

export type FakeExternalLinks = ExternalLinks & { openedUrls: string[] };

export function createFakeExternalLinks(): FakeExternalLinks {
  const openedUrls: string[] = [];
  return {
    openedUrls,
    openUrl: (url) => void openedUrls.push(url),
    openSystemSettings: () => void openedUrls.push('app-settings:'),
  };
}
