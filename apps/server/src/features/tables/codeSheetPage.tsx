import { formatTypedCode, getTableUrl } from '@table-tennis/contract';
import { lightColors } from '@table-tennis/theme';
import type { FastifyInstance, FastifyReply } from 'fastify';
import QRCode from 'qrcode';
import * as v from 'valibot';
import type { ServerContext } from '../../context';
import { findAcceptedLanguage } from '../../http/acceptLanguage';
import { sendPage } from '../../http/sendPage';
import { CODE_SHEET_PATH, findCodeSheetClubId } from './codeSheetLinks';
import { CODE_SHEET_TEXTS } from './codeSheetTexts';
import { selectTableRows } from './tableQueries';

const QuerySchema = v.object({ token: v.fallback(v.string(), '') });

const SHEET_CSS = `
  main { max-width: 760px; }
  .sheet { display: grid; grid-template-columns: repeat(auto-fill, minmax(280px, 1fr)); gap: 16px; }
  .table {
    padding: 20px; border: 1px dashed ${lightColors.textMuted}; border-radius: 20px; text-align: center;
    background: ${lightColors.surface}; color: ${lightColors.text}; break-inside: avoid;
  }
  .table h2, .table p { margin: 0; }
  .table h2 { font-size: 32px; line-height: 1.2; }
  .table img { display: block; width: 240px; max-width: 100%; margin: 0 auto; }
  .code { font-size: 30px; font-weight: 700; letter-spacing: 0.12em; }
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
        <p>{clubName}</p>
        <h2>{label}</h2>
        <img src={await renderQrImageUrl(url)} alt={url} />
        <p className="code">{formatTypedCode(code)}</p>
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
