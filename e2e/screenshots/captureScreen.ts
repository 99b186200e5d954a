import { writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';
import type { Language } from '@table-tennis/contract';
import { listTextsOutsideCatalogs } from './pseudoLocale';

export const OUTPUT_DIRECTORY = fileURLToPath(new URL('../../screenshots', import.meta.url));

const SMALL_PHONE = { width: 320, height: 568, insets: { top: 20, bottom: 0 } };
const LARGE_PHONE = { width: 430, height: 932, insets: { top: 59, bottom: 34 } };
const LARGE_TEXT_SCALE = 1.3;
const SETTLE_TIME_MS = 150;
const CAPTURE_TIMEOUT_MS = 60_000;

type Variant = { language: Language; colorScheme: 'light' | 'dark'; device: typeof SMALL_PHONE };

const ALL_VARIANTS: Variant[] = (['de', 'en'] as const).flatMap((language) =>
  [SMALL_PHONE, LARGE_PHONE].flatMap((device) =>
    (['dark', 'light'] as const).map((colorScheme) => ({ language, colorScheme, device })),
  ),
);
// The first and the last variant differ in language, size and colour scheme.
const VARIANTS =
  process.env.SCREENSHOTS === 'quick'
    ? ALL_VARIANTS.filter((_variant, index) => index === 0 || index === ALL_VARIANTS.length - 1)
    : ALL_VARIANTS;

// These rules concern HTML documents and keyboard focus, which the phone app has neither of.
const DOCUMENT_RULES = [
  'document-title',
  'html-has-lang',
  'meta-viewport',
  'scrollable-region-focusable',
  'aria-hidden-focus',
  'aria-prohibited-attr',
];

/** Writes the phone's current screen to `screenshots/<name>.<variant>.png` and checks its accessibility. It ends in English. */
export async function captureScreen(phone: Page, name: string, { isLandscape = false } = {}) {
  test.setTimeout(test.info().timeout + CAPTURE_TIMEOUT_MS);
  const devTools = await phone.context().newCDPSession(phone);
  await phone.mouse.move(0, 0);
  const takeScreenshot = async (variantName: string) => {
    await phone.waitForTimeout(SETTLE_TIME_MS);
    await phone.screenshot({
      path: `${OUTPUT_DIRECTORY}/${name}.${variantName}.png`,
      animations: 'disabled',
      style: '#device-panel { display: none }',
    });
  };

  for (const [index, { language, colorScheme, device }] of VARIANTS.entries()) {
    const { width, height, insets } = device;
    const sideInset = insets.bottom > 0 ? insets.top : 0;
    await phone.setViewportSize(isLandscape ? { width: height, height: width } : { width, height });
    await devTools.send('Emulation.setSafeAreaInsetsOverride', {
      insets: isLandscape
        ? { top: 0, left: sideInset, right: sideInset, bottom: insets.bottom / 2 }
        : { ...insets, left: 0, right: 0 },
    });
    await phone.emulateMedia({ colorScheme });
    // The page learns of the new colour scheme with its next frame, and misses it if it renders first.
    await phone.evaluate(() => new Promise(requestAnimationFrame));
    await phone.evaluate((code) => window.preview.runtime.locale.setLanguage(code), language);
    await takeScreenshot(`${language}-${colorScheme}-${width}`);

    if (index === 0) {
      const restoreText = await enlargeText(phone);
      await takeScreenshot(`${language}-${colorScheme}-${width}-large-text`);
      await restoreText();
    }
    if (language === 'en' && device === LARGE_PHONE) await checkAccessibility(phone, `${name} (${colorScheme})`);
  }
  writeFileSync(
    `${OUTPUT_DIRECTORY}/${name}.outside-catalogs.txt`,
    `${(await listTextsOutsideCatalogs(phone)).join('\n')}\n`,
  );
}

/** The browser has no system text size, so this enlarges the body text as a phone would. */
async function enlargeText(phone: Page) {
  await phone.evaluate(() => {
    for (const element of document.querySelectorAll('[dir="auto"]')) {
      const isScaledText =
        getComputedStyle(element).fontFamily.includes('Inter') &&
        !element.closest('[role="tablist"], [aria-hidden="true"]');
      element.toggleAttribute('data-large-text', isScaledText);
    }
  });
  const styleElement = await phone.addStyleTag({ content: `[data-large-text] { zoom: ${LARGE_TEXT_SCALE} }` });
  return () => styleElement.evaluate((element) => element.remove());
}

export async function checkAccessibility(page: Page, screenName: string) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(['wcag2a', 'wcag2aa'])
    .disableRules(DOCUMENT_RULES)
    .exclude('#device-panel')
    .analyze();
  const problems = violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`),
  );
  expect.soft(problems, `Accessibility of ${screenName}`).toEqual([]);
}

/** For `beforeLoad`: API requests that match `pattern` stay unanswered, which shows the loading state. */
export function stallRequests(pattern = '**/v1/**') {
  return (page: Page) => page.route(pattern, () => undefined);
}

/** For `beforeLoad`: API requests that match `pattern` fail, which shows the error state. */
export function failRequests(pattern = '**/v1/**') {
  return (page: Page) => page.route(pattern, (route) => route.abort());
}
