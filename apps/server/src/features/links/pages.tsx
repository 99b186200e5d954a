import { formatTypedCode, TableCodeSchema, UuidSchema, type Language } from '@table-tennis/contract';
import { radii } from '@table-tennis/theme';
import type { FastifyInstance, FastifyReply } from 'fastify';
import type { ReactNode } from 'react';
import * as v from 'valibot';
import type { ServerConfig } from '../../config';
import type { ServerContext } from '../../context';
import { findAcceptedLanguage } from '../../http/acceptLanguage';
import { sendPage, TABLE_ILLUSTRATION_PATH } from '../../http/sendPage';
import { registerAppLinkFiles } from './appLinkFiles';
import { LINK_TEXTS, type LinkKind } from './texts';

/** The `scheme` of apps/mobile/app.config.ts. */
const APP_SCHEME = 'tabletennis';

type LinkRoute = { kind: LinkKind; pathPrefix: string; idSchema: v.GenericSchema<string, string> };

/** The app has a route with the same path for each. */
const LINK_ROUTES: LinkRoute[] = [
  { kind: 'table', pathPrefix: 't', idSchema: TableCodeSchema },
  { kind: 'player', pathPrefix: 'p', idSchema: UuidSchema },
  { kind: 'club', pathPrefix: 'clubs', idSchema: UuidSchema },
];

const LANDING_CSS = `
  main { max-width: 440px; padding-top: 16px; }
  .hero {
    padding: 20px 20px 28px; border-radius: ${radii.hero}px; background: var(--hero); color: var(--onHero); text-align: center;
  }
  .hero :last-child { margin-bottom: 0; }
  .hero p { margin: 0; color: var(--onHeroMuted); }
  .hero .code { color: var(--onHero); font-size: 44px; letter-spacing: 0.08em; }
  .hero img { display: block; height: 124px; margin: 0 auto 12px; }
  .steps { display: grid; gap: 12px; margin: 12px 0 0; padding: 0; list-style: none; }
  .steps li { counter-increment: step; }
  .steps p { display: flex; align-items: center; gap: 12px; margin: 0; }
  .steps p::before {
    content: counter(step); flex: none; width: 36px; border-radius: ${radii.badge}px;
    background: var(--primaryMuted); color: var(--primary); font-weight: 700; line-height: 36px; text-align: center;
  }
  .steps .button { margin-top: 16px; }
  .stores { display: flex; gap: 12px; }
  .stores .button { border: 1px solid var(--border); background: var(--surface); color: var(--text); }
`;

/** A link reaches these pages only on a device without the app. They read no data, so they disclose none. */
export function registerLinksPages(app: FastifyInstance, { config }: ServerContext): void {
  const pathPrefixes = LINK_ROUTES.map((route) => route.pathPrefix);
  registerAppLinkFiles(app, config.appLinks, pathPrefixes);

  for (const route of LINK_ROUTES) {
    app.get<{ Params: { id: string } }>(`/${route.pathPrefix}/:id`, (request, reply) => {
      const language = findAcceptedLanguage(request.headers['accept-language']) ?? 'en';
      const id = v.safeParse(route.idSchema, request.params.id);
      if (!id.success) return sendInvalidLinkPage(reply, language);
      return sendLandingPage(reply, language, { ...route, id: id.output }, config.appLinks);
    });
  }
}

function sendLandingPage(
  reply: FastifyReply,
  language: Language,
  { kind, pathPrefix, id }: LinkRoute & { id: string },
  { appStoreUrl, playStoreUrl }: ServerConfig['appLinks'],
): FastifyReply {
  const texts = LINK_TEXTS[language];
  const body = (
    <>
      <div className="hero">
        <img src={TABLE_ILLUSTRATION_PATH} alt="" />
        <h1>{texts.titles[kind]}</h1>
        {kind === 'table' && (
          <>
            <p className="overline">{texts.tableCode}</p>
            <p className="display code">{formatTypedCode(id)}</p>
          </>
        )}
      </div>
      <ol className="steps">
        <li className="card">
          <p>{texts.installStep}</p>
          <div className="stores">
            <StoreLink name="App Store" url={appStoreUrl} />
            <StoreLink name="Google Play" url={playStoreUrl} />
          </div>
        </li>
        {/* A store does not pass the link to the new app, and reloading this page stays in the browser. */}
        <li className="card">
          <p>{texts.returnStep}</p>
          <a className="button" href={`${APP_SCHEME}://${pathPrefix}/${id}`}>
            {texts.openApp}
          </a>
        </li>
      </ol>
    </>
  );
  return sendPage(reply, { language, title: texts.titles[kind], body, extraCss: LANDING_CSS });
}

function StoreLink({ name, url }: { name: string; url: string | undefined }): ReactNode {
  if (url === undefined) return null;
  return (
    <a className="button" href={url}>
      {name}
    </a>
  );
}

function sendInvalidLinkPage(reply: FastifyReply, language: Language): FastifyReply {
  const { invalidTitle, invalidMessage } = LINK_TEXTS[language];
  const body = (
    <div className="hero">
      <img src={TABLE_ILLUSTRATION_PATH} alt="" />
      <h1>{invalidTitle}</h1>
      <p>{invalidMessage}</p>
    </div>
  );
  return sendPage(reply.code(404), { language, title: invalidTitle, body, extraCss: LANDING_CSS });
}
