import { LanguageSchema, type Language } from '@table-tennis/contract';
import { radii, sizes } from '@table-tennis/theme';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { ReactNode } from 'react';
import * as v from 'valibot';
import { findAcceptedLanguage } from '../../http/acceptLanguage';
import { sendPage } from '../../http/sendPage';
import { PAGE_TEXTS } from './texts/pageTexts';

const PRODUCT_NAME = 'Table Tennis Scoring';

const LanguageQuerySchema = v.object({ language: LanguageSchema });

const PAGE_CSS = `
  header { display: flex; align-items: center; gap: 8px; margin-bottom: 24px; font-weight: 600; }
  header::before { content: ''; width: 16px; height: 16px; border-radius: 50%; background: var(--accent); }
  h1 { font-size: min(10vw, 40px); }
  h2 { margin: 28px 0 4px; font-size: 19px; }
  p { margin: 0 0 16px; }
  address { display: grid; justify-items: start; gap: 2px; font-style: normal; }
  form { display: grid; gap: 12px; margin-bottom: 16px; }
  button { padding: 8px 14px; }
  form p { margin: 0; }
  label { display: grid; gap: 6px; font-weight: 600; }
  input {
    width: 100%; min-height: ${sizes.buttonHeight}px; padding: 0 14px; border: 1px solid var(--textMuted);
    border-radius: ${radii.button}px; background: var(--background); color: inherit; font: inherit; font-weight: 400;
  }
  input[aria-invalid=true] { border-color: var(--negative); outline-color: var(--negative); }
  nav { display: flex; flex-wrap: wrap; gap: 0 20px; margin-top: 32px; border-top: 1px solid var(--border); font-size: 14px; }
  nav a { padding: 12px 0; }
  .error { color: var(--negative); font-weight: 600; }
  .warning { padding: 12px 14px; border-radius: ${radii.badge}px; background: var(--warningMuted); color: var(--warning); }
  .destructive { background: var(--negativeMuted); color: var(--negative); }
`;

/** The app links with `?language=`, because its language can differ from the browser's. */
export function getPageLanguage({ query, headers }: FastifyRequest): Language {
  if (v.is(LanguageQuerySchema, query)) return query.language;
  return findAcceptedLanguage(headers['accept-language']) ?? 'en';
}

export function sendAccountPage(reply: FastifyReply, title: string, content: ReactNode): FastifyReply {
  const language = getPageLanguage(reply.request);
  const { terms, privacy, contact, deletion } = PAGE_TEXTS[language];
  const body = (
    <>
      <header>{PRODUCT_NAME}</header>
      <h1>{title}</h1>
      {content}
      <nav>
        <a href={`/terms?language=${language}`}>{terms.title}</a>
        <a href={`/privacy?language=${language}`}>{privacy.title}</a>
        <a href={`/contact?language=${language}`}>{contact.title}</a>
        <a href={`/delete-account?language=${language}`}>{deletion.title}</a>
      </nav>
    </>
  );
  return sendPage(reply, { language, title: `${title} – ${PRODUCT_NAME}`, body, extraCss: PAGE_CSS });
}
