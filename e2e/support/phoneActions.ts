import type { Page } from '@playwright/test';
import type { MatchDraft } from '@table-tennis/client';
import type { TestPlayer } from '../../apps/server/test/testServer';

export function getButton(phone: Page, name: string | RegExp) {
  return phone.getByRole('button', { name, exact: true });
}

export function getScoreHalf(phone: Page, sideName: string) {
  return getButton(phone, new RegExp(`^${sideName}: \\d`));
}

/** Moves the phone's clock one second ahead, so that the next input is not a double press. */
export function advancePhoneClock(phone: Page) {
  return phone.evaluate(() => {
    const { clock } = window.preview.adapters;
    const offsetMs = clock.getNowMs() - Date.now() + 1_000;
    clock.getNowMs = () => Date.now() + offsetMs;
  });
}

export async function tapPoint(phone: Page, sideName: string) {
  await advancePhoneClock(phone);
  await getScoreHalf(phone, sideName).click();
}

/** Creates a match on the phone, by default a rated best of 5, and opens Live scoring from its card on Home. */
export async function openNewMatch(
  phone: Page,
  sideA: TestPlayer[],
  sideB: TestPlayer[],
  overrides: Partial<MatchDraft> = {},
) {
  const convertSide = (side: TestPlayer[]) => side.map(({ id, displayName }) => ({ userId: id, name: displayName }));
  const draft: MatchDraft = {
    type: sideA.length === 1 ? 'singles' : 'doubles',
    bestOf: 5,
    firstServingSide: 'A',
    rated: true,
    sideA: convertSide(sideA),
    sideB: convertSide(sideB),
    table: null,
    conversationId: null,
    ...overrides,
  };
  const matchId = await phone.evaluate(
    (matchDraft) => window.preview.runtime.user.getState()?.matchStore.createMatch(matchDraft) ?? '',
    draft,
  );
  await getButton(phone, /^Continue the match/).click();
  return matchId;
}

/** Records `points`, such as 'AAB', in the phone's current match without tapping. They are 20 s apart and end now. */
export async function recordPoints(phone: Page, points: string) {
  await phone.evaluate((sides) => {
    const matchStore = window.preview.runtime.user.getState()?.matchStore;
    const matchId = matchStore?.getCurrentMatch()?.match.id ?? '';
    for (const [index, side] of sides.entries()) {
      const capturedAt = new Date(Date.now() - (sides.length - 1 - index) * 20_000).toISOString();
      matchStore?.recordInput(matchId, { type: 'point', side: side === 'A' ? 'A' : 'B' }, { capturedAt });
    }
  }, Array.from(points));
}
