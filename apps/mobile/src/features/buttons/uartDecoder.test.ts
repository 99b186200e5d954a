import fc from 'fast-check';
import { expect, test } from 'vitest';
import { encodeUartPress, splitIntoNotifications } from '../../../dev/fakes/buttonPeripherals';
import { PRESS_KINDS } from './buttonDecoder';
import { createUartDecoder, MAX_LINE_BYTE_COUNT } from './uartDecoder';

const VALID_OBJECT = '{"buttonId":"4f2a","press":"single"}';

function decodeNotifications(notifications) {
  const pressKinds = [];
  const decoder = createUartDecoder({ getNowMs: () => 0 }, (press) => pressKinds.push(press.kind));
  for (const bytes of notifications) decoder.decodeNotification(bytes);
  return pressKinds;
}

test('the presses do not depend on how the bytes are split into notifications', () => {
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom(...PRESS_KINDS)),
      fc.integer({ min: 1, max: 244 }),
      (pressKinds, chunkSize) => {
        const bytes = pressKinds.flatMap((kind) => encodeUartPress(kind)).flat();
        const notifications = [];
        while (bytes.length > 0) notifications.push(bytes.splice(0, chunkSize));

        expect(decodeNotifications(notifications)).toEqual(pressKinds);
      },
    ),
    { seed: 1 },
  );
});

test.each([
  ['a carriage return', `${VALID_OBJECT}\r\n`],
  ['an unknown field', '{"buttonId":"4f2a","press":"single","version":2}\n'],
  ['a non-ASCII buttonId', '{"buttonId":"Zählknopf","press":"single"}\n'],
  ['the maximum length', `${VALID_OBJECT.padEnd(MAX_LINE_BYTE_COUNT)}\n`],
])('a line with %s is a press', (_description, text) => {
  expect(decodeNotifications(splitIntoNotifications(text))).toEqual(['single']);
});

test.each([
  ['a truncated end', VALID_OBJECT.slice(0, 20)],
  ['a truncated start', VALID_OBJECT.slice(20)],
  ['an unknown press', '{"buttonId":"4f2a","press":"triple"}'],
  ['no buttonId', '{"press":"single"}'],
  ['null', 'null'],
  ['no content', ''],
  ['two objects', VALID_OBJECT + VALID_OBJECT],
  ['one byte too many', VALID_OBJECT.padEnd(MAX_LINE_BYTE_COUNT + 1)],
  ['a valid object after 10,000 bytes', VALID_OBJECT.padStart(10_000)],
])('a line with %s is ignored, and the next press counts', (_description, line) => {
  expect(decodeNotifications([...splitIntoNotifications(`${line}\n`), ...encodeUartPress('long')])).toEqual(['long']);
});

test('random bytes are no press', () => {
  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 512, size: 'max' }), (bytes) => {
      expect(decodeNotifications([[...bytes, 0x0a]])).toEqual([]);
    }),
    { seed: 1 },
  );
});
