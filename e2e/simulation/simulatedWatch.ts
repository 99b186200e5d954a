import { randomUUID } from 'node:crypto';
import { createManualClock } from '@table-tennis/client/test';
import { createWatchApp } from '../../apps/mobile/dev/fakes/watchApp';
import { createWatchState } from '../../apps/mobile/dev/fakes/watchState';
import { startRelayCore } from '../../apps/mobile/src/features/watch/relayCore';
import type { Device } from '../sync/device';
import type { Random } from './random';

/** A watch, the phone's real relay, and a link between them that delays, reorders, drops and duplicates. */
export function createSimulatedWatch(phone: Device, userId: string, startMs: number, random: Random) {
  const clock = createManualClock(startMs);
  const enteredEventIds: string[] = [];
  const deliveries: (() => void)[] = [];
  let deliverToPhone: ((text: string) => void) | undefined;

  const app = createWatchApp({
    initialState: createWatchState(randomUUID()),
    clock,
    generateId: randomUUID,
    sendMessage: (text) => deliveries.push(() => deliverToPhone?.(text)),
  });

  function startRelay() {
    return startRelayCore({
      matchStore: phone.store,
      storage: phone.storage,
      clock: phone.clock,
      generateId: randomUUID,
      userId,
      getLanguage: () => 'en',
      isQuotaUsedUp: () => false,
      isWatchForgotten: () => false,
      onError(error) {
        throw error;
      },
      link: {
        sendSnapshot: (text) => void deliveries.push(() => app.receiveSnapshot(text)),
        subscribeToMessages(listener) {
          deliverToPhone = listener;
          return () => (deliverToPhone = undefined);
        },
      },
    });
  }

  let relay = startRelay();
  return {
    clock,
    enteredEventIds,
    /** How many inputs the watch has shown as not counted. */
    getRejectedInputCount: () => app.state.getState().notice?.inputCount ?? 0,
    hasPendingInputs: () => app.state.getState().pendingInputs.length > 0,
    enterInput(action: 'pointA' | 'pointB' | 'undo') {
      if (app.enterInput(action)) enteredEventIds.push(app.state.getState().pendingInputs.at(-1).eventId);
    },
    restartPhone() {
      relay.stop();
      phone.restart();
      relay = startRelay();
    },
    transmitUnreliably() {
      for (let attemptCount = random.getInteger(5); attemptCount > 0 && deliveries.length > 0; attemptCount -= 1) {
        const [deliverMessage] = deliveries.splice(random.getInteger(deliveries.length), 1);
        const outcome = random.chooseKey({ deliver: 6, drop: 2, duplicate: 1 });
        if (outcome !== 'drop') deliverMessage();
        if (outcome === 'duplicate') deliveries.push(deliverMessage);
      }
    },
    transmitReliably() {
      app.sendPendingInputs();
      while (deliveries.length > 0) deliveries.shift()?.();
    },
  };
}
