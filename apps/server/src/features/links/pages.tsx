import { formatTypedCode, TableCodeSchema, UuidSchema, type Language } from '@table-tennis/contract';
import { radii } from '@table-tennis/theme';
import type { FastifyInstance, FastifyReply } from 'fastify';
import * as v from 'valibot';
import type { ServerConfig } from '../../config';
import type { ServerContext } from '../../context';
import { findAcceptedLanguage } from '../../http/acceptLanguage';
import { sendPage } from '../../http/sendPage';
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
  main { max-width: 440px; text-align: center; }
  .hero { margin-bottom: 12px; padding: 32px 20px; border-radius: ${radii.hero}px; background: var(--hero); color: var(--onHero); }
  .hero p { margin: 0; color: var(--onHeroMuted); }
  .hero .code { color: var(--onHero); font-size: 36px; font-weight: 700; letter-spacing: 0.12em; }
  .ball { width: 44px; height: 44px; margin: 0 auto 20px; border-radius: 50%; background: var(--accent); }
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
        <div className="ball" />
        <h1>{texts.titles[kind]}</h1>
        {kind === 'table' && (
          <>
            <p>{texts.codeHint}</p>
            <p className="code">{formatTypedCode(id)}</p>
          </>
        )}
      </div>
      <a className="button" href={`${APP_SCHEME}://${pathPrefix}/${id}`}>
        {texts.openApp}
      </a>
      <p className="muted">{texts.installHint}</p>
      <div className="stores">
        {appStoreUrl !== undefined && (
          <a className="button" href={appStoreUrl}>
            App Store
          </a>
        )}
        {playStoreUrl !== undefined && (
          <a className="button" href={playStoreUrl}>
            Google Play
          </a>
        )}
      </div>
    </>
  );
  return sendPage(reply, { language, title: texts.titles[kind], body, extraCss: LANDING_CSS });
}

function sendInvalidLinkPage(reply: FastifyReply, language: Language): FastifyReply {
  const { invalidTitle, invalidMessage } = LINK_TEXTS[language];
  const body = (
    <div className="hero">
      <h1>{invalidTitle}</h1>
      <p>{invalidMessage}</p>
    </div>
  );
  return sendPage(reply.code(404), { language, title: invalidTitle, body, extraCss: LANDING_CSS });
}
