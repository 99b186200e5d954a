import { formatTypedCode, getTableUrl } from '@table-tennis/contract';
import { lightColors, radii } from '@table-tennis/theme';
import type { FastifyInstance, FastifyReply } from 'fastify';
import QRCode from 'qrcode';
import * as v from 'valibot';
import type { ServerContext } from '../../context';
import { findAcceptedLanguage } from '../../http/acceptLanguage';
import { sendPage, TABLE_ILLUSTRATION_PATH } from '../../http/sendPage';
import { CODE_SHEET_PATH, findCodeSheetClubId } from './codeSheetLinks';
import { CODE_SHEET_TEXTS } from './codeSheetTexts';
import { selectTableRows } from './tableQueries';

const QuerySchema = v.object({ token: v.fallback(v.string(), '') });

const SHEET_CSS = `
  main { max-width: 760px; }
  .sheet { display: grid; grid-template-columns: repeat(auto-fill, minmax(280px, 1fr)); gap: 16px; }
  .table {
    padding: 10px 10px 16px; border: 1px dashed ${lightColors.textMuted}; border-radius: ${radii.hero}px;
    background: ${lightColors.surface}; color: ${lightColors.text}; text-align: center; break-inside: avoid;
  }
  .table h2, .table p { margin: 0; }
  .table-title {
    display: flex; align-items: center; justify-content: space-between; gap: 8px; padding: 12px 16px;
    border-radius: ${radii.button}px; background: ${lightColors.hero}; color: var(--onHero); text-align: left;
    -webkit-print-color-adjust: exact; print-color-adjust: exact;
  }
  .table-title p { color: var(--onHeroMuted); }
  .table-title h2 { font-size: 34px; }
  .table-title img { flex: none; width: 24%; }
  .qr-code { display: block; width: 240px; max-width: 100%; margin: 0 auto; }
  .code { font-size: 40px; letter-spacing: 0.08em; }
  @media print {
    body { background: none; }
    main { max-width: none; padding: 0; }
    header { display: none; }
    .sheet { grid-template-columns: 1fr 1fr; }
  }
`;

export function registerCodeSheetPage(app: FastifyInstance, context: ServerContext): void {
  app.get(CODE_SHEET_PATH, async (request, reply) => {
    void reply.header('cache-control', 'no-store');
    await context.rateLimiter.consumeRequest(request.ip);
    const clubId = await findCodeSheetClubId(context, v.parse(QuerySchema, request.query).token);
    if (clubId !== null) return sendCodeSheet(reply, context, clubId);

    const language = findAcceptedLanguage(request.headers['accept-language']) ?? 'en';
    const { expiredTitle, expiredMessage } = CODE_SHEET_TEXTS[language];
    const body = (
      <div className="card">
        <h1>{expiredTitle}</h1>
        <p className="muted">{expiredMessage}</p>
      </div>
    );
    return sendPage(reply.code(404), { language, title: expiredTitle, body });
  });
}

async function renderQrImageUrl(text: string): Promise<string> {
  // Level Q keeps a scuffed card readable.
  const svg = await QRCode.toString(text, { type: 'svg', errorCorrectionLevel: 'Q' });
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}

async function sendCodeSheet(
  reply: FastifyReply,
  { db, config }: ServerContext,
  clubId: string,
): Promise<FastifyReply> {
  const { name: clubName, language } = await db
    .selectFrom('clubs')
    .select(['name', 'language'])
    .where('id', '=', clubId)
    .executeTakeFirstOrThrow();
  const texts = CODE_SHEET_TEXTS[language];

  const cards = [];
  for (const { id, label, code } of await selectTableRows(db, clubId)) {
    const url = getTableUrl(config.publicUrl, code);
    cards.push(
      <section key={id} className="table">
        <div className="table-title">
          <div>
            <p className="overline">{clubName}</p>
            <h2 className="display">{label}</h2>
          </div>
          <img src={TABLE_ILLUSTRATION_PATH} alt="" />
        </div>
        <img className="qr-code" src={await renderQrImageUrl(url)} alt={url} />
        <p className="display code">{formatTypedCode(code)}</p>
        <p>{texts.scanPrompt}</p>
      </section>,
    );
  }

  const body = (
    <>
      <header>
        <h1>{texts.title}</h1>
        <p className="muted">{texts.instructions}</p>
      </header>
      <div className="sheet">{cards}</div>
    </>
  );
  return sendPage(reply, { language, title: `${texts.title} · ${clubName}`, body, extraCss: SHEET_CSS });
}
