import { setImmediate as flushPromises } from 'node:timers/promises';
import { beforeEach, describe, expect, test } from 'vitest';
import { setUpButtonService } from '../../../test/buttonService';

let phone;
let button;
beforeEach(async () => {
  phone = setUpButtonService();
  button = phone.bluetooth.uartButton;
  await phone.pairButton(button, 'own');
});

describe('a Puck.js', () => {
  const getReceivedText = () => String.fromCharCode(...button.receivedBytes);

  test('is not told that the app is ready while the subscription is pending', async () => {
    phone.bluetooth.startNotifications = () => new Promise(() => undefined);
    button.receivedBytes.length = 0;

    button.endConnection();
    await flushPromises();

    expect(getReceivedText()).toBe('');
  });

  test('is told on each connection that the app is ready', async () => {
    button.endConnection();
    await flushPromises();

    expect(getReceivedText()).toBe('RR');
  });

  test('is told that a stored press was counted', async () => {
    phone.startMatch();

    button.sendPress('single');
    await flushPromises();

    expect(getReceivedText()).toBe('RC');
  });

  test('is told that a press outside a match was not counted', async () => {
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

  test('only a press that was not counted switches the alarm on and off', async () => {
    await phone.sendITagClicksTogether(2);

    expect(iTag.receivedBytes).toEqual([2, 0]);
  });

  test('the alarm starts neither while timers are stopped nor when they resume', async () => {
    const stoppedCallbacks = [];
    phone.clock.setTimer = (callback) => {
      stoppedCallbacks.push(callback);
      return () => undefined;
    };
    await phone.sendITagClicksTogether(2);
    phone.sendPresses(iTag, ['single']);

    for (const callback of stoppedCallbacks.splice(0)) callback();
    await flushPromises();

    expect(iTag.receivedBytes).toEqual([]);
  });
});
