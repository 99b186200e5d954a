import { setImmediate as flushPromises } from 'node:timers/promises';
import { beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { encodeUartPress } from '../../../dev/fakes/buttonPeripherals';
import { OTHER_PLAYER, OWN_PLAYER, setUpButtonService } from '../../../test/buttonService';
import { MAX_RETRY_DELAY_MS, SUBSCRIPTION_TIMEOUT_MS } from './buttonConnection';

let phone;
let button;
let deviceId;
beforeEach(async () => {
  phone = setUpButtonService();
  button = phone.bluetooth.uartButton;
  deviceId = await phone.pairButton(button, 'own');
});

describe('scoring', () => {
  test.each([
    [['single'], { a: 1, b: 0 }],
    [['double'], { a: 0, b: 1 }],
    [['single', 'double', 'long'], { a: 1, b: 0 }],
  ])('presses %j give %j', (kinds, expectedScore) => {
    phone.startMatch();

    phone.sendPresses(button, kinds);

    expect(phone.getGames()).toEqual([expectedScore]);
  });

  test('an event names the button and the time of the press', () => {
    phone.startMatch();
    const capturedAt = new Date(phone.clock.getNowMs()).toISOString();

    phone.sendPresses(button, ['single']);

    expect(phone.matchStore.getCurrentMatch().events).toMatchObject([{ sourceDevice: 'button', deviceId, capturedAt }]);
  });

  test('the own button scores for side B when the user plays there', () => {
    phone.startMatch({ sideA: [OTHER_PLAYER], sideB: [OWN_PLAYER] });

    phone.sendPresses(button, ['single']);

    expect(phone.getGames()).toEqual([{ a: 0, b: 1 }]);
  });

  test('a button stays with its side when ends change', () => {
    phone.startMatch();

    phone.sendPresses(button, Array(12).fill('single'));

    expect(phone.getGames()).toEqual([
      { a: 11, b: 0 },
      { a: 1, b: 0 },
    ]);
  });

  test('a press before a match is reported and does not count later', () => {
    phone.sendPresses(button, ['single']);

    phone.startMatch();

    expect(phone.getGames()).toEqual([{ a: 0, b: 0 }]);
    expect(phone.noticeTypes).toEqual(['noMatch']);
  });

  test('a press after the match has ended is reported and scores nothing', () => {
    phone.matchStore.endMatch(phone.startMatch(), { outcome: 'abandoned' });

    phone.sendPresses(button, ['single']);

    expect(phone.getGames()).toEqual([{ a: 0, b: 0 }]);
    expect(phone.noticeTypes).toEqual(['matchEnded']);
  });

  test('a press after the last point is reported', () => {
    phone.startMatch();

    phone.sendPresses(button, Array(23).fill('single'));

    expect(phone.noticeTypes).toEqual(['matchComplete']);
  });

  test('a long press after the last point reopens the match', () => {
    phone.startMatch();

    phone.sendPresses(button, [...Array(22).fill('single'), 'long']);

    expect(phone.getGames().at(-1)).toEqual({ a: 10, b: 0 });
  });

  test.each([
    [[1_000, 9_000, 17_000], 3],
    [[1_000, 1_200], 1],
  ])('presses made at %j ms that arrive together give %i points', (uptimesMs, expectedPointCount) => {
    phone.startMatch();

    for (const uptimeMs of uptimesMs) encodeUartPress('single', uptimeMs).forEach(button.sendBytes);

    expect(phone.getGames()).toEqual([{ a: expectedPointCount, b: 0 }]);
  });

  test('a press without uptimeMs counts after the clock of the phone was set back', () => {
    phone.startMatch();
    phone.sendPresses(button, ['single']);
    phone.clock.advanceBy(-60_000);

    phone.sendPresses(button, ['single']);

    expect(phone.getGames()).toEqual([{ a: 2, b: 0 }]);
  });

  test('a press that cannot be stored is reported', () => {
    phone.startMatch();
    vi.spyOn(console, 'error').mockImplementation(() => undefined);
    onTestFinished(() => void vi.restoreAllMocks());
    phone.storage.setItem = () => {
      throw new Error('database or disk is full');
    };

    phone.sendPresses(button, ['single']);

    expect(phone.noticeTypes).toEqual(['storageError']);
  });

  test('a test press during pairing scores nothing', async () => {
    phone.startMatch();
    const eventTypes = [];
    phone.service.startButtonTest(phone.bluetooth.iTag.id, ({ type }) => eventTypes.push(type));
    await flushPromises();

    phone.sendPresses(phone.bluetooth.iTag, ['single']);

    expect(eventTypes).toEqual(['connected', 'press']);
    expect(phone.getGames()).toEqual([{ a: 0, b: 0 }]);
  });
});

describe('messages to a Puck.js', () => {
  const getReceivedText = () => String.fromCharCode(...button.receivedBytes);

  test('it is not told that the app is ready while the subscription is pending', async () => {
    phone.bluetooth.startNotifications = () => new Promise(() => undefined);
    button.receivedBytes.length = 0;

    button.endConnection();
    await flushPromises();

    expect(getReceivedText()).toBe('');
  });

  test('it is told on each connection that the app is ready', async () => {
    button.endConnection();
    await flushPromises();

    expect(getReceivedText()).toBe('RR');
  });

  test('it is told that a stored press was counted', async () => {
    phone.startMatch();

    button.sendPress('single');
    await flushPromises();

    expect(getReceivedText()).toBe('RC');
  });

  test('it is told that a press outside a match was not counted', async () => {
    button.sendPress('single');
    await flushPromises();

    expect(getReceivedText()).toBe('RN');
  });
});

describe('an iTag at 1–0', () => {
  let iTag;
  beforeEach(async () => {
    iTag = phone.bluetooth.iTag;
    await phone.pairButton(iTag, 'own');
    phone.startMatch();
    phone.sendPresses(iTag, ['single']);
  });

  async function sendClicksTogether(clickCount) {
    for (let index = 0; index < clickCount; index += 1) iTag.sendBytes([0x01]);
    await phone.advanceTime(2_000);
  }

  test.each([
    ['single', { a: 2, b: 0 }],
    ['double', { a: 1, b: 1 }],
    ['long', { a: 0, b: 0 }],
  ])('a %s press gives %j', (kind, expectedScore) => {
    phone.sendPresses(iTag, [kind]);

    expect(phone.getGames()).toEqual([expectedScore]);
  });

  test.each([2, 3])('%i clicks that arrive together are reported and change nothing', async (clickCount) => {
    await sendClicksTogether(clickCount);

    expect(phone.getGames()).toEqual([{ a: 1, b: 0 }]);
    expect(phone.noticeTypes).toEqual(['ambiguous']);
  });

  test('only a press that was not counted switches the alarm on and off', async () => {
    await sendClicksTogether(2);

    expect(iTag.receivedBytes).toEqual([2, 0]);
  });

  test('the alarm starts neither while timers are stopped nor when they resume', async () => {
    const stoppedCallbacks = [];
    phone.clock.setTimer = (callback) => {
      stoppedCallbacks.push(callback);
      return () => undefined;
    };
    await sendClicksTogether(2);
    phone.sendPresses(iTag, ['single']);

    for (const callback of stoppedCallbacks.splice(0)) callback();
    await flushPromises();

    expect(iTag.receivedBytes).toEqual([]);
  });
});

describe('two buttons', () => {
  test('clicks on two iTags at once are two single presses', async () => {
    phone.service.forgetButton(deviceId);
    const secondTag = phone.bluetooth.addButton({ name: 'Second iTAG', model: 'iTag' });
    await phone.pairButton(phone.bluetooth.iTag, 'own');
    await phone.pairButton(secondTag, 'opponent');
    phone.startMatch();

    phone.bluetooth.iTag.sendPress('single');
    phone.sendPresses(secondTag, ['single']);

    expect(phone.getGames()).toEqual([{ a: 1, b: 1 }]);
  });

  test('interleaved notifications of two buttons are two presses', async () => {
    const secondButton = phone.bluetooth.addButton({ name: 'Second button', model: 'uart' });
    await phone.pairButton(secondButton, 'opponent');
    phone.startMatch();

    for (const bytes of encodeUartPress('single')) {
      button.sendBytes(bytes);
      secondButton.sendBytes(bytes);
    }

    expect(phone.getGames()).toEqual([{ a: 1, b: 1 }]);
  });

  test('assigning a side that is taken moves the other button', async () => {
    const secondDeviceId = await phone.pairButton(phone.bluetooth.iTag, 'opponent');

    phone.service.assignSide(secondDeviceId, 'own');

    expect(phone.service.pairings.getState().map(({ side }) => side)).toEqual(['opponent', 'own']);
  });
});

describe('connection', () => {
  async function leaveAndReenterRange() {
    button.setIsInRange(false);
    await flushPromises();
    button.setIsInRange(true);
    await flushPromises();
  }

  test('after three reconnects without any timer, a press counts once', async () => {
    phone.startMatch();
    for (let index = 0; index < 3; index += 1) await leaveAndReenterRange();

    phone.sendPresses(button, ['single']);

    expect(phone.matchStore.getCurrentMatch().events).toHaveLength(1);
  });

  test('a disconnect and the reconnect are each reported once', async () => {
    await leaveAndReenterRange();

    expect(phone.noticeTypes).toEqual(['disconnected', 'reconnected']);
  });

  test('half a line before a disconnect does not corrupt the first press after it', async () => {
    phone.startMatch();
    button.sendBytes(encodeUartPress('double')[0]);
    await leaveAndReenterRange();

    phone.sendPresses(button, ['single']);

    expect(phone.getGames()).toEqual([{ a: 1, b: 0 }]);
  });

  test('a connection that ends before the subscription is retried after a delay', async () => {
    button.endConnection();
    button.endConnection();
    await flushPromises();
    expect(phone.service.connectedPeripheralIds.getState()).toEqual([]);

    phone.clock.advanceBy(1_000);
    await flushPromises();

    expect(phone.service.connectedPeripheralIds.getState()).toEqual([button.id]);
  });

  test('after many failures, the next attempt starts before iOS suspends the app', async () => {
    const { connectPeripheral } = phone.bluetooth;
    phone.bluetooth.connectPeripheral = () => Promise.reject(new Error('Device disconnected'));
    button.endConnection();
    for (let index = 0; index < 10; index += 1) {
      phone.clock.advanceBy(30_000);
      await flushPromises();
    }
    phone.bluetooth.connectPeripheral = connectPeripheral;

    await phone.advanceTime(MAX_RETRY_DELAY_MS);

    expect(phone.service.connectedPeripheralIds.getState()).toEqual([button.id]);
  });

  test('a service discovery that never ends is retried', async () => {
    vi.spyOn(phone.bluetooth, 'discoverCharacteristics').mockReturnValueOnce(new Promise(() => undefined));
    button.endConnection();

    await phone.advanceTime(SUBSCRIPTION_TIMEOUT_MS + MAX_RETRY_DELAY_MS);

    expect(phone.service.connectedPeripheralIds.getState()).toEqual([button.id]);
  });

  test('a subscribed connection outlasts the subscription timeout', async () => {
    await phone.advanceTime(SUBSCRIPTION_TIMEOUT_MS);

    expect(phone.noticeTypes).toEqual([]);
  });

  test('a button that was out of range when Bluetooth was turned on is found later', async () => {
    phone.bluetooth.setStatus('off');
    button.setIsInRange(false);
    phone.bluetooth.setStatus('on');
    await phone.advanceTime(60_000);

    button.setIsInRange(true);
    await phone.advanceTime(10_000);

    expect(phone.service.connectedPeripheralIds.getState()).toEqual([button.id]);
  });

  test('the button scores again after Bluetooth was off', async () => {
    phone.startMatch();
    phone.bluetooth.setStatus('off');
    phone.bluetooth.setStatus('on');
    await flushPromises();

    phone.sendPresses(button, ['single']);

    expect(phone.getGames()).toEqual([{ a: 1, b: 0 }]);
  });

  test('the button scores after a restart of the app, without a notice', async () => {
    phone.startMatch();
    phone.service.stop();
    phone.startService();
    await flushPromises();

    phone.sendPresses(button, ['single']);

    expect(phone.getGames()).toEqual([{ a: 1, b: 0 }]);
    expect(phone.noticeTypes).toEqual([]);
  });

  test('a press on a restored connection counts before the app has connected', () => {
    phone.startMatch();
    phone.service.stop();
    button.state.setState({ isConnected: true, subscribedUuids: [button.characteristics[0].uuid] });
    phone.startService();

    phone.sendPresses(button, ['single']);

    expect(phone.getGames()).toEqual([{ a: 1, b: 0 }]);
  });

  test('a forgotten button is disconnected and leaves the registry', async () => {
    phone.service.forgetButton(deviceId);
    await flushPromises();

    expect(button.state.getState().isConnected).toBe(false);
    expect(phone.deviceRegistry.devices.getState()).toEqual([]);
  });

  test('without a paired button Bluetooth is not started, so iOS shows no prompt', () => {
    expect(setUpButtonService().bluetooth.status.getState()).toBe('unknown');
  });
});

describe('battery', () => {
  test('a level that varies around the threshold is reported as low once', () => {
    for (const batteryPercent of [16, 15, 17, 14]) button.setBatteryPercent(batteryPercent);

    expect(phone.noticeTypes).toEqual(['lowBattery']);
  });

  test('a level above 100 leaves the one read on connecting', () => {
    button.setBatteryPercent(255);

    expect(phone.deviceRegistry.devices.getState()).toMatchObject([{ batteryPercent: 84 }]);
  });
});
