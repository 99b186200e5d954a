import type { FastifyInstance } from 'fastify';
import type { ReactNode } from 'react';
import type { ServerConfig } from '../../config';
import type { ServerContext } from '../../context';
import { getPageLanguage, sendAccountPage } from './accountPage';
import { registerDeletionPages } from './deletionPages';
import { PAGE_TEXTS } from './texts/pageTexts';

/** Without OPERATOR_NAME and OPERATOR_EMAIL, it names the server's host and the sender of its mails. */
function OperatorCard({ config }: { config: ServerConfig }): ReactNode {
  const { name, address, email = /[^\s<]+@[^\s>]+/.exec(config.mailFrom)?.[0] } = config.operator;
  return (
    <address className="card">
      <strong>{name ?? new URL(config.publicUrl).host}</strong>
      {address !== undefined && <span>{address}</span>}
      <a href={`mailto:${email}`}>{email}</a>
    </address>
  );
}

export function registerAccountPages(app: FastifyInstance, context: ServerContext): void {
  for (const pageName of ['terms', 'privacy', 'contact'] as const) {
    app.get(`/${pageName}`, (request, reply) => {
      const { title, introduction, sections } = PAGE_TEXTS[getPageLanguage(request)][pageName];
      return sendAccountPage(
        reply,
        title,
        <>
          <p>{introduction}</p>
          <OperatorCard config={context.config} />
          {sections.map(({ heading, text }) => (
            <section key={heading}>
              <h2>{heading}</h2>
              <p>{text}</p>
            </section>
          ))}
        </>,
      );
    });
  }

  // The scope keeps the form parser away from the API, which accepts only JSON.
  void app.register((scope, _options, done) => {
    scope.addContentTypeParser<string>(
      'application/x-www-form-urlencoded',
      { parseAs: 'string' },
      (_request, body, setBody) => setBody(null, Object.fromEntries(new URLSearchParams(body))),
    );
    registerDeletionPages(scope, context);
    done();
  });
}
