import { beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { encodeUartPress } from '../../../dev/fakes/buttonPeripherals';
import { OTHER_PLAYER, OWN_PLAYER, setUpButtonService } from '../../../test/buttonService';

let phone;
let button;
let deviceId;
beforeEach(async () => {
  phone = setUpButtonService();
  button = phone.bluetooth.uartButton;
  deviceId = await phone.pairButton(button, 'own');
});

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

test('a change of ends does not change the side that a button scores for', () => {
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

describe('an iTag at 1–0', () => {
  let iTag;
  beforeEach(async () => {
    iTag = phone.bluetooth.iTag;
    await phone.pairButton(iTag, 'own');
    phone.startMatch();
    phone.sendPresses(iTag, ['single']);
  });

  test.each([
    ['single', { a: 2, b: 0 }],
    ['double', { a: 1, b: 1 }],
    ['long', { a: 0, b: 0 }],
  ])('a %s press gives %j', (kind, expectedScore) => {
    phone.sendPresses(iTag, [kind]);

    expect(phone.getGames()).toEqual([expectedScore]);
  });

  test.each([2, 3])('%i clicks that arrive together are reported and change nothing', async (clickCount) => {
    await phone.sendITagClicksTogether(clickCount);

    expect(phone.getGames()).toEqual([{ a: 1, b: 0 }]);
    expect(phone.noticeTypes).toEqual(['ambiguous']);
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
});
