import { createManualClock } from '@table-tennis/client/test';
import { expect, test } from 'vitest';
import { createITagDecoder, GESTURE_GAP_MS } from './iTagDecoder';

function setUpDecoder(clockOverrides = {}) {
  const clock = { ...createManualClock(0), ...clockOverrides };
  const presses = [];
  const decoder = createITagDecoder(clock, (press) => presses.push(press));

  function sendClicks(timesMs) {
    for (const timeMs of timesMs) {
      clock.advanceBy(timeMs - clock.getNowMs());
      decoder.decodeNotification([0x01]);
    }
  }

  return { clock, presses, decoder, sendClicks };
}

test.each([
  [[0], ['single']],
  [[0, 0], ['ambiguous']],
  [[0, 59], ['ambiguous']],
  [[0, 0, 0], ['ambiguous']],
  [[0, 10, 300], ['ambiguous']],
  [[0, 300, 310], ['ambiguous']],
  [
    [0, 0, 500],
    ['ambiguous', 'single'],
  ],
  [[0, 60], ['double']],
  [[0, 499], ['double']],
  [
    [0, 500],
    ['single', 'single'],
  ],
  [[0, 300, 600], ['long']],
  [[0, 300, 600, 900], ['long']],
  [
    [0, 200, 5_000],
    ['double', 'single'],
  ],
])('clicks at %j ms are %j', (timesMs, expectedKinds) => {
  const { clock, presses, sendClicks } = setUpDecoder();

  sendClicks(timesMs);
  clock.advanceBy(GESTURE_GAP_MS);

  expect(presses.map((press) => press.kind)).toEqual(expectedKinds);
});

test('while timers are stopped, a later click reports the earlier one with its own time', () => {
  const { presses, sendClicks } = setUpDecoder({ setTimer: () => () => undefined });

  sendClicks([100, 8_000]);

  expect(presses).toEqual([{ kind: 'single', pressedAtMs: 100 }]);
});

test('a click just before a disconnect is reported once', () => {
  const { clock, presses, decoder, sendClicks } = setUpDecoder();
  sendClicks([0]);

  decoder.close();
  clock.advanceBy(GESTURE_GAP_MS);

  expect(presses).toEqual([{ kind: 'single', pressedAtMs: 0 }]);
});

test.each([[[]], [[0x00]], [[0x02]], [[0x01, 0x01]]])('the notification %j is no click', (bytes) => {
  const { clock, presses, decoder } = setUpDecoder();

  decoder.decodeNotification(bytes);
  clock.advanceBy(GESTURE_GAP_MS);

  expect(presses).toEqual([]);
});
