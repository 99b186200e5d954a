import { setImmediate as flushPromises } from 'node:timers/promises';
import { beforeEach, expect, test, vi } from 'vitest';
import { encodeUartPress } from '../../../dev/fakes/buttonPeripherals';
import { setUpButtonService } from '../../../test/buttonService';
import { MAX_RETRY_DELAY_MS, SUBSCRIPTION_TIMEOUT_MS } from './buttonConnection';

let phone;
let button;
beforeEach(async () => {
  phone = setUpButtonService();
  button = phone.bluetooth.uartButton;
  await phone.pairButton(button, 'own');
});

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
