import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createEvent, DEFAULT_START_MS } from '../test';
import { replayMatch } from './replayMatch';
import { getGameWinner } from './score';

fc.configureGlobal({ seed: 11, numRuns: 200 });

const side = fc.constantFrom('A', 'B');
const position = fc.record({ side, playerIndex: fc.constantFrom(0, 1) });
const matchSetup = fc.record({
  type: fc.constantFrom('singles', 'doubles'),
  bestOf: fc.constantFrom(3, 5, 7),
  firstServingSide: side,
});
const input = fc.oneof(
  { weight: 150, arbitrary: fc.record({ type: fc.constant('point'), side }) },
  { weight: 12, arbitrary: fc.record({ type: fc.constant('undo') }) },
  {
    weight: 4,
    arbitrary: fc.record({
      type: fc.constant('serveOrder'),
      gameIndex: fc.nat(7),
      servingPlayer: position,
      receivingPlayer: fc.option(position, { nil: undefined }),
    }),
  },
  { weight: 2, arbitrary: fc.record({ type: fc.constant('timeOutCall'), side }) },
  { weight: 2, arbitrary: fc.record({ type: fc.constant('endsSwap') }) },
  { weight: 1, arbitrary: fc.record({ type: fc.constant('takeover'), afterSeq: fc.integer({ min: -2, max: 150 }) }) },
);
const matchEvent = fc
  .tuple(input, fc.constantFrom('phone-1', 'watch-1'), fc.nat(5_000))
  .map(([eventInput, deviceId, offsetMs]) =>
    createEvent(eventInput, { deviceId, capturedAt: new Date(DEFAULT_START_MS + offsetMs).toISOString() }),
  );
const eventLog = fc.array(matchEvent, { maxLength: 150, size: 'max' });

test('replay of any log gives a server and a receiver on opposite sides', () => {
  fc.assert(
    fc.property(matchSetup, eventLog, (setup, events) => {
      const { servingPlayer, receivingPlayer } = replayMatch(setup, events);
      expect(servingPlayer.side).not.toBe(receivingPlayer.side);
    }),
  );
});

test('a point followed by its undo restores the whole state', () => {
  fc.assert(
    fc.property(matchSetup, eventLog, side, (setup, events, pointSide) => {
      const state = replayMatch(setup, events);
      fc.pre(state.winningSide === null);
      const point = createEvent({ type: 'point', side: pointSide }, { deviceId: 'button-1' });

      expect(replayMatch(setup, [...events, point, createEvent({ type: 'undo' })])).toEqual(state);
    }),
  );
});

test('a takeover restores the whole state at its afterSeq', () => {
  fc.assert(
    fc.property(matchSetup, eventLog, eventLog, (setup, keptEvents, supersededEvents) => {
      const takeover = createEvent({ type: 'takeover', afterSeq: keptEvents.length });

      expect(replayMatch(setup, [...keptEvents, ...supersededEvents, takeover])).toEqual(
        replayMatch(setup, keptEvents),
      );
    }),
  );
});

test('exactly one game is undecided until the match has a winner', () => {
  fc.assert(
    fc.property(matchSetup, eventLog, (setup, events) => {
      const { games, winningSide } = replayMatch(setup, events);
      expect(games.filter((game) => getGameWinner(game) === null)).toHaveLength(winningSide === null ? 1 : 0);
    }),
  );
});
