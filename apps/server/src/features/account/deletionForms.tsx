import type { FastifyReply } from 'fastify';
import type { ComponentProps, ReactNode } from 'react';
import { getPageLanguage, sendAccountPage } from './accountPage';
import { PAGE_TEXTS } from './texts/pageTexts';
import type { DeletionTexts } from './texts/types';

type ErrorName = keyof DeletionTexts['errors'];

function getDeletionTexts(reply: FastifyReply): DeletionTexts {
  return PAGE_TEXTS[getPageLanguage(reply.request)].deletion;
}

type FieldProps = ComponentProps<'input'> & { label: string; errorMessage: string | undefined };

function Field({ label, errorMessage, ...inputProps }: FieldProps): ReactNode {
  return (
    <>
      <label>
        {label}
        <input required aria-invalid={errorMessage !== undefined} {...inputProps} />
      </label>
      {errorMessage !== undefined && (
        <p role="alert" className="error">
          {errorMessage}
        </p>
      )}
    </>
  );
}

export function sendEmailForm(reply: FastifyReply, email = '', errorName?: ErrorName): FastifyReply {
  const texts = getDeletionTexts(reply);
  return sendAccountPage(
    reply,
    texts.title,
    <>
      <p>{texts.consequences}</p>
      <p className="warning">{texts.billingWarning}</p>
      <form method="post" className="card">
        <Field
          label={texts.emailLabel}
          errorMessage={errorName && texts.errors[errorName]}
          name="email"
          type="email"
          autoComplete="email"
          defaultValue={email}
        />
        <button className="button">{texts.sendCodeLabel}</button>
      </form>
      <p className="muted">{texts.alternatives}</p>
    </>,
  );
}

export function sendCodeForm(reply: FastifyReply, email: string, errorName?: ErrorName): FastifyReply {
  const texts = getDeletionTexts(reply);
  return sendAccountPage(
    reply,
    texts.title,
    <>
      <p>{texts.formatCodePrompt(email)}</p>
      <form method="post" className="card">
        <input type="hidden" name="email" value={email} />
        <Field
          label={texts.codeLabel}
          errorMessage={errorName && texts.errors[errorName]}
          name="code"
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
        />
        <button className="button destructive">{texts.confirmLabel}</button>
      </form>
      <a href={`/delete-account?language=${getPageLanguage(reply.request)}`}>{texts.newCodeLabel}</a>
    </>,
  );
}

export function sendDeletionResult(reply: FastifyReply, result: 'deleted' | 'notFound'): FastifyReply {
  const texts = getDeletionTexts(reply);
  return result === 'deleted'
    ? sendAccountPage(reply, texts.deletedTitle, <p className="warning">{texts.billingWarning}</p>)
    : sendAccountPage(reply, texts.notFoundTitle, <p>{texts.alternatives}</p>);
}
