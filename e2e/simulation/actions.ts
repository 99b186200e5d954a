import { recordButtonPress } from '../../apps/mobile/src/features/buttons/recordButtonPress';
import { createUartDecoder } from '../../apps/mobile/src/features/buttons/uartDecoder';
import { encodeUartPress } from '../../apps/mobile/dev/fakes/buttonPeripherals';
import type { Device } from '../sync/device';
import type { Scenario } from './scenario';

const INPUTS = {
  pointA: { scoringInput: { type: 'point', side: 'A' }, press: 'single' },
  pointB: { scoringInput: { type: 'point', side: 'B' }, press: 'double' },
  undo: { scoringInput: { type: 'undo' }, press: 'long' },
} as const;

type InputName = keyof typeof INPUTS;

/** Any result but 'recorded' is shown to the player at once. */
function trackInput({ matchId, recordedEventIds }: Scenario, device: Device, result: string) {
  if (result === 'recorded') recordedEventIds.add(device.store.getMatch(matchId).events.at(-1).id);
}

export function tapInput(scenario: Scenario, device: Device, inputName: InputName) {
  trackInput(scenario, device, device.store.recordInput(scenario.matchId, INPUTS[inputName].scoringInput));
}

function pressButton(scenario: Scenario, inputName: InputName) {
  const { creatorPhone, creator } = scenario;
  const decoder = createUartDecoder(creatorPhone.clock, (press) => {
    trackInput(
      scenario,
      creatorPhone,
      recordButtonPress(
        { matchStore: creatorPhone.store, userId: creator.id },
        { deviceId: 'button', side: 'own' },
        press,
      ),
    );
  });
  for (const bytes of encodeUartPress(INPUTS[inputName].press)) decoder.decodeNotification(bytes);
}

/** As Live scoring does when it opens. A match that is not uploaded yet cannot be opened. */
export function openMatch({ matchId }: Scenario, { store }: Device) {
  return store.refreshMatch(matchId).then(
    () => void store.followMatch(matchId),
    () => undefined,
  );
}

/** Does what the device's screen offers: decide on a replaced score, or take over. */
function pressScreenButton(scenario: Scenario, device: Device) {
  const { matchId, random } = scenario;
  const view = device.store.getMatch(matchId);
  if (view === undefined) {
    void openMatch(scenario, device);
  } else if (view.ownVersionState !== null) {
    scenario.recordReplacedScore(device);
    device.store[random.chooseKey({ restoreOwnVersion: 1, discardOwnVersion: 1 })](matchId);
  } else if (!view.isScoringDevice) {
    device.store.takeOverScoring(matchId);
  }
}

function endMatchEarly({ matchId, random }: Scenario, device: Device) {
  device.store.endMatch(
    matchId,
    random.chooseItem([{ outcome: 'abandoned' }, { outcome: 'retired', retiringSide: 'A' }]),
  );
}

export function performRandomAction(scenario: Scenario) {
  const { random, devices, creatorPhone, watch, matchId } = scenario;
  const device = random.chooseItem(devices);
  const inputName = random.chooseKey({ pointA: 17, pointB: 2, undo: 1 });
  // During an outage several devices can each believe that they are scoring.
  const scoringDevice =
    random.chooseItem(devices.filter(({ store }) => store.getMatch(matchId)?.isScoringDevice)) ?? device;

  const actions = {
    tap: () => tapInput(scenario, scoringDevice, inputName),
    button: () => pressButton(scenario, inputName),
    watch: () => watch.enterInput(inputName),
    screenButton: () => pressScreenButton(scenario, device),
    confirm: () => scoringDevice.store.endMatch(matchId, { outcome: 'completed' }),
    goOffline: () => device.setOnline(false),
    goOnline: () => device.setOnline(true),
    restart() {
      if (device === creatorPhone) watch.restartPhone();
      else device.restart();
      void openMatch(scenario, device);
    },
    endEarly: () => endMatchEarly(scenario, scoringDevice),
  };
  actions[
    random.chooseKey({
      tap: 150,
      button: 30,
      watch: 30,
      screenButton: 36,
      confirm: 18,
      goOffline: 9,
      goOnline: 18,
      restart: 6,
      endEarly: 1,
    })
  ]();
}
