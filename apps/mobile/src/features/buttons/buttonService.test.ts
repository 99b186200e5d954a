import { setImmediate as flushPromises } from 'node:timers/promises';
import { beforeEach, describe, expect, test } from 'vitest';
import { setUpButtonService } from '../../../test/buttonService';

let phone;
let button;
let deviceId;
beforeEach(async () => {
  phone = setUpButtonService();
  button = phone.bluetooth.uartButton;
  deviceId = await phone.pairButton(button, 'own');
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

test('assigning a side that is taken moves the other button', async () => {
  const secondDeviceId = await phone.pairButton(phone.bluetooth.iTag, 'opponent');

  phone.service.assignSide(secondDeviceId, 'own');

  expect(phone.service.pairings.getState().map(({ side }) => side)).toEqual(['opponent', 'own']);
});

test('a forgotten button is disconnected', async () => {
  phone.service.forgetButton(deviceId);
  await flushPromises();

  expect(button.state.getState().isConnected).toBe(false);
});

test('a forgotten button leaves the registry', () => {
  phone.service.forgetButton(deviceId);

  expect(phone.deviceRegistry.devices.getState()).toEqual([]);
});

test('without a paired button Bluetooth is not started, so iOS shows no prompt', () => {
  expect(setUpButtonService().bluetooth.status.getState()).toBe('unknown');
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
