import type { NotificationKind } from '@table-tennis/contract';

/** 'undecided' means that the system would show its prompt. After 'denied', only the system's settings can allow pushes. */
export type PushPermission = 'undecided' | 'granted' | 'denied';

/** The system shows a push only while the app is in the background. */
export type PushAdapter = {
  /** Never shows a prompt. */
  getPermission: () => Promise<PushPermission>;
  requestPermission: () => Promise<PushPermission>;
  /** Creates or renames Android's notification channels, one for each kind. Call it before `requestPermission`. */
  saveChannels: (names: Record<NotificationKind, string>) => Promise<void>;
  /** Rejects if the push service is unreachable. */
  getToken: () => Promise<string>;
  /** Reports the `data` of each tapped push once, including a tap that started the app. Returns the function that unsubscribes. */
  subscribeToTaps: (onTap: (data: unknown) => void) => () => void;
};
