import type { Language } from '@table-tennis/contract';
import { darkColors, lightColors, radii, sizes, type Colors } from '@table-tennis/theme';
import type { FastifyReply } from 'fastify';
import type { ReactNode } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';

// Both files are part of the table screen's build.
const FONTS_CSS_PATH = '/screen/pageFonts.css';
export const TABLE_ILLUSTRATION_PATH = '/screen/table.svg';

type Page = { language: Language; title: string; body: ReactNode; extraCss?: string };

function formatColorVariables(colors: Colors): string {
  return Object.entries(colors)
    .map(([name, value]) => `--${name}: ${value};`)
    .join(' ');
}

const BASE_CSS = `
  :root { color-scheme: light dark; ${formatColorVariables(lightColors)} }
  @media screen and (prefers-color-scheme: dark) { :root { ${formatColorVariables(darkColors)} } }
  * { box-sizing: border-box; }
  body { margin: 0; background: var(--background); color: var(--text); font: 16px/1.5 Inter, system-ui, sans-serif; }
  main { max-width: 640px; margin: 0 auto; padding: 32px ${sizes.screenMargin}px; overflow-wrap: anywhere; }
  h1, .display { font-family: 'Barlow Condensed', Inter, system-ui, sans-serif; font-weight: 700; line-height: 1.1; }
  h1 { margin: 0 0 12px; font-size: 34px; text-wrap: balance; }
  .overline { font-size: 12px; font-weight: 600; letter-spacing: 0.08em; text-transform: uppercase; }
  a { color: var(--primary); }
  .muted { color: var(--textMuted); }
  .card { padding: 20px; border: 1px solid var(--border); border-radius: ${radii.card}px; background: var(--surface); }
  .button {
    display: flex; align-items: center; justify-content: center; width: 100%; min-height: ${sizes.buttonHeight}px;
    border: 0; border-radius: ${radii.button}px; background: var(--accent); color: var(--onAccent);
    font: inherit; font-weight: 600; text-decoration: none; cursor: pointer;
  }
`;

/** Sends a static HTML page. React escapes the text in `body` and `title`. */
export function sendPage(reply: FastifyReply, { language, title, body, extraCss = '' }: Page): FastifyReply {
  const html = renderToStaticMarkup(
    <html lang={language}>
      <head>
        <meta charSet="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>{title}</title>
        <link rel="stylesheet" href={FONTS_CSS_PATH} />
        <style>{BASE_CSS + extraCss}</style>
      </head>
      <body>
        <main>{body}</main>
      </body>
    </html>,
  );
  return reply.type('text/html; charset=utf-8').header('vary', 'accept-language').send(`<!doctype html>${html}`);
}
