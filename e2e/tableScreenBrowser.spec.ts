import { UPDATE_CHECK_INTERVAL_MS } from '../apps/table-screen/src/updates';
import { expect, test } from './support/fixtures';
import { getButton } from './support/phoneActions';
import { getScreenHalf, openIdleScreen, openScoringScreen } from './support/tableScreen';

test('an idle screen reloads when the server offers another build', async ({ openPage }) => {
  const page = await openPage();
  await page.clock.install();
  await openIdleScreen(page);
  await page.route('**/build.json', async (route) => {
    const manifest = await (await route.fetch()).text();
    await route.fulfill({ body: manifest.replace('.js"', '-next.js"') });
  });

  const reload = page.waitForEvent('load');
  await page.clock.fastForward(UPDATE_CHECK_INTERVAL_MS);
  await reload;

  await expect(page.getByText('Scan to start a match')).toBeVisible();
});

test('an idle screen that runs the current build does not reload', async ({ openPage }) => {
  const page = await openPage();
  await page.clock.install();
  await openIdleScreen(page);
  await page.evaluate(() => document.body.setAttribute('data-load', 'first'));

  for (let checkIndex = 0; checkIndex < 2; checkIndex += 1) {
    const response = page.waitForResponse('**/build.json');
    await page.clock.fastForward(UPDATE_CHECK_INTERVAL_MS);
    await (await response).finished();
  }

  await expect(page.locator('body')).toHaveAttribute('data-load', 'first');
});

test('the corner button enters full screen', async ({ openPage }) => {
  const { tableScreen } = await openIdleScreen(await openPage());

  await getButton(tableScreen, 'Full screen').click();

  await expect.poll(() => tableScreen.evaluate(() => document.fullscreenElement?.tagName)).toBe('HTML');
});

test('the screen scores without the APIs that old browsers and plain HTTP lack', async ({ openPage }) => {
  const page = await openPage();
  await page.addInitScript(() => {
    const missingApis: [object, string[]][] = [
      [window, ['structuredClone', 'TransformStream', 'TextDecoderStream']],
      [Array.prototype, ['at', 'findLast', 'findLastIndex', 'toSorted', 'toReversed', 'with']],
      [String.prototype, ['at', 'isWellFormed']],
      [Object, ['hasOwn', 'groupBy']],
      [Promise, ['withResolvers', 'try']],
      [AbortSignal, ['timeout', 'any']],
      [AbortSignal.prototype, ['throwIfAborted', 'reason']],
      [URL, ['canParse', 'parse']],
      [URLSearchParams.prototype, ['size']],
      [Crypto.prototype, ['randomUUID']],
      [Navigator.prototype, ['wakeLock']],
    ];
    for (const [owner, names] of missingApis) for (const name of names) Reflect.deleteProperty(owner, name);
  });
  const { admin, matchId } = await openScoringScreen(page, '');

  await getScreenHalf(page, 'Jonas Weber').click();

  await expect.poll(() => admin.api.matches.get({ matchId })).toMatchObject({ games: [{ a: 0, b: 1 }] });
});
