import { expect, test } from 'vitest';
import durableMessage from '../../../test/watchFixtures/durableMessage.json';
import invalidSnapshots from '../../../test/watchFixtures/invalidSnapshots.json';
import liveMessage from '../../../test/watchFixtures/liveMessage.json';
import matchVariants from '../../../test/watchFixtures/matchVariants.json';
import rejectionReasons from '../../../test/watchFixtures/rejectionReasons.json';
import snapshot from '../../../test/watchFixtures/snapshot.json';
import { createWatchHarness } from '../../../test/watchHarness';
import { MAX_INPUTS_PER_MESSAGE, parseSnapshot, RejectionReasonSchema } from './protocol';

const [firstInput, secondInput] = liveMessage.inputs;
const liveText = JSON.stringify(liveMessage);
const changeMessage = (changes: object) => JSON.stringify({ ...liveMessage, ...changes });
const changeSecondInput = (changes: object) => changeMessage({ inputs: [firstInput, { ...secondInput, ...changes }] });
const tooManyInputs = Array.from({ length: MAX_INPUTS_PER_MESSAGE + 1 }, (_value, index) => ({
  ...firstInput,
  localSeq: index + 1,
}));

test('the relay sends the snapshot fixture for a new match', () => {
  const { sentSnapshots } = createWatchHarness();

  expect(sentSnapshots.map((text) => JSON.parse(text))).toEqual([snapshot]);
});

test.each([
  ['live', liveMessage, '1–1'],
  ['durable', durableMessage, '1–0'],
])('the %s message fixture scores its points', (_name, message, expectedScore) => {
  const harness = createWatchHarness();

  harness.deliverMessage(JSON.stringify(message));

  expect(harness.getScore()).toBe(expectedScore);
});

test('a second watch has its own localSeq', () => {
  const harness = createWatchHarness();
  harness.scoreOnWatch('AA');

  harness.deliverMessage(changeMessage({ watchId: 'WATCH-2' }));

  expect(harness.getScore()).toBe('3–1');
});

test.each([
  ['empty text', ''],
  ['truncated text', liveText.slice(0, -20)],
  ['null', 'null'],
  ['oversized text', changeMessage({ padding: 'x'.repeat(60_000) })],
  ['too many inputs', changeMessage({ inputs: tooManyInputs })],
  ['another protocolVersion', changeMessage({ protocolVersion: 2 })],
  ['an invalid watchId', changeMessage({ watchId: 'my watch' })],
  ['an unknown action', changeSecondInput({ action: 'pointC' })],
  ['a gap in localSeq', changeSecondInput({ localSeq: 3 })],
  ['a capturedAtMs out of range', changeSecondInput({ capturedAtMs: 9e15 })],
  ['no eventId', changeSecondInput({ eventId: undefined })],
])('a message with %s scores nothing, and the next point counts', (_name, text) => {
  const harness = createWatchHarness();

  harness.deliverMessage(text);
  harness.scoreOnWatch('B');

  expect(harness.getScore()).toBe('0–1');
});

test.each(matchVariants)('the match variant %j is decoded without loss', (variant) => {
  const match = { ...snapshot.match, ...variant };

  expect(parseSnapshot(JSON.stringify({ ...snapshot, match }))?.match).toEqual(match);
});

test.each(invalidSnapshots)('the invalid snapshot %j is ignored', (text) => {
  expect(parseSnapshot(text)).toBeNull();
});

test('the fixture lists every rejection reason', () => {
  expect(rejectionReasons).toEqual(RejectionReasonSchema.options);
});
