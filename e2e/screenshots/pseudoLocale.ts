import type { Page } from '@playwright/test';

/**
 * Replaces every letter of the catalogs by 'ø' for a moment, and returns the words that the screen still shows
 * or announces. They should all be names, dates or users' own text.
 */
export async function listTextsOutsideCatalogs(phone: Page): Promise<string[]> {
  return phone.evaluate(async () => {
    // A compiled message is a list of literal strings and [name, format, choices] placeholders.
    const maskTokens = (tokens) =>
      tokens.map((token) => {
        if (typeof token === 'string') return token.replace(/\p{L}/gu, 'ø');
        const [name, format, choices] = token;
        if (typeof choices !== 'object') return token;
        return [
          name,
          format,
          Object.fromEntries(
            Object.entries(choices).map(([key, choice]) => [key, Array.isArray(choice) ? maskTokens(choice) : choice]),
          ),
        ];
      });

    const { locale } = window.preview.runtime;
    const waitForRender = () =>
      new Promise((resolve) => requestAnimationFrame(() => requestIdleCallback(resolve, { timeout: 500 })));

    // Lingui renders again only when the language changes.
    async function showEnglishMessages(messages) {
      locale.setLanguage('fr');
      await waitForRender();
      locale.setLanguage('en');
      locale.getState().i18n.load('en', messages);
      await waitForRender();
    }

    const englishMessages = { ...locale.getState().i18n.messages };
    await showEnglishMessages(
      Object.fromEntries(Object.entries(englishMessages).map(([id, tokens]) => [id, maskTokens(tokens)])),
    );

    const texts = [
      ...document.querySelectorAll('body *:not(script, style, noscript, #device-panel, #device-panel *)'),
    ].flatMap((element) => [
      element.getAttribute('aria-label'),
      element.getAttribute('placeholder'),
      ...[...element.childNodes].map((node) => node.nodeValue),
    ]);
    await showEnglishMessages(englishMessages);
    return [...new Set(texts.flatMap((text) => text?.match(/[A-Za-z][^ø\d·]*[A-Za-z]/g) ?? []))];
  });
}
