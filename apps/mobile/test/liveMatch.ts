import type { MatchDraft } from '@table-tennis/client';
import { buildMatchDraft } from '@table-tennis/client/test';
import { createTakeoverEvent } from '@table-tennis/scoring/test';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { createPlayer } from '../../server/test/backend/backendClient';
import { renderApp } from './renderApp';

export const OPPONENT_DEVICE_ID = 'phone-2';
const RALLY_DURATION_MS = 5_000;

export function getScoreHalf(side: string) {
  return screen.getByLabelText(side === 'A' ? /^Mara Keller:/ : /^Jonas Weber:/);
}

/** Opens Live scoring on Mara's phone, for a rated best of 3 in which she is side A and serves first against Jonas. */
export async function openLiveMatch(draft: Partial<MatchDraft> = {}) {
  const mara = await createPlayer({ displayName: 'Mara Keller' });
  const jonas = await createPlayer({ displayName: 'Jonas Weber' });
  const app = renderApp({ player: mara });
  await screen.findByText('Your rating');

  const { matchStore } = app.getUser();
  const matchId = matchStore.createMatch(
    buildMatchDraft({
      sideA: [{ userId: mara.id, name: mara.displayName }],
      sideB: [{ userId: jonas.id, name: jonas.displayName }],
      ...draft,
    }),
  );
  act(() => router.push(`/matches/${matchId}/live`));
  await screen.findByText('Game 1');

  /** Taps the half of each side in `points`, such as 'AAB', one rally apart. */
  function tapPoints(points: string) {
    for (const side of points) {
      app.adapters.advanceClock(RALLY_DURATION_MS);
      fireEvent.press(getScoreHalf(side));
    }
  }

  function waitForUpload() {
    return waitFor(() => expect(matchStore.getMatch(matchId)?.isUploaded).toBe(true));
  }

  /** Jonas's phone takes over the uploaded match at 0–0. */
  function sendOpponentTakeover() {
    const events = [createTakeoverEvent(0, { deviceId: OPPONENT_DEVICE_ID })];
    return jonas.api.matches.appendEvents({ matchId, expectedSeq: 0, events });
  }

  return { ...app, mara, jonas, matchId, matchStore, tapPoints, waitForUpload, sendOpponentTakeover };
}

/** Presses a button of a scoreboard panel, once the panel accepts taps. The press closes the panel. */
export async function pressPanelButton(name: string) {
  await screen.findByRole('button', { name });
  await waitFor(() => {
    for (const button of screen.queryAllByLabelText(name)) fireEvent.press(button);
    expect(screen.queryAllByLabelText(name).length).toBe(0);
  });
}
