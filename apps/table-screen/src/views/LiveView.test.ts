import { createManualClock } from '@table-tennis/client/test';
import { replayMatch, type MatchEvent } from '@table-tennis/scoring';
import { createEvent, createPointEvents, DEFAULT_START_MS, GAME_TO_A, singlesSetup } from '@table-tennis/scoring/test';
import { createElement } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import { expect, test } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { LiveView } from './LiveView';
import { RuntimeContext } from './runtimeHooks';

const NOW_MS = DEFAULT_START_MS + 10 * 60_000;
const MATCH = {
  ...singlesSetup,
  sideA: [{ kind: 'guest', name: 'Mara' }],
  sideB: [{ kind: 'guest', name: 'Jonas' }],
};

/** Returns the text of a connected touch screen, from left to right. */
function renderLiveText(events: MatchEvent[], { isMirrored = false, ownVersionState = null } = {}) {
  const runtime = {
    clock: createManualClock(NOW_MS),
    socketStatus: createStore(() => ({ isConnected: true })),
    contentState: createStore(() => ({ failedRefreshCount: 0 })),
  };
  const liveView = createElement(LiveView, {
    table: { isMirrored, isTouchScoringEnabled: true },
    label: 'Table 1',
    view: { match: MATCH, state: replayMatch(singlesSetup, events), ownVersionState },
  });
  const html = renderToStaticMarkup(createElement(RuntimeContext, { value: runtime }, liveView));
  return html.replace(/(<[^>]+>)+/g, ' ');
}

test('side A starts on the left', () => {
  expect(renderLiveText(createPointEvents('A'))).toMatch(/Mara 1 .* Jonas 0/);
});

test('the halves change with the players’ ends', () => {
  expect(renderLiveText(createPointEvents(`${GAME_TO_A}A`))).toMatch(/Jonas 0 .* Mara 1/);
});

test('the mirror setting swaps the halves', () => {
  expect(renderLiveText(createPointEvents('A'), { isMirrored: true })).toMatch(/Jonas 0 .* Mara 1/);
});

test('the games are listed in the order of the halves', () => {
  expect(renderLiveText(createPointEvents(`${GAME_TO_A}A`))).toContain('Games 0–1 0–11');
});

test.each([
  { points: 'A'.repeat(10), expectedLabel: 'Game point' },
  { points: GAME_TO_A + 'A'.repeat(10), expectedLabel: 'Match point' },
])('the leading half shows $expectedLabel', ({ points, expectedLabel }) => {
  expect(renderLiveText(createPointEvents(points))).toMatch(new RegExp(`Mara 10 (Serve )?${expectedLabel}`));
});

test('a time-out shows its remaining time', () => {
  const timeOut = createEvent(
    { type: 'timeOutCall', side: 'B' },
    { capturedAt: new Date(NOW_MS - 18_000).toISOString() },
  );

  expect(renderLiveText([...createPointEvents('A'), timeOut])).toContain('Time-out: Jonas 0:42');
});

test('a replaced score is offered instead of “Score here”', () => {
  const ownVersionState = replayMatch(singlesSetup, createPointEvents('AB'));

  const text = renderLiveText(createPointEvents('A'), { ownVersionState });

  expect(text).toContain('This screen had 1–1 (0–0) Use that score Discard');
  expect(text).not.toContain('Score here');
});
