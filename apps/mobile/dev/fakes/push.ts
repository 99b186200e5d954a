import type { PushAdapter, PushPermission } from '../../src/adapters/push';

export type FakePush = PushAdapter & {
  token: string;
  /** Sets the permission, and the answer to the system's prompt while it is 'undecided'. */
  setPermission: (permission: PushPermission, promptAnswer?: PushPermission) => void;
  getPromptCount: () => number;
  /** A tap without a subscriber is kept for the next one, as when it starts the app. */
  tapPush: (data: unknown) => void;
};

export function createFakePush(): FakePush {
  const token = `ExponentPushToken[${Math.random().toString(36).slice(2)}]`;
  const unreportedTaps: unknown[] = [];
  let permission: PushPermission = 'undecided';
  let promptAnswer: PushPermission = 'granted';
  let promptCount = 0;
  let tapListener: ((data: unknown) => void) | null = null;

  return {
    token,
    getPermission: () => Promise.resolve(permission),
    requestPermission() {
      if (permission === 'undecided') {
        promptCount += 1;
        permission = promptAnswer;
      }
      return Promise.resolve(permission);
    },
    saveChannels: () => Promise.resolve(),
    getToken: () => Promise.resolve(token),
    subscribeToTaps(onTap) {
      tapListener = onTap;
      for (const data of unreportedTaps.splice(0)) onTap(data);
      return () => {
        tapListener = null;
      };
    },
    setPermission(newPermission, newPromptAnswer = 'granted') {
      permission = newPermission;
      promptAnswer = newPromptAnswer;
    },
    getPromptCount: () => promptCount,
    tapPush(data) {
      if (tapListener === null) unreportedTaps.push(data);
      else tapListener(data);
    },
  };
}
