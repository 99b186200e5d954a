export type HapticIntent = 'point' | 'undo' | 'gameEnd' | 'selection';

export type Haptics = { playFeedback: (intent: HapticIntent) => void };

export type Display = {
  /** Keeps the screen on and allows landscape, until the returned function is called. */
  enterScoreboardMode: () => () => void;
};

export type ExternalLinks = { openUrl: (url: string) => void; openSystemSettings: () => void };

export type DeviceLocale = {
  /** In the user's order of preference. */
  languageCodes: string[];
  countryCode: string | null;
  timeZone: string;
};
