import { expect, test } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { createFakeBackgroundScoring } from '../../../dev/fakes/backgroundScoring';
import { createWatchHarness, MATCH_DRAFT } from '../../../test/watchHarness';
import { IDLE_TIMEOUT_MS, REMATCH_TIMEOUT_MS, startServiceController } from './serviceController';

/** A phone with a new match. */
function startPhone({ isInForeground = true, deviceIds = ['watch'] } = {}) {
  const { clock, getMatchStore, matchId, scoreOnWatch } = createWatchHarness();
  const matchStore = getMatchStore();
  const appState = createStore(() => ({ isInForeground }));
  const pairedDevices = createStore(() => deviceIds);
  const backgroundScoring = createFakeBackgroundScoring();
  const stopController = startServiceController({
    matchStore,
    pairedDevices,
    adapters: { appState, backgroundScoring, clock },
    getNotification: () => ({ title: 'Title', text: 'Text' }),
  });
  return {
    clock,
    matchStore,
    appState,
    pairedDevices,
    scoreOnWatch,
    stopController,
    endMatch: () => matchStore.endMatch(matchId, { outcome: 'abandoned' }),
    isServiceRunning: () => backgroundScoring.state.getState().serviceNotification !== null,
  };
}

test('the service keeps running when the phone is locked during a match', () => {
  const phone = startPhone();

  phone.appState.setState({ isInForeground: false });

  expect(phone.isServiceRunning()).toBe(true);
});

test('the service waits until a device is paired', () => {
  const phone = startPhone({ deviceIds: [] });
  expect(phone.isServiceRunning()).toBe(false);

  phone.pairedDevices.setState(['button'], true);

  expect(phone.isServiceRunning()).toBe(true);
});

test('the service waits until the app is in the foreground', () => {
  const phone = startPhone({ isInForeground: false });
  phone.scoreOnWatch('A');
  expect(phone.isServiceRunning()).toBe(false);

  phone.appState.setState({ isInForeground: true });

  expect(phone.isServiceRunning()).toBe(true);
});

test.each([
  { idleMs: IDLE_TIMEOUT_MS - 1, isRunning: true },
  { idleMs: IDLE_TIMEOUT_MS, isRunning: false },
])('$idleMs ms after the latest point, isRunning is $isRunning', ({ idleMs, isRunning }) => {
  const phone = startPhone();
  phone.scoreOnWatch('A');

  phone.clock.advanceBy(idleMs);

  expect(phone.isServiceRunning()).toBe(isRunning);
});

test('the service stops when the match ends in the foreground', () => {
  const phone = startPhone();

  phone.endMatch();

  expect(phone.isServiceRunning()).toBe(false);
});

test('the service continues into a rematch on a locked phone', () => {
  const phone = startPhone();
  phone.appState.setState({ isInForeground: false });
  phone.endMatch();
  phone.clock.advanceBy(REMATCH_TIMEOUT_MS - 1);

  phone.matchStore.createMatch(MATCH_DRAFT);
  phone.clock.advanceBy(REMATCH_TIMEOUT_MS);

  expect(phone.isServiceRunning()).toBe(true);
});

test('the service stops on a locked phone if no rematch follows', () => {
  const phone = startPhone();
  phone.appState.setState({ isInForeground: false });
  phone.endMatch();

  phone.clock.advanceBy(REMATCH_TIMEOUT_MS);

  expect(phone.isServiceRunning()).toBe(false);
});

test('the service stops with its controller', () => {
  const phone = startPhone();

  phone.stopController();

  expect(phone.isServiceRunning()).toBe(false);
});
